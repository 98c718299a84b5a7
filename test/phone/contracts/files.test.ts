import { existsSync, readFileSync } from "node:fs";

import { expect } from "vitest";

import { writeInto } from "../native/fileUris";
import { adapterContract, contract } from "./contract";

async function save(files, path, text) {
  const writer = await files.openWriter(path);
  await writer.write(Buffer.from(text));
  await writer.close();
}
const textAt = async (files, path) => readFileSync(new URL(await files.uriOf(path)), "utf8");

contract("a writer starts afresh, appends, and overwrites from an offset", async ({ files }) => {
  await save(files, "new/folder/Grüße 100%.txt", "a much longer old text");
  const writer = await files.openWriter("new/folder/Grüße 100%.txt");
  await writer.write(Buffer.from("----body"));
  await writer.write(Buffer.from("head"), 0);
  await writer.write(Buffer.from("tail"));
  await writer.close();
  expect(await textAt(files, "new/folder/Grüße 100%.txt")).toBe("headbodytail");
  expect(await files.list("new/folder")).toEqual(["new/folder/Grüße 100%.txt"]);
});

contract("a reader reads any stretch, and stops at the end", async ({ files }) => {
  await save(files, "a", "0123456789");
  const reader = await files.openReader("a");
  const read = async (...stretch) => Buffer.from(await reader.read(...stretch)).toString();
  expect([reader.size, await read(8, 5), await read(2, 3), await read(10, 1)]).toEqual([
    10,
    "89",
    "234",
    "",
  ]);
  await reader.close();
});

contract("a checksum is the CRC-32 of zip files, without a sign", async ({ files }) => {
  await save(files, "Grüße 100%", "123456789");
  await save(files, "empty", "");
  expect(await files.checksumOf("Grüße 100%")).toBe(0xcbf43926);
  expect(await files.checksumOf("empty")).toBe(0);
  await expect(files.checksumOf("missing")).rejects.toThrow();
});

contract("bytes are compared with a part of a file", async ({ files }) => {
  await save(files, "digits", "123456789");
  const has = (offset, text) => files.hasBytes("digits", offset, new TextEncoder().encode(text));
  expect([await has(2, "345"), await has(2, "346"), await has(7, "890")]).toEqual([
    true,
    false,
    false,
  ]);
});

contract("what is missing is no error", async ({ files }) => {
  for (const ask of [files.uriOf, files.sizeOf, files.openReader])
    expect(await ask("no/such")).toBeNull();
  expect([await files.list("no"), await files.folderBytes("no")]).toEqual([[], 0]);
  await files.remove("no/such");
});

contract(
  "files are moved over others, measured, listed without folders, and removed",
  async ({ files }) => {
    await save(files, "staging/a", "new");
    await save(files, "media/a", "older");
    await files.move("staging/a", "media/a");
    expect([await textAt(files, "media/a"), await files.sizeOf("staging/a")]).toEqual([
      "new",
      null,
    ]);
    expect(await files.folderBytes("media")).toBe(3);

    await save(files, "media/deeper/b", "");
    expect(await files.list("media")).toEqual(["media/a"]);
    await files.remove("media/a");
    expect(await files.list("media")).toEqual([]);
    await files.remove("media");
    expect(await files.sizeOf("media/deeper/b")).toBeNull();
  },
);

contract(
  "a temporary file is adopted or discarded, and the app's own is never discarded",
  async ({ files }, phone) => {
    const [kept, dropped] = ["kept", "dropped"].map((text) =>
      writeInto(phone.folders.cache, "jpg", text),
    );
    await files.adopt(kept, "media/kept.jpg");
    for (const uri of [dropped, dropped, await files.uriOf("media/kept.jpg")])
      await files.discard(uri);
    expect([kept, dropped].filter((uri) => existsSync(new URL(uri)))).toEqual([]);
    expect(await textAt(files, "media/kept.jpg")).toBe("kept");
  },
);

contract("the free space is the phone's", async ({ files }, phone) => {
  phone.files.setFreeBytes(1234);
  expect(await files.freeBytes()).toBe(1234);
});

adapterContract("a write to a full disk is known as that", async ({ files }, phone) => {
  phone.files.setFreeBytes(2);
  await expect(save(files, "a", "too long")).rejects.toThrow("ENOSPC");
});
