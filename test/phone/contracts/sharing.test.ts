import { existsSync } from "node:fs";

import { expect } from "vitest";

import { writeInto } from "../native/fileUris";
import { contract } from "./contract";

contract(
  "a file is taken over and shared under its name, and can be picked again and again",
  async ({ sharing }, phone) => {
    const named = { name: "Meine Woche.zip", mimeType: "application/zip" };
    for (const content of ["first", "second"]) {
      const uri = writeInto(phone.folders.cache, "tmp", content);
      await sharing.shareFile({ uri, ...named });
      expect(existsSync(new URL(uri))).toBe(false);
    }
    expect(phone.sharing.shared).toMatchObject([named, named]);

    phone.sharing.choose(phone.sharing.shared[1]);
    for (const offset of [0, 3]) {
      const reader = await sharing.pickDocument();
      expect(Buffer.from(await reader.read(offset, reader.size)).toString()).toBe(
        "second".slice(offset),
      );
      await reader.close();
    }
  },
);

contract("a picked file is a copy under its own name", async ({ sharing, files }, phone) => {
  const uri = writeInto(phone.folders.cache, "tmp", "bill");
  await sharing.shareFile({ uri, name: "Gas März.pdf", mimeType: "application/pdf" });
  const [original] = phone.sharing.shared;
  phone.sharing.choose(original);

  const picked = await sharing.pickFile(["application/pdf"]);
  expect(picked).toMatchObject({ name: "Gas März.pdf", size: 4 });
  await files.adopt(picked.uri, "media/kept.pdf");
  expect([await files.sizeOf("media/kept.pdf"), await files.sizeOf(original.path)]).toEqual([4, 4]);
});

contract("the picker can be closed with no choice", async ({ sharing }) => {
  expect(await sharing.pickDocument()).toBe("cancelled");
});

contract("text is shared as it is", async ({ sharing }, phone) => {
  await sharing.shareText("https://share.example/lists/1");
  expect(phone.sharing.sharedTexts).toEqual(["https://share.example/lists/1"]);
});
