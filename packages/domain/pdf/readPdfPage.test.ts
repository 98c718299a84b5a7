import { expect, it, vi } from "vitest";

import { typeset } from "../../../test/fakePdfs";
import { textOfLines } from "../attachment/recognizedLine";
import { readPdfPage } from "./readPdfPage";

const BILL = `Ms Anna Weber
12 Orchard Road
Invoice
Invoice number: 20417
Dear Ms Weber,
Thank you for your order. We replaced the kitchen tap.
Please pay £184.20 by 5 February 2027.`;

const lineAt = (text, y) => ({ text, box: { x: 0.1, y, width: 0.3, height: 0.02 } });

async function read(text, recognize, index = 0) {
  const page = { index, words: typeset(text), size: { width: 1536, height: 2048 }, recognize };
  const context = { now: { date: "2027-01-07", time: "09:30" }, locale: "en-GB" };
  return textOfLines(await readPdfPage(page, context));
}

it("adds a logo to a letter that names no sender, and keeps the layer's own words", async () => {
  const recognize = async () => [lineAt("Birch Plumbing", 0.02), lineAt("Ms Anna Webcr", 0.07)];
  expect(await read(BILL, recognize)).toBe(`Birch Plumbing\n${BILL}`);
  expect(await read(BILL, () => Promise.reject(new Error("No recogniser")))).toBe(BILL);
});

it("reads no picture where the sender is named, nor on a later page", async () => {
  const recognize = vi.fn();
  await read(`Birch Plumbing Ltd\n${BILL}`, recognize);
  await read(BILL, recognize, 1);
  expect(recognize).not.toHaveBeenCalled();
});
