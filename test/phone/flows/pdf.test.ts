import { expect, vi } from "vitest";

import { LOCKED_PDF, pdfOf, scanOf } from "../../fakePdfs";
import { TWO_PAGE_BILL } from "../../twoPageBill";
import { onBothPhones } from "../driver/phone";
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
