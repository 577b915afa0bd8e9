const VENDOR_DIGIT_COUNT = 4;
const ITEM_DIGIT_COUNT = 3;

/**
 * A scanner sends the keys of a US keyboard, which the phone reads in its own layout. Each entry
 * holds the characters that one layout produces for the keys 0 to 9.
 */
const DIGIT_ALPHABETS = [
  '0123456789',
  'à&é"\'(-è_ç', // French
  'à&é"\'(§è!ç', // Belgian, and French on iOS
  'é+ěščřžýáí', // Czech
  'é+ľščťžýáí', // Slovak
  'ö123456789', // Hungarian
  '٠١٢٣٤٥٦٧٨٩', // Arabic
  '۰۱۲۳۴۵۶۷۸۹', // Persian
];

/** Captures seven characters after an optional AIM identifier, which is `]C0` in a US layout. */
const FULL_CODE_PATTERN = /^(?:[^a-z\d]c.)?(.{7})$/i;
const SHORT_CODE_PATTERN = /^(\d{1,4}) ?[/-] ?(\d{1,3})$/;

/** Returns the seven ASCII digits of a scanned or typed code, or `null` for any other text. */
export function parseFullCode(text: string): string | null {
  const characters = FULL_CODE_PATTERN.exec(text.trim())?.[1];
  if (characters === undefined) {
    return null;
  }
  const digits = DIGIT_ALPHABETS.map((alphabet) =>
    Array.from(characters, (character) => alphabet.indexOf(character)),
  ).find((candidate) => !candidate.includes(-1));
  return digits?.join('') ?? null;
}

/** Returns `0042017` for `42/17` or `42-17`, and `null` for any other form. */
export function parseShortCode(text: string): string | null {
  const match = SHORT_CODE_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, vendorDigits, itemDigits] = match;
  return (
    vendorDigits.padStart(VENDOR_DIGIT_COUNT, '0') + itemDigits.padStart(ITEM_DIGIT_COUNT, '0')
  );
}

export function getVendorNumber(code: string): number {
  return Number(code.slice(0, VENDOR_DIGIT_COUNT));
}
