import { samplePhoto } from "./support/appDriver";
import { atRest, watchDatabase } from "./support/roughHands";
import { expect, test } from "./support/test";

/** Ends the app some time after it was last touched, and opens it again. */
async function endAndOpen(app) {
  await app.pressControl("+5 s");
  await atRest(app.page);
  await app.reload();
}

test.beforeEach(async ({ app, page }) => {
  await watchDatabase(page);
  await app.launch();
});

test("unsaved work: each quick-add field keeps its text until it is added", async ({ app }) => {
  const field = app.field("Add a task");
  await field.fill("Dentist Fri 3pm");
  await app.openTab("Lists");
  await app.button(/^Inbox/).click();
  await expect(app.button("Share list")).toBeVisible();
  await field.fill("Milk");
  await app.button("Back").click();

  await endAndOpen(app);
  await expect(field).toHaveValue("Dentist Fri 3pm");
  await field.press("Enter");
  await expect(app.row("Dentist")).toBeVisible();
  await app.reload();
  await atRest(app.page);
  await expect(field).toHaveValue("");
  await app.openTab("Lists");
  await app.button(/^Inbox/).click();
  await expect(field).toHaveValue("Milk");
});

test("unsaved work: corrections, Split's edits and Markup's marks outlast the app", async ({
  app,
}) => {
  const block = (name) => app.screen.getByRole("group", { name });
  const canvas = app.screen.getByRole("img", { name: /^Photo with/ });
  async function correct(edit) {
    await app.button(/\d lines/).click({ timeout: 60_000 });
    const text = app.screen.getByRole("textbox").last();
    await text.fill(edit(await text.inputValue()));
  }

  await app.pressControl("Unlock Pro");
  await app.button("Open camera").first().click();
  await app.chooseFromGallery(samplePhoto("weekend-list"));
  await correct((text) => `${text.replace("plumber", "roofer")}\nOil the gate`);
  await app.field("Title").fill("Weekend");
  await app.button("Split").click();
  await expect(block("Call the roofer")).toBeVisible();
  await block(/paint/).getByRole("textbox").fill("Buy varnish");

  await endAndOpen(app);
  await app.button("Continue").click();
  await correct((text) => text.replace("brushes", "rollers"));
  await app.button("Split").click();
  await expect(block("Buy varnish")).toBeVisible({ timeout: 60_000 });
  await expect(block("Buy rollers")).toBeVisible();
  await app.button("Close").click();
  await app.button("Discard").click();
  await app.button("Save task").click();
  await app.button("Markup").click();
  await app.drag(canvas, { x: 80, y: 40 });

  await endAndOpen(app);
  await app.row("Weekend").click();
  await app.button("Markup").click();
  await expect(canvas).toHaveAccessibleName(/1 mark/);
  await app.button("Close").click();
  await app.button("Discard").click();
  await app.button("More actions").click();
  await app.button(/^Split photo into tasks/).click();
  await atRest(app.page);
  await expect(block("Buy varnish")).toHaveCount(0);
  await app.button("Create 5 tasks").click();
  await expect(app.row("Call the roofer")).toBeVisible();
});
