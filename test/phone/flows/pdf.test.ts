import { readFileSync } from "node:fs";

import { expect, vi } from "vitest";

import { LOCKED_PDF, pdfOf, scanOf } from "../../fakePdfs";
import { PAINTER_IBAN, epcCode } from "../../letters";
import { TWO_PAGE_BILL } from "../../twoPageBill";
import { onBothPhones, onIphone } from "../driver/phone";
import { clipboard } from "../native/clipboard";
import { writeInto } from "../native/fileUris";
import { linkToFile, openLink } from "../native/linking";
import { shareToApp } from "../native/sharing";

const [FRONT, BACK] = TWO_PAGE_BILL;

const fileOf = (phone, content) => ({
  uri: writeInto(phone.folders.outside, "pdf", content),
  mimeType: "application/pdf",
});

onBothPhones(
  "Open with starts a closed app on a PDF, whose deadline is on a scanned second page",
  async (phone) => {
    await openLink(phone, linkToFile(phone, "Invoice 20417.pdf", pdfOf(FRONT, scanOf(BACK))));
    await phone.see(/Fri 5 Feb/);
    await phone.tap("Save task");
    await phone.see("Done");
    expect(await phone.textIn("Title")).toMatch(/^Birch Plumbing/);
    expect(await phone.picturesIn("View page 2")).toHaveLength(1);
    expect(await phone.files.list("media")).toContainEqual(expect.stringMatching(/\.pdf$/));
  },
);

onIphone(
  "Save doesn't wait for a code in the middle of a long PDF, which counts later",
  async (phone) => {
    let finishReading = () => {};
    const slowCode = new Promise((resolve) => {
      finishReading = () => resolve([epcCode("184.20", "20417")]);
    });
    vi.spyOn(phone.codeReader, "read").mockImplementation(async (uri) =>
      readFileSync(new URL(uri), "utf8").includes("Slip") ? slowCode : [],
    );
    const pages = [FRONT, BACK, "Slip", "Terms", "Notes"];
    await openLink(phone, linkToFile(phone, "Invoice.pdf", pdfOf(...pages)));
    await phone.see(/Fri 5 Feb/);
    await phone.tap("Save task");
    await phone.see("Done");
    finishReading();
    await phone.wait(1000);
    await phone.tap(/^Copy IBAN/);
    expect(clipboard(phone).text).toBe(PAINTER_IBAN);
  },
);

onBothPhones("of two shared PDFs, one with a password is explained", async (phone) => {
  await shareToApp(phone, fileOf(phone, LOCKED_PDF), fileOf(phone, pdfOf(FRONT)));
  await phone.see(/protected by a password/);
  await phone.tap("OK");
  expect(await phone.textIn("Title")).toMatch(/^Birch Plumbing/);
});

onBothPhones(
  "a PDF from the file button shows its progress, and can be cancelled",
  async (phone) => {
    await phone.sharing.shareFile({ ...fileOf(phone, pdfOf(FRONT, BACK)), name: "Bill.pdf" });
    phone.sharing.choose(phone.sharing.shared[0]);
    const { drawPage } = phone.pdfs;
    let finishPage = () => {};
    vi.spyOn(phone.pdfs, "drawPage").mockImplementationOnce(
      (...page) =>
        new Promise((resolve) => {
          finishPage = () => resolve(drawPage(...page));
        }),
    );
    await phone.open();
    await phone.tap("Open camera");
    await phone.tap("Choose a PDF");
    await phone.see("Page 1 of 2");
    await phone.tap("Cancel");
    finishPage();
    await phone.wait(1000);
    expect([phone.shows("Save task"), await phone.files.list("media")]).toEqual([false, []]);

    await phone.tap("Choose a PDF");
    await phone.see(/Fri 5 Feb/);
  },
);
