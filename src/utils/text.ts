/** Joins the present parts of a caption, as in "0042017 · Size 104". */
export function joinCaption(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  // Destructuring reads a whole code point, where an index would split a surrogate pair.
  return words.map(([initial = '']) => initial.toUpperCase()).join('');
}
