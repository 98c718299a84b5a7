import { TWO_PAGE_BILL } from "../test/twoPageBill";
import { printedPage } from "./capturePhotos";
import { expect as baseExpect, test } from "./support/test";

// A test's first reading also loads the engine, which takes long on a busy machine.
const expect = baseExpect.configure({ timeout: 60_000 });
const print = (app, texts) => Promise.all(texts.map((text) => printedPage(app.page, text)));

test("pages: a two-page bill gets its deadline from page 2, though the app is ended between the pages", async ({
  app,
}) => {
  await app.launch();
  const [front, back] = await print(app, TWO_PAGE_BILL);
  await app.button("Open camera").first().click();
  await app.chooseFromGallery(front);
  await expect(app.text("This letter has 2 pages.")).toBeVisible();
  await app.button("Add the next page").click();
  await app.reload();

  await app.button("Continue").click();
  await app.button("Add page").click();
  await app.chooseFromGallery(back);
  await expect(app.screen.getByRole("radio", { name: /5 Feb/ })).toBeChecked();
  await expect(app.button("View page 2").getByLabel("Where the date was found")).toBeVisible();
  await app.button("Save task").click();
  await expect(app.button("Done")).toBeVisible();
  await expect(app.text("Fri 5 Feb")).toBeVisible();

  await app.button("View page 1").click();
  await expect(app.text("Page 1 of 2")).toBeVisible();
  await app.drag(app.screen.getByRole("img", { name: "Photo" }), { x: -140, y: 0 });
  await expect(app.text("Page 2 of 2")).toBeVisible();
  await app.button("Edit page").click();
  await app.button("Remove page").click();
  await expect(app.text("Page 2 of 2")).toHaveCount(0);
  await app.button("Undo").click();
  await expect(app.text("Page 2 of 2")).toBeVisible();

  await app.reload();
  await app.button("Search").click();
  await app.field("Search all tasks").fill("kitchen sincerely");
  await expect(app.button(/^Birch Plumbing/)).toHaveCount(1);
});

test("pages: a stack of three goes from Save back to the camera, and a known sender to its list", async ({
  app,
}) => {
  await app.launch();
  await app.openTab("Lists");
  await app.button("New list").first().click();
  await app.field("Name").fill("Bills");
  await app.field("Name").press("Enter");
  await expect(app.sheet).toHaveCount(0);
  await app.reload();

  const [bill, note] = await print(app, [TWO_PAGE_BILL[0], "Call the dentist"]);
  await app.button("Open camera").first().click();
  await app.chooseFromGallery(bill);
  await expect(app.field("Title")).toHaveValue(/^Birch Plumbing/);
  await app.row("List").click();
  await app.sheet.getByText("Bills").click();
  await app.button("Save, next").click();

  await app.chooseFromGallery(note);
  await expect(app.field("Title")).toHaveValue("Call the dentist");
  await expect(app.row("List")).toContainText("Inbox");
  await app.button("Save, next").click();

  await app.chooseFromGallery(bill);
  await expect(app.text("Bills, as last time")).toBeVisible();
  await app.button("Save, next").click();
  await expect(app.button("Take photo")).toBeVisible();
  await app.button("Close").click();
  await expect(app.button(/^Birch Plumbing/)).toHaveCount(2);
  await expect(app.row("Call the dentist")).toBeVisible();
});
