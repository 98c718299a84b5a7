// A bullet, a tick box or "1." and "2)", but not the "3." of "3. März" unless the lines count up.
const BULLET = /^(?:[-–—*+](?:\s+|$)|[•·▪◦‣☐□]\s*)?(?:\[ ?\]\s*)?/;
const NUMBER = /^(\d+)[.)](?:\s+|$)/;

// Mail and web editors fill an empty line with a space of no width.
const isWritten = (line: string) => /[^\s\p{Cf}]/u.test(line);

/** The items of a pasted list, without blank lines and list marks. */
export function pastedLines(text: string): string[] {
  const lines = text
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => line.trim().replace(BULLET, ""))
    .filter(isWritten);
  const countsUp =
    lines.length > 1 && lines.every((line, index) => Number(NUMBER.exec(line)?.[1]) === index + 1);
  return countsUp ? lines.map((line) => line.replace(NUMBER, "")).filter(isWritten) : lines;
}
