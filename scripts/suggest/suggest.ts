import { isUtf8 } from "node:buffer";
import { readFile } from "node:fs/promises";
import { dirname, resolve } from "node:path";

import { textOfLines } from "@packages/domain/attachment/recognizedLine";
import type { CodedPage } from "@packages/domain/paymentCode/suggestPayment";
import { readPdfPage } from "@packages/domain/pdf/readPdfPage";
import type { PageText } from "@packages/domain/suggestion/document/document";
import { suggestTask } from "@packages/domain/suggestion/suggestTask";

import { readCodes } from "../../dev/paymentCode/readCodesInNode";
import { fromCaller, readCommand, stop } from "../commandLine";
import { answerOf, answerOfTyped, explanationOf } from "./answer";
import { createPhotoReader } from "./photoReader";
import { type SuggestionCase, parseCase } from "./suggestionCase";

const USAGE = "Usage: npm run -s suggest -- FILE.jsonl [--cache FOLDER] [--explain]";

const { name, bytes, options } = await readCommand(USAGE, {
  cache: { type: "string" },
  explain: { type: "boolean" },
});
const file = fromCaller(name);
if (!isUtf8(bytes)) stop(`${name} is not UTF-8. Save it again as UTF-8.`);
const content = bytes.toString();
if (!content.trim()) stop(`${name} is empty.`);

const photoReader = createPhotoReader(options.cache && fromCaller(options.cache));

type ReadPage = PageText & CodedPage;

async function pagesOfPdf(path: string, context: SuggestionCase): Promise<ReadPage[]> {
  const { drawPdf } = await import("./drawPdf");
  const read: ReadPage[] = [];
  for (const { pixels, words } of drawPdf(await readFile(resolve(dirname(file), path)))) {
    const recognize = () => photoReader.readPixels(pixels, context.locale);
    const page = { index: read.length, words, size: pixels, recognize };
    const lines = (await readPdfPage(page, context)) ?? (await recognize());
    read.push({ text: textOfLines(lines), lines, filePath: path, codes: await readCodes(pixels) });
  }
  return read;
}

async function pagesOf(input: SuggestionCase): Promise<ReadPage[]> {
  const { text, photo, pages, pdf, locale } = input;
  if (pdf) return pagesOfPdf(pdf, input);
  const paths = photo ? [photo] : pages;
  if (!paths) return [{ text: text ?? "", filePath: file, codes: [] }];
  const read = [];
  for (const path of paths) {
    const filePath = resolve(dirname(file), path);
    const lines = await photoReader.read(filePath, locale);
    const codes = await readCodes(await readFile(filePath));
    read.push({ text: textOfLines(lines), lines, filePath, codes });
  }
  return read;
}

for (const [index, line] of content.split(/\r\n?|\n/).entries()) {
  // Trimming also drops a byte order mark.
  const json = line.trim();
  if (!json) continue;
  try {
    const input = parseCase(json);
    if (input.typed) {
      console.log(JSON.stringify({ id: input.id, ...answerOfTyped(input.typed, input) }));
      continue;
    }
    const pages = await pagesOf(input);
    const suggestion = suggestTask(pages, input);
    console.log(JSON.stringify({ id: input.id, ...answerOf(suggestion, pages) }));
    if (options.explain) for (const row of explanationOf(suggestion)) console.log(row);
  } catch (error) {
    console.error(`${name}, line ${index + 1}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
await photoReader.close();
