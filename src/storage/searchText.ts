/** Removes case and diacritics, because SQLite folds the case of ASCII letters only. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss');
}

export function splitSearchTerms(search: string): string[] {
  return normalizeSearchText(search).split(/\s+/).filter(Boolean);
}
