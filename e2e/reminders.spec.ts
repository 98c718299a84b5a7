import { expect, test } from "./support/test";

const banner = (app) => app.page.getByRole("region", { name: "Notification", exact: true });
const choice = (app, role, name) => app.sheet.getByRole(role, { name, exact: true });
const pending = (panel) =>
  panel.getByRole("list", { name: "Pending notifications" }).getByRole("listitem");

/** Waits until the next notification is the one at `wallTime`, and lets it fire. */
const skipTo = (app, wallTime) =>
  app.controls(async (panel) => {
    await expect(pending(panel).first()).toContainText(wallTime);
    await panel.getByRole("button", { name: "Skip to the next notification" }).click();
  });

test("check 6: notifications come at -15, 0 and +10 until the tick, and none after", async ({
  app,
}) => {
  await app.launch();
  await app.addTask("Call the insurer today 4pm");
  await app.row("Call the insurer").click();
  await app.button("Reminders At due time").click();
  await choice(app, "checkbox", "15 min before").click();
  await choice(app, "radio", "Every 10 min").click();
  await expect(app.sheet).toContainText("Next reminder: Today, 15:45");
  await app.button("Close").click();
  await expect(app.button("Reminders 15 min before · until done")).toBeVisible();
  await app.button("Back").click();

  for (const time of ["15:45", "16:00", "16:10"]) {
    await skipTo(app, time);
    await expect(banner(app)).toContainText(`${time}Call the insurer`);
  }
  await banner(app).getByRole("button", { name: "Done" }).click();
  await expect(app.toast).toContainText("Done: Call the insurer");
  await app.controls((panel) =>
    expect(panel).toContainText("0 of 64 pending, 0 delivered, badge 0"),
  );
});

test("reminders: a draft saves with notifications denied; once allowed it fires, snoozes and opens", async ({
  app,
}) => {
  await app.launch();
  await app.setPermission("notifications", "denied");
  await app.button("Open camera").first().click();
  await app.button("Type instead").click();
  await app.field("Title").fill("Pay the bill");
  await app.button("Reminders Needs a date").click();
  await choice(app, "radio", "Thursday 21 January").click();
  await app.button("Set date").click();
  await app.button("Reminders On the day, 09:00").click();
  await choice(app, "checkbox", "1 day before").click();
  await app.sheet.getByRole("button", { name: "Close" }).click();
  await app.button("Save task").click();
  await app.button("Back").click();
  await expect(app.text(/^Notifications are off/)).toBeVisible();

  await app.setPermission("notifications", "granted");
  await expect(app.text(/^Notifications are off/)).toHaveCount(0);
  await skipTo(app, "2027-01-20 09:00");
  await banner(app).getByRole("button", { name: "Snooze" }).click();
  await expect(app.toast).toContainText("Snoozed until 09:10");
  await skipTo(app, "2027-01-20 09:10");
  await banner(app).getByRole("button", { name: "Due: Tomorrow" }).click();
  await expect(app.field("Title")).toHaveValue("Pay the bill");
});

test("reminders: after two missed days, today's notification and Done end today's nags", async ({
  app,
}) => {
  await app.launch();
  await app.addTask("Buy stamps today");
  await app.row("Buy stamps").click();
  await expect(app.button(/^Reminders/)).toContainText("no reminder will come");
  await app.button("Back").click();

  await app.addTask("Pills every day 10am");
  await app.row("Pills").click();
  await app.button("Reminders At due time").click();
  await choice(app, "radio", "Every 10 min").click();
  await app.button("Close").click();
  await app.button("Back").click();
  await app.setClock("2027-01-09T09:55");
  await skipTo(app, "2027-01-09 10:00");
  await banner(app).getByRole("button", { name: "Due: Today" }).click();
  await app.button("Done").click();
  await app.controls((panel) => expect(pending(panel).first()).toContainText("2027-01-10 10:00"));
});

test("reminders: a custom warning takes Pro, and after a refund it can only be removed", async ({
  app,
}) => {
  await app.launch();
  await app.pressControl("Unlock Pro");
  await app.addTask("Dentist tomorrow 3pm");
  await app.row("Dentist").click();
  await app.button(/^Reminders/).click();
  await app.button("Custom warning").click();
  await app.field("Amount").fill("0");
  await expect(app.sheet.getByRole("alert")).toContainText("from 1 minute to 365 days");
  await app.field("Amount").fill("3");
  await app.button("Set").click();
  await expect(app.sheet).toContainText("Next reminder: Tomorrow, 12:00");

  await app.pressControl("Refund Pro");
  await choice(app, "checkbox", "3 hours before").click();
  await expect(app.sheet).toContainText("Next reminder: Tomorrow, 15:00");
  await app.button("Custom warning").click();
  await expect(app.sheet.getByRole("button", { name: /Restore/ })).toBeVisible();
});
