const MAX_PART_LENGTH = 40;

/**
 * Joins `parts` into a name that every file system and share target accepts. A part keeps only its
 * letters and digits, since it can be user text such as "Spring 2027/28".
 */
export function buildFileName(parts: readonly string[], extension: string): string {
  const words = parts.flatMap(
    (part) => part.slice(0, MAX_PART_LENGTH).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [],
  );
  return `${words.join('-')}.${extension}`;
}
