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

test("repeats: a typed course gets an end, a dose is skipped, and a late tick offers Catch up", async ({
  app,
}) => {
  await app.launch({ isTicking: false });
  await app.setPermission("notifications", "denied");
  await app.addTask("Tablets every day at 8am and 8pm");
  await app.row("Tablets").click();
  await app.button("Repeat Twice a day").click();
  await app.sheet.getByRole("radio", { name: "On a date" }).click();
  await app.sheet.getByRole("radio", { name: "Saturday 16 January" }).click();
  await app.button("Set date").click();
  await expect(app.text("Twice a day until 16 Jan 2027: 19 times")).toBeVisible();
  await app.sheet.getByRole("button", { name: "Done" }).click();

  await app.button("Postpone").click();
  await expect(app.button(/^Tomorrow/)).toContainText("Also covers: Tomorrow, 08:00 · 20:00");
  await app.button(/^Skip this one/).click();
  await app.button("Due Tomorrow, 08:00").click();
  await app.button("No date").click();
  await expect(app.button("Repeat Never")).toBeVisible();
  await app.button("Undo").click();
  await expect(app.button(/^Repeat Twice a day until/)).toBeVisible();

  await app.setClock("2027-01-10T12:00");
  await app.button("Done").click();
  await app.toast.getByRole("button", { name: "Catch up" }).click();
  await expect(app.toast).toContainText("Caught up: Today, 20:00");
});

test("repeats: quick add forgets a dismissed date, says what it left, and Type instead reads a repeat", async ({
  app,
}) => {
  await app.launch({ isTicking: false });
  await app.setPermission("notifications", "denied");
  const field = app.field("Add a task");
  await field.fill("Call Ann tomorrow");
  await app.button("Remove the date Tomorrow").click();
  await field.fill("");
  await field.fill("Call bank tomorrow");
  await expect(app.button("Remove the date Tomorrow")).toBeVisible();
  await field.fill("Drops twice daily");
  await expect(app.text(/^This repeat isn’t set/)).toBeVisible();
  await field.fill("Packing\n1. Socks\n2. Hat\n3. [x] Charger");
  await expect(app.text(/left out: Packing, Charger$/)).toBeVisible();
  await app.button("Add 2 tasks").click();

  await app.button("Open camera").first().click();
  await app.button("Type instead").click();
  await app.field("Title").fill("Bins out every Tuesday");
  await expect(app.button("Repeat Every Tuesday")).toBeVisible();
  await app.button("Save task").click();
  await expect(app.button("Due Tue 12 Jan")).toBeVisible();
  await expect(app.field("Title")).toHaveValue("Bins out");
});

test("repeats: Postpone closes when its task is ticked from a notification", async ({ app }) => {
  await app.launch();
  await app.setPermission("notifications", "granted");
  await app.addTask("Tablets today 10am");
  await app.row("Tablets").click();
  await app.button("Postpone").click();
  await app.pressControl("Skip to the next notification");
  const banner = app.page.getByRole("region", { name: "Notification", exact: true });
  await expect(app.sheet).toBeVisible();
  await banner.getByRole("button", { name: "Done" }).click();
  await expect(app.sheet).toHaveCount(0);
});
