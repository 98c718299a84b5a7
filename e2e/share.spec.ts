import { expect, test } from "./support/test";

// Chromium logs the 410 that confirms a revoke.
test.use({ expectedErrors: /status of 410/ });

const box = (page, name) => page.getByRole("checkbox", { name, exact: true });

test("check 8: a tick on the shared link shows as done in the app, until the link is revoked", async ({
  app,
  browser,
}) => {
  const setAirplaneMode = (isOn) =>
    app.controls((panel) => panel.getByLabel("Airplane mode").setChecked(isOn));
  await app.launch({ instant: "2027-07-23T18:00+02:00" });
  for (const title of ["Lemonade", "Tent pegs", "Pack stove"]) await app.addTask(title);
  await app.openTab("Lists");
  await app.button(/^Inbox/).click();
  await app.button("Share list").click();
  await app.button("Create link").click();
  await expect(app.sheet).toContainText("Up to date");
  await expect(app.sheet.getByRole("img", { name: "QR code of the link" })).toBeVisible();
  await app.page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.button("Copy link").click();
  await expect(app.sheet).toContainText("Copied");
  const link = await app.page.evaluate(() => navigator.clipboard.readText());
  await app.button("Dismiss").click({ position: { x: 20, y: 20 } });

  const recipient = await (
    await browser.newContext({ viewport: { width: 1280, height: 800 } })
  ).newPage();
  await recipient.goto(link);
  await box(recipient, "Pack stove").check();
  await expect(recipient.getByText("Pack stove")).toHaveCSS("text-decoration-line", "line-through");
  await expect(app.row("Pack stove")).toHaveCount(0);

  await setAirplaneMode(true);
  await app.tick("Tent pegs");
  await expect(app.text("Shared · Waiting to send").last()).toBeVisible();
  await expect(box(recipient, "Tent pegs")).not.toBeChecked();
  await setAirplaneMode(false);
  await expect(box(recipient, "Tent pegs")).toBeChecked();

  await app.button("Share list").click();
  await app.button("Stop sharing").click();
  await app.button("Revoke link").click();
  await expect(app.button("Create link")).toBeVisible();
  await expect(recipient.getByRole("heading")).toHaveText("This link is unavailable");

  await app.reload();
  await expect(app.row("Lemonade")).toBeVisible();
  await app.button("Search").click();
  await app.page.keyboard.type("stove");
  await app.row("Pack stove").click();
  await expect(app.screen).toContainText(/Completed.*from the shared link/);
  await recipient.context().close();
});

test("a shared Inbox: restoring into it asks, its status ages, and an import names its link", async ({
  app,
}) => {
  await app.launch();
  await app.pressControl("Add sample tasks");
  await app.button("Settings").click();
  await app.button(/^Backup/).click();
  const [backup] = await Promise.all([
    app.page.waitForEvent("download"),
    app.button("Export a backup").click(),
  ]);
  const backupPath = await backup.path();

  await app.reload();
  await app.openTab("Lists");
  await app.button(/^Inbox/).click();
  await app.button("Share list").click();
  await app.button("Create link").click();
  await expect(app.sheet).toContainText("Up to date");
  const link = await app.sheet.getByText(/^http/).innerText();
  await app.button("Dismiss").click({ position: { x: 20, y: 20 } });
  await app.button("Back").click();
  await app.row("School").click();
  await app.button("More actions").click();
  await app.button("Delete list").click();
  await app.button(/^Delete tasks/).click();
  await app.button("Recently deleted").click();
  await app.button("Restore Sign the school trip form").click();
  await expect(app.sheet).toContainText("“Inbox” is shared");
  await app.button("Choose another list").click();
  await expect(app.sheet.getByRole("radio", { name: /Shared by link/ })).toContainText("Inbox");
  await app.sheet.getByRole("radio", { name: "Home" }).click();
  await expect(app.toast).toContainText("Restored to Home");
  await app.button("Back").click();
  await expect(app.row("Inbox")).toContainText("Up to date");
  expect(await (await fetch(link)).text()).not.toContain("school trip");

  await app.controls((panel) => panel.getByLabel("Airplane mode").check());
  await app.setClock("2027-01-10T09:30");
  await expect(app.row("Inbox")).toContainText(/Last checked: .*7 Jan/);

  await app.openTab("Today");
  await app.button("Settings").click();
  await app.button(/^Backup/).click();
  const chooser = app.page.waitForEvent("filechooser");
  await app.button(/^Import a backup/).click();
  await (await chooser).setFiles(backupPath);
  await expect(app.screen).toContainText("The link to “Inbox” is not in this backup");
});
