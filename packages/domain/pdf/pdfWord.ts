import { type Edges, enclosing } from "../attachment/edges";

/** What stands between two spaces in a text layer, with its edges in pixels of the drawn page. */
export type PdfWord = Edges & { text: string };

export function joined(words: PdfWord[], separator: string): PdfWord {
  const { left, top, right, bottom } = (words as Edges[]).reduce(enclosing);
  return { text: words.map(({ text }) => text).join(separator), left, top, right, bottom };
}
