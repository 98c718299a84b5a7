import { expect, test } from "./support/test";

// Chromium logs the 410 that confirms a revoke.
test.use({ expectedErrors: /status of 410/ });

const box = (page, name) => page.getByRole("checkbox", { name, exact: true });

test("check 8: a tick on the shared link shows as done in the app, until the link is revoked", async ({
  app,
  browser,
}) => {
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
  await app.dismissSheet();

  const recipient = await (
    await browser.newContext({ viewport: { width: 1280, height: 800 } })
  ).newPage();
  await recipient.goto(link);
  await box(recipient, "Pack stove").check();
  await expect(recipient.getByText("Pack stove")).toHaveCSS("text-decoration-line", "line-through");
  await expect(app.row("Pack stove")).toHaveCount(0);

  await app.switchControl("Airplane mode");
  await app.tick("Tent pegs");
  await expect(app.text("Shared · Waiting to send").last()).toBeVisible();
  await expect(box(recipient, "Tent pegs")).not.toBeChecked();
  await app.switchControl("Airplane mode", false);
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
