import { expect, it } from "vitest";

import { correctedLines } from "./correctedLines";

const LINES = Array.from({ length: 200 }, (_, row) => ({
  text: `Item ${(row * 7919 + 100_000).toString(36)}`,
  box: { x: 0, y: row, width: 1, height: 1 },
}));
const TEXTS = LINES.map(({ text }) => text);
const ROWS = LINES.map(({ box }) => box.y);
const rowsOf = (texts) => correctedLines(LINES, texts.join("\n")).map(({ box }) => box?.y);

it("keeps each box of a long page when every line was corrected", () => {
  expect(rowsOf(["Added", ...TEXTS.map((text) => `${text}!`)])).toEqual([undefined, ...ROWS]);
});

it("finds a corrected line that was moved far, or that follows many deleted ones", () => {
  expect(rowsOf([`${TEXTS[199]}!`, ...TEXTS.slice(0, 199)])).toEqual([199, ...ROWS.slice(0, 199)]);
  expect(rowsOf([TEXTS[0], `${TEXTS[150]}!`])).toEqual([0, 150]);
});
