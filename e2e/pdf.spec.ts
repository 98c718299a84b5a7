import { NEWSLETTER } from "../test/letters";
import { linesFromTop, printPdf } from "../test/printPdf";
import { TWO_PAGE_BILL } from "../test/twoPageBill";
import { ENGINE, expect, test } from "./support/test";

const PAGES = TWO_PAGE_BILL.map(linesFromTop);
const asFile = (buffer) => ({ name: "Invoice 20417.pdf", mimeType: "application/pdf", buffer });

test.use({ readsPhotos: false });

test("a shared PDF becomes one task, with its deadline from page 2", async ({ app, context }) => {
  // Page 2 has so little text that it is read as a scan.
  await context.unroute(ENGINE);
  await app.launch();
  await app.controls((panel) =>
    panel.getByLabel("Share files").setInputFiles(asFile(printPdf(PAGES))),
  );
  await expect(app.field("Title")).toHaveValue(/^Birch Plumbing/);
  await expect(app.screen.getByRole("radio", { name: /5 Feb/ })).toBeChecked();
  await app.button("Save task").click();
  await expect(app.button("Done")).toBeVisible();
  await expect(app.button("View page 2")).toBeVisible();

  await app.button("Add page").click();
  await app.choosePdf(printPdf(PAGES));
  await expect(app.button("View page 4")).toBeAttached();
});

test("a PDF that is locked, damaged or too long says so, and reading can be cancelled", async ({
  app,
}) => {
  await app.launch();
  await app.openCamera();
  for (const [file, cause] of [
    [printPdf(PAGES, { isLocked: true }), /protected by a password/],
    [Buffer.from("<html>"), /damaged, or is not a PDF/],
  ] as const) {
    await app.choosePdf(file);
    await expect(app.page.getByText(cause)).toBeVisible();
    await app.button("OK").click();
    await expect(app.sheet).toHaveCount(0);
  }

  const long = printPdf(Array(42).fill(PAGES[0]));
  await app.choosePdf(long);
  await expect(app.page.getByText(/^Page \d+ of 30$/)).toBeVisible();
  await app.button("Cancel").click();
  await expect(app.sheet).toHaveCount(0);

  await app.choosePdf(long);
  await expect(app.page.getByText(/pages 1 to 30 of 42 were read/)).toBeVisible();
  await app.button("OK").click();
  await expect(app.field("Title")).toHaveValue(/^Birch Plumbing/);
});

test("a newsletter says how many dates it has, and Split marks them under their headings", async ({
  app,
}) => {
  await app.launch();
  await app.openCamera();
  await app.choosePdf(printPdf([linesFromTop(NEWSLETTER)]));
  await app.button(/^2 dates found/).click();
  await app.button("Unlock for €9.99").click();
  const blocks = app.screen.getByRole("checkbox");
  await expect(blocks).toHaveCount(2);
  await expect(app.screen.getByRole("group", { name: "Farm trip" })).toContainText("Tue 9 Feb");
  await app.button("Show the rest of the letter").click();
  await expect(app.screen.getByRole("checkbox", { name: "Dear parents," })).not.toBeChecked();
  await app.button("Create 2 tasks").click();
  await expect(app.row("Book fair")).toBeVisible();
});
