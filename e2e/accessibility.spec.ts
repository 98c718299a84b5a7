import { accessViolations } from "./support/accessViolations";
import { samplePhoto } from "./support/appDriver";
import { expect, holdRecognition, test } from "./support/test";

/** Checks the whole page, once `landmark` shows that the right screen is there. */
async function audit(landmark) {
  await expect(landmark.first()).toBeVisible();
  const serious = (await accessViolations(landmark.page()))
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(serious, `at ${landmark}`).toEqual([]);
}

async function auditScreen(app, opener, landmark) {
  await app.button(opener).first().click();
  await audit(landmark);
}

async function auditSheet(app, opener) {
  await auditScreen(app, opener, app.sheet);
  await app.dismissSheet();
  await expect(app.sheet).toHaveCount(0);
}

test.beforeEach(async ({ app }) => {
  await app.launch();
});

test("accessibility: from the first launch, through the camera, to a task", async ({ app }) => {
  await audit(app.text("Nothing due — snap a note"));
  await app.addTask("Water the plants");
  await auditSheet(app, "Focus");
  await auditScreen(app, "Select several", app.button("Select all"));
  await app.button("Cancel").click();
  await app.pressControl("Unlock Pro");
  await auditScreen(app, "Open camera", app.button("Take photo"));
  await app.chooseFromGallery(samplePhoto("rent-note"));
  await audit(app.text(/^Due · from/));
  await auditScreen(app, "Split", app.screen.getByRole("checkbox"));
  await app.button("Close").click();
  await auditScreen(app, "Save task", app.button("Markup"));
  for (const row of [
    /^Due/,
    /^Reminders/,
    /^Repeat/,
    /^List/,
    /^Place/,
    "Postpone",
    "More actions",
  ])
    await auditSheet(app, row);
  await auditSheet(app, "Record a voice memo");
  await auditScreen(app, "View photo", app.button("Zoom in"));
  await app.button("Close").click();
  await auditScreen(app, "Markup", app.button("Redo"));
});

test("accessibility: a week of tasks on Today, in Focus, Calendar and Review", async ({
  app,
  context,
}) => {
  await holdRecognition(context);
  await app.pressControl("Add sample tasks");
  await app.pressControl("Unlock Pro");
  await audit(app.row("Return the parcel"));
  await auditScreen(app, "Focus", app.button("Skip"));
  await app.button("Close").click();
  await app.tick("Water the plants");
  await audit(app.button("Done without photo"));
  await app.button("Close").click();
  await app.button("Search").click();
  await app.field("Search all tasks").fill("water");
  await audit(app.row("Send the meter reading"));
  await app.button("Back").click();

  await app.openTab("Calendar");
  await audit(app.button("Next month"));
  await app.openTab("Review");
  await audit(app.button("Repot the fern"));
  await auditSheet(app, "Share this week");
  await app.openTab("Archive");
  await audit(app.row("Coffee beans"));
  await app.row("Coffee beans").click();
  await auditScreen(app, "Delete task", app.sheet);
  await app.button("Delete").click();
  await auditScreen(app, "Recently deleted", app.text("30 days left"));
});

test("accessibility: lists, the shared page and templates, in the dark", async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: "dark" });
  await app.addTask("Lemonade");
  await app.pressControl("Unlock Pro");
  await app.openTab("Lists");
  await audit(app.button(/^Inbox/));
  await auditSheet(app, "New list");
  await auditScreen(app, /^Inbox/, app.button("Share list"));
  await auditScreen(app, "More actions", app.sheet);
  await app.button("Save as template").click();
  await expect(app.toast).toContainText("Saved as a template");
  await app.button("Share list").click();
  await auditScreen(app, "Create link", app.sheet.getByText(/Up to date/));
  const link = await app.sheet.getByText(/^http/).textContent();
  await app.dismissSheet();

  await app.button("Back").click();
  await auditScreen(app, /^Templates/, app.button("Use Inbox"));
  await app.row("Inbox").click();
  await audit(app.field("Add to the template"));
  await auditSheet(app, /^Lemonade/);

  await page.goto(link);
  await audit(page.getByRole("checkbox", { name: "Lemonade" }));
});

test("accessibility: Settings and its screens", async ({ app }) => {
  await auditScreen(app, "Settings", app.text("Permissions"));
  for (const [row, landmark] of [
    [/^Sync/, /^Switching off deletes nothing/],
    [/^Widgets/, "Home Screen widget"],
    [/^Backup/, "No backup yet"],
    [/^About/, "What stays on this phone"],
  ]) {
    await auditScreen(app, row, app.text(landmark));
    await app.button("Back").click();
  }
});

test.describe(() => {
  test.use({ locale: "de-DE", viewport: { width: 320, height: 640 } });

  test("accessibility: with 200% German on a small phone, Today shows tasks and Undo", async ({
    app,
    page,
  }) => {
    await expect(page.locator("html")).toHaveAttribute("lang", "de");
    await page.addStyleTag({ content: "html { font-size: 200% }" });
    await app
      .field("Aufgabe hinzufügen")
      .fill("Einverständniserklärung ".repeat(8).concat("heute"));
    await app.button("Hinzufügen").click();
    const tickBox = app.screen.getByRole("checkbox");
    await expect(tickBox).toBeInViewport({ ratio: 1 });
    await tickBox.click();
    await expect(app.button("Rückgängig")).toBeInViewport({ ratio: 1 });
  });
});
