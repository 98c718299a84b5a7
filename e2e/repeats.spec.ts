import { expect, test } from "./support/test";

test("check 5: every 3 days after completion, due Monday and done Wednesday, is next due Saturday", async ({
  app,
}) => {
  await app.launch({ instant: "2027-01-04T09:30+01:00" });
  await app.addTask("Water the plants today 6pm");
  await app.row("Water the plants").click();
  await app.button("Repeat Never").click();
  await expect(app.sheet).toContainText("Today, 18:00 · Mon 11 Jan, 18:00");
  await app.sheet.getByRole("radio", { name: "After completion" }).click();
  await app.sheet.getByRole("radio", { name: "Daily" }).click();
  await app.field("Every … days").fill("366");
  await expect(app.sheet.getByRole("alert")).toContainText("from 1 to 365");
  await app.field("Every … days").fill("3");
  await app.sheet.getByRole("button", { name: "Done" }).click();
  await expect(app.button("Repeat Every 3 days after completion")).toBeVisible();

  await app.setClock("2027-01-06T12:00");
  await app.button("Done").click();
  await expect(app.toast).toContainText("Done: Water the plants · next: Sat 9 Jan");
  await expect(app.row("Water the plants")).toContainText("9 Jan");
  await app.row("Water the plants").click();
  await expect(app.button("Due Sat 9 Jan, 18:00")).toBeVisible();
});

test("repeats: quick add reads one, Undo takes its successor back, and Catch up skips ahead", async ({
  app,
}) => {
  await app.launch({ isTicking: false });
  await app.setPermission("notifications", "denied");
  await app.field("Add a task").fill("Bins out every Monday");
  await expect(app.button("Remove the repeat Every Monday")).toBeVisible();
  await app.button("Add").click();
  await app.tick("Bins out");
  await expect(app.row("Bins out")).toContainText("18 Jan");
  await app.button("Undo").click();
  await expect(app.row("Bins out")).toContainText("11 Jan");

  await app.setClock("2027-02-03T12:00");
  await app.row("Bins out").click();
  await app.button("Catch up").click();
  await expect(app.button("Due Mon 8 Feb")).toBeVisible();
});
