import { readFileSync } from "node:fs";

import { expect } from "vitest";

import { writeInto } from "../native/fileUris";
import { gallery } from "../native/imagePicker";
import { adapterContract, contract } from "./contract";

const wordsOn = ({ uri }) => readFileSync(new URL(uri), "utf8");

contract(
  "shrinking makes a new file of the wanted size, and leaves the source",
  async ({ photos }, phone) => {
    const uri = await phone.photos.shoot("A bill");
    const small = await photos.shrink(uri, 400);
    expect(small).toMatchObject({ width: 300, height: 400 });
    expect(small.uri).not.toBe(uri);
    expect(wordsOn(small)).toBe(wordsOn({ uri }));
  },
);

contract("another kind of file is not an image", async ({ photos }, phone) => {
  expect(await photos.shrink(writeInto(phone.folders.cache, "jpg", "ID3"), 400)).toBe("notAnImage");
});

contract("the gallery can be closed with no choice", async ({ photos }) => {
  expect(await photos.pickFromGallery(1)).toBe("cancelled");
});

adapterContract("the gallery hands over the chosen photo", async ({ photos }, phone) => {
  gallery(phone).picks = ["A bill"];
  expect(wordsOn((await photos.pickFromGallery(1))[0])).toContain("A bill");
});
