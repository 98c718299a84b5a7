import { expect } from "vitest";

import { qrCode } from "../../fakeCodeReader";
import { contract } from "./contract";

contract("every code comes whole, with its empty lines", async ({ codeReader }, phone) => {
  const texts = ["BCD\n002\n1\nSCT\n\nMüller", "https://example.com"];
  const uri = await phone.photos.shoot(["Rechnung", ...texts.map(qrCode)].join("\n"));
  expect(await codeReader.read(uri)).toEqual(texts);
});

contract("a photo can have no code, and a missing one fails", async ({ codeReader }, phone) => {
  const uri = await phone.photos.shoot("Rechnung");
  expect(await codeReader.read(uri)).toEqual([]);
  await expect(codeReader.read(`${uri}.gone`)).rejects.toThrow();
});
