import { readFile } from "node:fs/promises";

import { readCodes } from "../dev/paymentCode/readCodesInNode";
import { PAINTER_IBAN } from "../test/letters";
import { samplePhoto } from "./support/appDriver";
import { expect, test } from "./support/test";

const clipboard = (app) => app.page.evaluate(() => navigator.clipboard.readText());

const sharedBy = async (app, label) => readFile(await (await app.download(label)).path());

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

test("payment: a photographed bill can be paid, checked and sent on without the letter", async ({
  app,
}) => {
  await app.launch();
  await app.openCamera();
  await app.chooseFromGallery(samplePhoto("energy-bill"));
  await expect(app.button("To pay £242.08")).toBeVisible();
  await app.button("Save task").click();

  await app.button("Copy Sort code: 00-41-27").click();
  await expect.poll(() => clipboard(app)).toBe("004127");
  await app.button("Copy Amount: £242.08").click();
  await expect.poll(() => clipboard(app)).toBe("242.08");
  await expect(app.button(/^Reminders .*3 days before/)).toBeVisible();
  await expect(app.button(/^Phone number: 0808 ?157 ?0388$/)).toBeVisible();

  await app.button("Check or edit").click();
  await expect(app.sheet.getByRole("img", { name: "Amount on page 1" })).toBeVisible();
  await app.field("Amount").fill("1,242");
  await app.button("Save").click();
  await expect(app.sheet.getByText(/^This can be read two ways/)).toBeVisible();
  await app.field("Amount").fill("200");
  await app.dismissSheet();
  await app.button("Keep editing").click();
  await app.button("Save").click();
  await expect(app.button("Copy Amount: £200.00")).toBeVisible();

  await app.button("Share").click();
  expect((await sharedBy(app, "As a PDF")).subarray(0, 5).toString()).toBe("%PDF-");
  await app.button("All text").click();
  await app.button("Copy all text").click();
  await expect.poll(() => clipboard(app)).toContain("Standing charge");
  await app.field("Recognised text").fill("Corrected by me");
  await app.button("Back").click();
  await expect(app.button("Copy Amount: £200.00")).toBeVisible();
  await expect(app.button(/^Phone number/)).toHaveCount(0);

  await app.reload();
  await app.button("Search").click();
  await app.screen.getByLabel("Search all tasks").fill("corrected");
  await expect(app.button(/Larkfield.*£200\.00/)).toBeVisible();
});

test("payment: a typed euro transfer gives an EPC code that ZXing, and the app, read back", async ({
  app,
}) => {
  const payee = "Müller & Söhne Sanitär-, Heizungs- und Lüftungsbau Großkötz".padEnd(70, "ß");
  await app.launch();
  await app.addTask("Pay plumber");
  await app.row("Pay plumber").click();
  await app.button("More actions").click();
  await app.button("Add payment").click();
  await app.field("Amount").fill("1.124,6");
  await app.field("Currency").fill("eur");
  await app.field("Payee").fill(payee);
  await app.sheet.getByRole("radio", { name: "IBAN" }).click();
  await app.field("IBAN").fill("de89 3704 0044 0532 0130 00");
  await app.field("Reference").fill("Rechnung 12\nKüche");
  await app.button("Save").click();

  await app.button("Code for your banking app").click();
  const picture = await sharedBy(app, "Share code");
  expect(await readCodes(picture)).toEqual([
    `BCD\n002\n1\nSCT\n\n${payee}\n${PAINTER_IBAN}\nEUR1124.60\n\n\nRechnung 12 Küche`,
  ]);

  await app.reload();
  await app.openCamera();
  await app.chooseFromGallery({ name: "code.png", mimeType: "image/png", buffer: picture });
  await app.button("To pay €1,124.60").click();
  await expect(app.field("Payee")).toHaveValue(payee);
});
