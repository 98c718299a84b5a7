import { readTextLayer } from "@packages/domain/pdf/readTextLayer";
import { atOnce } from "@packages/domain/time/pausable";
import { expect, it } from "vitest";

import { linesFromTop, printPdf, textAt } from "../../test/printPdf";
import { TWO_PAGE_BILL } from "../../test/twoPageBill";
import { drawPdf } from "./drawPdf";

const [LETTER] = TWO_PAGE_BILL;
const LINES = LETTER.split("\n");

function read(commands, options?) {
  const [{ words, pixels }] = drawPdf(printPdf([commands], options));
  return atOnce(readTextLayer(words, pixels));
}
const textsOf = (lines) => lines.map(({ text }) => text);
const row = (cells) => cells.map(([x, text]) => textAt(x, 400, text)).join("");

it.each([
  [0, { x: 0.1, y: 0.07 }],
  [90, { x: 0.91, y: 0.1 }],
  [180, { x: 0.74, y: 0.91 }],
  [270, { x: 0.07, y: 0.74 }],
])("reads a page that is turned by %i degrees in order, and places its lines", (rotation, at) => {
  const lines = read(linesFromTop(LETTER), { rotation });
  expect(textsOf(lines)).toEqual(LINES);
  expect(lines[0].box).toMatchObject({ x: expect.closeTo(at.x), y: expect.closeTo(at.y) });
});

it.each([
  [
    "a letter-spaced heading",
    row([
      [60, "T A X"],
      [97, "I N V O I C E"],
    ]),
    ["TAX INVOICE"],
  ],
  ["a few single letters", row([[60, "Plan A o B"]]), ["Plan A o B"]],
  [
    "cells printed out of order",
    row([
      [400, "9.50"],
      [60, "New washer"],
    ]),
    ["New washer", "9.50"],
  ],
  [
    "a justified line",
    row([
      [60, "pay"],
      [100, "pay"],
      [140, "now"],
    ]),
    ["pay pay now"],
  ],
  [
    "bold faked letter by letter",
    row([[60, "OOvveerrdduuee:: 1100 2200"]]),
    ["Overdue: 1100 2200"],
  ],
  ["bold faked by printing again", textAt(60.4, 770, LINES[0]), []],
  ["print up the margin", textAt(30, 600, "Form 17 of 2027", "0 1 -1 0"), ["Form 17 of 2027"]],
  ["print outside the page", textAt(700, 400, "Proof copy"), []],
])("makes plain lines of %s", (_, commands, expected) => {
  expect(textsOf(read(linesFromTop(LETTER) + commands))).toEqual([...LINES, ...expected]);
});

it("spells out ligatures, and joins accents to their letters", () => {
  const [{ words, pixels }] = drawPdf(printPdf([linesFromTop(LETTER)]));
  words[0].text = "O\uFB03ce";
  words[1].text = "Mu\u0308ller\u2212Sohn";
  expect(atOnce(readTextLayer(words, pixels))[0].text).toBe("Office Müller-Sohn Ltd");
});

it("keeps lines whole and apart where the font claims six times its height", () => {
  const [{ words, pixels }] = drawPdf(printPdf([linesFromTop(LETTER)]));
  const tall = words.map((word) => {
    const more = 2.5 * (word.bottom - word.top);
    return { ...word, top: word.top - more, bottom: word.bottom + more };
  });
  expect(textsOf(atOnce(readTextLayer(tall, pixels)))).toEqual(LINES);
});

const shifted = (by) =>
  LETTER.replace(/[a-z]/gi, (letter) => String.fromCharCode(letter.charCodeAt(0) + by));

it.each([
  ["no text", ""],
  ["only a stamp", "Scanned with a phone, page 1 of 2"],
  ["glyph numbers in place of letters", shifted(-29)],
  ["signs in place of letters", shifted(-64)],
])("leaves a page with %s to recognition", (_, text) => {
  expect(read(linesFromTop(text))).toBeNull();
});

it("tells a password from damage", () => {
  expect(() => [...drawPdf(printPdf([""], { isLocked: true }))]).toThrow("password");
  expect(() => [...drawPdf(printPdf([""]).subarray(0, 60))]).toThrow("damaged");
});
