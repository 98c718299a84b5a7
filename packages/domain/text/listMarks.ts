// Recognition often loses the space after a dash. A dash before a digit is a minus.
const BULLET = /^(?:[-–—*+](?!\d)|[•·▪▫■●○◦‣→>☐□]\ufe0f?)?\s*(?:\[ ?\])?\s*/;
const TICKED = /^(?:[☑☒✓✔✅]|\[[xX]\])\ufe0f?\s*/;
const NUMBER = /^(\d{1,3})[.)](?!\d)\s*/;

/** The lines without their bullets, tick boxes and numbers, and which of those they had. */
export function withoutListMarks<Line extends { text: string }>(lines: Line[]) {
  // "3. März" starts with a number too, so numbers are bullets only where they count up from 1.
  const numbers = lines.flatMap((line) => NUMBER.exec(line.text.trim())?.[1] ?? []).map(Number);
  const isNumbered = numbers[0] === 1 && numbers[1] === 2;
  return lines.map((line) => {
    const whole = line.text.trim();
    const rest = (isNumbered ? whole.replace(NUMBER, "") : whole).replace(BULLET, "");
    const text = rest.replace(TICKED, "");
    return { ...line, text, hasBullet: text !== whole, isTicked: text !== rest };
  });
}
