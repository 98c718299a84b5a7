import fc from "fast-check";
import { expect, it } from "vitest";

import palette from "../../../apps/mobile/src/theme/palette.json";
import { contrastBetween, madeLegible, readColorCode } from "./legibleColor";

const anyColor = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, "0")}`);

it("measures contrast as WCAG does", () => {
  expect(contrastBetween("#000000", "#ffffff")).toBeCloseTo(21);
  expect(contrastBetween("#ffffff", "#767676")).toBeCloseTo(4.54);
});

it.each(["light", "dark"])("makes any colour legible in the %s theme", (scheme) => {
  const grounds = [palette[scheme].page, palette[scheme].card];
  fc.assert(
    fc.property(anyColor, (color) =>
      grounds.every((ground) => contrastBetween(madeLegible(color, grounds), ground) >= 3),
    ),
  );
});

it("changes a colour no more than it must", () => {
  expect(madeLegible("#0369a1", ["#ffffff"])).toBe("#0369a1");
  expect(madeLegible("#ffff00", ["#ffffff"])).toBe("#999900");
});

it.each([
  [" #0EA5E9\n", "#0ea5e9"],
  ["0ea5e9", "#0ea5e9"],
  ["#0af", "#00aaff"],
  ["#0ea5e", null],
  ["blue", null],
])("reads the colour code %j", (text, color) => expect(readColorCode(text)).toBe(color));
