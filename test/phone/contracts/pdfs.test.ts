import { expect } from "vitest";

import { BROKEN_PAGE, LOCKED_PDF, pdfOf, scanOf } from "../../fakePdfs";
import { writeInto } from "../native/fileUris";
import { contract } from "./contract";

const fileOf = (phone, content) => writeInto(phone.folders.cache, "pdf", content);

contract("a page comes as a picture, with its words placed on it", async ({ pdfs }, phone) => {
  const uri = fileOf(phone, pdfOf("Rechnung", "Fällig am\n3. März"));
  expect(await pdfs.countPages(uri)).toBe(2);

  const { image, words } = await pdfs.drawPage(uri, 1, 2048);
  expect(image.height).toBe(2048);
  expect(words.map(({ text }) => text)).toEqual(["Fällig", "am", "3.", "März"]);
  expect(words[0].right).toBeLessThan(words[1].left);
  expect(words[0].bottom).toBeLessThan(words[2].top);
});

contract("a scan has no words, and its picture can be read", async (ports, phone) => {
  const uri = fileOf(phone, pdfOf(scanOf("Pay rent")));
  const { image, words } = await ports.pdfs.drawPage(uri, 0, 2048);
  expect(words).toEqual([]);
  expect(await ports.recognizer.recognize(image, "en-GB")).toMatchObject([{ text: "Pay rent" }]);
});

contract("a password and damage are told apart", async ({ pdfs }, phone) => {
  expect(await pdfs.countPages(fileOf(phone, LOCKED_PDF))).toBe("locked");
  expect(await pdfs.countPages(fileOf(phone, "<html>"))).toBe("damaged");
  await expect(pdfs.drawPage(fileOf(phone, pdfOf(BROKEN_PAGE)), 0, 2048)).rejects.toThrow();
});
