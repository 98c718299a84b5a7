import { samplePhoto } from "./support/appDriver";
import { expect, test } from "./support/test";

test.beforeEach(async ({ app }) => {
  await app.launch({ isTicking: false });
  await app.addTask("Fix shelf");
  await app.row("Fix shelf").click();
});

test("task detail: edits are saved as they are made, and show in the history", async ({ app }) => {
  await app.field("Title").fill("Fix the hall shelf");
  await app.field("Notes").fill("Two brackets\n<b>6 mm</b> plugs");
  await app.button(/^Due/).click();
  await app.button("Next month").click();
  await app.sheet.getByRole("radio", { name: "Friday 5 February" }).click();
  await app.button("Other time").click();
  await app.sheet.getByRole("radio", { name: "14", exact: true }).click();
  await app.sheet.getByRole("radio", { name: ":35" }).click();
  await app.button("Set time").click();
  await app.button("Set date").click();
  await expect(app.screen.getByRole("listitem")).toHaveText([
    /^Due date set to Fri 5 Feb, 14:35/,
    /^Renamed/,
    /^Created/,
  ]);

  await app.reload();
  await app.row("Fix the hall shelf").click();
  await expect(app.field("Notes")).toHaveValue("Two brackets\n<b>6 mm</b> plugs");
  await expect(app.button("Due Fri 5 Feb, 14:35")).toBeVisible();
});

test("task detail: a title that is deleted letter by letter is not lost", async ({ app }) => {
  await app.field("Title").press("End");
  for (const _ of "Fix shelf") await app.field("Title").press("Backspace");
  await expect(app.screen.getByRole("alert")).toHaveText("Give the task a title.");
  await app.button("Back").click();
  await app.addTask("Sweep up");
  await expect(app.row("Sweep up")).toBeVisible();
  await expect(app.row("Fix shelf")).toBeVisible();
});

test("task detail: a photo is added, zoomed and replaced, with Undo", async ({ app }) => {
  const photo = app.screen.locator("img").filter({ visible: true });
  await app.button("Add photo").click();
  await app.chooseFromGallery(samplePhoto("plant"));
  await app.button("View photo").click();
  await app.button("Zoom in").click();
  await expect.poll(async () => (await photo.boundingBox()).width).toBe(780);
  const first = await photo.getAttribute("src");
  await app.button("Close").click();

  await app.button("More actions").click();
  await app.button("Replace photo").click();
  await app.chooseFromGallery(samplePhoto("parcel"));
  await expect(app.toast).toContainText("Photo replaced");
  await expect(photo.last()).not.toHaveAttribute("src", first);
  await app.button("Undo").click();
  await expect(photo.last()).toHaveAttribute("src", first);
});

test("task detail: deleting asks first", async ({ app }) => {
  for (const answer of ["Cancel", "Delete"]) {
    await app.button("Delete task").click();
    await expect(app.sheet).toContainText("“Fix shelf” stays in Recently deleted for 30 days");
    await app.button(answer).click();
  }
  await expect(app.toast).toContainText("Deleted: Fix shelf");
  await expect(app.field("Add a task")).toBeVisible();
  await expect(app.row("Fix shelf")).toHaveCount(0);
});

test("task detail: a done task offers no planning, and a deleted one only Restore", async ({
  app,
}) => {
  const controls = app.screen.getByRole("button");
  await app.button("Add photo").click();
  await app.chooseFromGallery(samplePhoto("plant"));
  await expect(app.button("View photo")).toBeVisible();
  await app.button("Done").click();
  await app.openTab("Review");
  await app.openTab("Archive");
  await app.row("Fix shelf").click();
  await expect(app.button("List Inbox")).toBeVisible();
  await expect(app.text(/^(Due|Reminders|Repeat|Place)$/)).toHaveCount(0);

  await app.button("More actions").click();
  await app.button("Delete task").click();
  await app.button("Delete").click();
  await expect(app.toast).toContainText("Deleted");
  await app.pressControl("+5 s");
  await app.button("Recently deleted").click();
  await app.row("Fix shelf").click();
  await expect(app.field("Title")).not.toBeEditable();
  await expect(controls).toHaveCount(3);
  for (const name of ["Back", "View photo", /^Restore/])
    await expect(app.button(name)).toBeVisible();
});
