import { readFile } from "node:fs/promises";

import type { PdfWord } from "@packages/domain/pdf/pdfWord";
import type { Pdfs } from "@packages/platform/pdfs";

// In Node a "PDF" is a text file: this mark, then the words of each page.
const MARK = "PDF\n";
const PAGE_BREAK = "\f";
const SCAN = "SCAN\n";
const PRINT = { margin: 150, letterWidth: 14, height: 30, pitch: 60 };

export const LOCKED_PDF = "LOCKED";
export const BROKEN_PAGE = "BROKEN";
export const pdfOf = (...pages: string[]) => MARK + pages.join(PAGE_BREAK);
/** A page with no text layer. */
export const scanOf = (words: string) => SCAN + words;

/** Lays text out as a typewriter would. */
export const typeset = (text: string): PdfWord[] =>
  text.split("\n").flatMap((line, row) =>
    Array.from(line.matchAll(/\S+/g), ({ 0: text, index }) => {
      const left = PRINT.margin + index * PRINT.letterWidth;
      const top = PRINT.margin + row * PRINT.pitch;
      const right = left + text.length * PRINT.letterWidth;
      return { text, left, top, right, bottom: top + PRINT.height };
    }),
  );

export function createFakePdfs(shoot: (words: string) => Promise<string>): Pdfs {
  const contentOf = (uri: string) => readFile(new URL(uri), "utf8");
  const pagesOf = (content: string) => content.slice(MARK.length).split(PAGE_BREAK);
  return {
    async countPages(uri) {
      const content = await contentOf(uri);
      if (content === LOCKED_PDF) return "locked";
      return content.startsWith(MARK) ? pagesOf(content).length : "damaged";
    },
    async drawPage(uri, index, longestSide) {
      const page = pagesOf(await contentOf(uri))[index] ?? BROKEN_PAGE;
      if (page === BROKEN_PAGE) throw new Error("The page can't be drawn");
      const size = { width: longestSide * 0.75, height: longestSide };
      return {
        image: { uri: await shoot(page.replace(SCAN, "")), ...size },
        words: page.startsWith(SCAN) ? [] : typeset(page),
      };
    },
  };
}
