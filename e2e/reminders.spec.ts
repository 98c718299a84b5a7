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
  await app.controls((panel) => expect(pending(panel).nth(2)).toContainText("16:10"));

  // A banner and a toast then stay, however slow the machine is.
  await app.switchControl("Stop the clock");
  for (const time of ["15:45", "16:00", "16:10"]) {
    await skipTo(app, time);
    await expect(banner(app)).toContainText(`${time}Call the insurer`);
  }
  await banner(app).getByRole("button", { name: "Done" }).click();
  await expect(app.toast).toContainText("Done: Call the insurer");
  await app.switchControl("Stop the clock", false);
  await app.controls((panel) =>
    expect(panel).toContainText("0 of 64 pending, 0 delivered, badge 0"),
  );
});
