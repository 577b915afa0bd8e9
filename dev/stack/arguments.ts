/** Parses the value of the command-line option `name`. */
export function parseInteger(name: string, text: string, minimum: number): number {
  if (!/^\d{1,9}$/.test(text) || Number(text) < minimum) {
    throw new Error(`--${name} must be an integer of at least ${minimum}, received ${text}`);
  }
  return Number(text);
}
