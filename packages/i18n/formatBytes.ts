/** Decimal units, as phones show them. Rounded up, so that something never reads as nothing. */
export function formatBytes(bytes: number, language: string): string {
  const [unit, size] = bytes < 1e9 ? ["MB", 1e6] : ["GB", 1e9];
  return `${(Math.ceil((bytes * 10) / size) / 10).toLocaleString(language)}\u00a0${unit}`;
}
