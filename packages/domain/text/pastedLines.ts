import { withoutListMarks } from "./listMarks";

// Mail and web editors fill an empty line with a space of no width.
const isWritten = (line: string) => /[^\s\p{Cf}]/u.test(line);

/** A pasted list's open items, without their marks. Its headings and ticked items are `leftOut`. */
export function pastedLines(pasted: string): { items: string[]; leftOut: string[] } {
  const lines = withoutListMarks(
    pasted.split(/[\r\n\u2028\u2029]+/).map((text) => ({ text })),
  ).filter(({ text }) => isWritten(text));
  const found = { items: [] as string[], leftOut: [] as string[] };
  lines.forEach(({ text, hasBullet, isTicked }, index) => {
    const isHeading =
      !hasBullet && lines[index + 1]?.hasBullet && (index === 0 || /^#+ |:$/.test(text));
    found[isHeading || isTicked ? "leftOut" : "items"].push(text);
  });
  return found;
}
