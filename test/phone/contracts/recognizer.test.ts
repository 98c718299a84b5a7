import { readdirSync } from "node:fs";

import { expect, vi } from "vitest";

import { cacheFolder } from "../native/fileUris";
import { adapterContract, contract } from "./contract";

const SIZE = { width: 1536, height: 2048 };

contract(
  "lines come in reading order, with boxes in fractions of the photo",
  async ({ recognizer }, phone) => {
    await recognizer.warmUp("de-AT");
    const uri = await phone.photos.shoot("Miete zahlen\nbis 3. März");
    const [first, second] = await recognizer.recognize({ uri, ...SIZE }, "de-AT");
    expect([first.text, second.text]).toEqual(["Miete zahlen", "bis 3. März"]);
    expect(first.box.y + first.box.height).toBeLessThan(second.box.y);
    expect(second.box.y + second.box.height).toBeLessThan(1);
  },
);

contract(
  "a photo without text has no lines, and a missing one fails",
  async ({ recognizer }, phone) => {
    const uri = await phone.photos.shoot("");
    expect(await recognizer.recognize({ uri, ...SIZE }, "en-GB")).toEqual([]);
    await expect(recognizer.recognize({ uri: `${uri}.gone`, ...SIZE }, "en-GB")).rejects.toThrow();
  },
);

adapterContract("a long screenshot is read in pieces, each line once", async (ports, phone) => {
  const texts = Array.from({ length: 90 }, (_, row) => `Message ${row}`);
  const image = { uri: await phone.photos.shoot(texts.join("\n")), width: 910, height: 7585 };
  const engine = vi.spyOn(phone.recognizer, "recognize");
  expect((await ports.recognizer.recognize(image, "en-GB")).map(({ text }) => text)).toEqual(texts);
  expect(engine).toHaveBeenCalledTimes(5);
  expect(readdirSync(cacheFolder(phone, "ImageManipulator"))).toEqual([]);
});
