import { expect } from "vitest";

import { writeInto } from "../native/fileUris";
import { speech } from "../native/speechRecognition";
import { adapterContract, contract } from "./contract";

function memoSaying(phone, text, permission = "granted") {
  for (const kind of ["speech", "microphone"]) phone.permissions.set(kind, permission);
  phone.transcriber.answerWith(() => ({ text }));
  speech(phone).hears = text;
  return writeInto(phone.folders.cache, "wav", "");
}

contract("it gives the words, and no words for silence", async ({ transcriber }, phone) => {
  for (const text of ["Pack a lunch", ""])
    expect(await transcriber.transcribe(memoSaying(phone, text), "en-GB")).toEqual({ text });
});

contract("without the permission it is denied", async ({ transcriber }, phone) => {
  expect(await transcriber.transcribe(memoSaying(phone, "Hello", "denied"), "en-GB")).toBe(
    "denied",
  );
});

adapterContract(
  "another region's model of the same language serves",
  async ({ transcriber }, phone) => {
    expect(await transcriber.transcribe(memoSaying(phone, "Hello"), "en-US")).toEqual({
      text: "Hello",
    });
  },
);

adapterContract(
  "a language with no model is unavailable",
  async ({ transcriber }, phone) => {
    expect(await transcriber.transcribe(memoSaying(phone, "Hallo"), "de-AT")).toBe("unavailable");
  },
  ["ios"],
);

adapterContract(
  "a missing language can be installed",
  async ({ transcriber }, phone) => {
    const uri = memoSaying(phone, "Hallo");
    expect(await transcriber.transcribe(uri, "de-AT")).toBe("languageMissing");
    await transcriber.installLanguage("de-AT");
    expect(await transcriber.transcribe(uri, "de-AT")).toEqual({ text: "Hallo" });
  },
  ["android"],
);
