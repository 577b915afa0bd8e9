const TERMINATOR_PATTERN = /[\r\n\t]/;
const COMPLETE_SCANS_PATTERN = /^[^]*[\r\n\t]/;

/** Each method takes the field's whole text, and returns the scans that it completes. */
interface WedgeDecoder {
  decodeChange: (text: string) => string[];
  decodeSubmission: (text: string) => string[];
}

/**
 * Splits the text of a keyboard-wedge field into scans. React Native ignores `clear()` if a key
 * arrived first, so two scans can be submitted as `0042017` and then `00420170042018`, and CR LF
 * can submit the same text twice.
 */
export function createWedgeDecoder(): WedgeDecoder {
  let decodedPrefix = '';

  function decodeSubmission(text: string): string[] {
    const newText = text.startsWith(decodedPrefix) ? text.slice(decodedPrefix.length) : text;
    decodedPrefix = text;
    return newText.split(TERMINATOR_PATTERN).filter((scan) => scan.trim() !== '');
  }

  function decodeChange(text: string): string[] {
    const isPrefixKept = text.length > decodedPrefix.length && text.startsWith(decodedPrefix);
    if (!isPrefixKept) {
      decodedPrefix = '';
    }
    const [completeScans] = COMPLETE_SCANS_PATTERN.exec(text) ?? [];
    return completeScans !== undefined && completeScans.length > decodedPrefix.length
      ? decodeSubmission(completeScans)
      : [];
  }

  return { decodeChange, decodeSubmission };
}
