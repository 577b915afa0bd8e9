export function getDecimalSeparator(locale: string): string {
  // Hermes on iOS has no NumberFormat.formatToParts.
  return (0.5).toLocaleString(locale).includes(',') ? ',' : '.';
}
