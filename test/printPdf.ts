/** Shows one text, at a place in points from the page's bottom left. */
export const textAt = (x: number, y: number, text: string, turn = "1 0 0 1") =>
  `BT /F 11 Tf ${turn} ${x} ${y} Tm (${text.replace(/[()\\]/g, "\\$&")}) Tj ET\n`;

export const linesFromTop = (text: string) =>
  text
    .split("\n")
    .map((line, row) => textAt(60, 770 - row * 24, line))
    .join("");

const FONT = "<</Type/Font /Subtype/Type1 /BaseFont/Helvetica /Encoding/WinAnsiEncoding>>";
const KEY = `(${"k".repeat(32)})`;

/** A real A4 PDF from each page's drawing commands. Readers rebuild the index that it lacks. */
export function printPdf(pages: string[], { rotation = 0, isLocked = false } = {}): Buffer {
  const kids = pages.map((_, index) => `${3 + 2 * index} 0 R`).join(" ");
  const objects = [
    "<</Type/Catalog /Pages 2 0 R>>",
    `<</Type/Pages /Kids[${kids}] /Count ${pages.length} /MediaBox[0 0 595 842]
      /Rotate ${rotation} /Resources<</Font<</F ${FONT}>>>> >>`,
    ...pages.flatMap((commands, index) => [
      `<</Type/Page /Parent 2 0 R /Contents ${4 + 2 * index} 0 R>>`,
      `<</Length ${commands.length}>> stream\n${commands}\nendstream`,
    ]),
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj ${object} endobj\n`).join("");
  const lock = isLocked ? `/Encrypt<</Filter/Standard /V 1 /R 2 /P -4 /O${KEY} /U${KEY}>>` : "";
  return Buffer.from(`%PDF-1.4\n${body}trailer <</Root 1 0 R ${lock}>>\n%%EOF`, "latin1");
}
