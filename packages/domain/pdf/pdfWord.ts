/** What stands between two spaces in a text layer, with its edges in pixels of the drawn page. */
export type PdfWord = { text: string; left: number; top: number; right: number; bottom: number };

export const widthOf = ({ left, right }: PdfWord) => right - left;
export const heightOf = ({ top, bottom }: PdfWord) => bottom - top;

export const joined = (words: PdfWord[], separator: string): PdfWord => ({
  text: words.map(({ text }) => text).join(separator),
  left: Math.min(...words.map(({ left }) => left)),
  top: Math.min(...words.map(({ top }) => top)),
  right: Math.max(...words.map(({ right }) => right)),
  bottom: Math.max(...words.map(({ bottom }) => bottom)),
});
