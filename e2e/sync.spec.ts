import { expect, test } from "./support/test";

const addEvent = (app, title, time) =>
  app.controls(async (panel) => {
    const calendar = panel.getByRole("region", { name: "System calendar" });
    await calendar.getByLabel("New title").fill(title);
    await calendar.getByLabel("New time").fill(time);
    await calendar.getByRole("button", { name: "Add event", exact: true }).click();
  });
const withEntry = (app, name, use) =>
  app.controls((panel) => use(panel.getByRole("group", { name, exact: true })));
const pressOn = (app, name, button) =>
  withEntry(app, name, (entry) => entry.getByRole("button", { name: button, exact: true }).click());

test("check 11: with Pro and calendar sync, an event becomes a task, and a task an event", async ({
  app,
}) => {
  await app.launch();
  await app.addTask("Pay rent tomorrow 14:00");
  await addEvent(app, "Choir", "19:00");
  await app.button("Settings").click();
  await app.button(/^Sync/).click();
  const calendarSwitch = app.screen.getByRole("switch", { name: /^Calendar/ });
  await calendarSwitch.click();
  await app.button("Unlock for €9.99").click();
  await expect(
    app.text(/1 task will be created in Shuttertick\.\s1 event will be created/),
  ).toBeVisible();
  await app.button("Start syncing").click();
  await expect(calendarSwitch).toBeChecked();
  await expect(app.sheet).toHaveCount(0);
  await app.button("Back").click();
  await app.button("Back").click();

  await addEvent(app, "Dentist", "10:00");
  await expect(app.row("Dentist")).toContainText("10:00");
  await app.openTab("Calendar");
  await app.screen.getByLabel(/\b8 January/).click();
  await expect(app.row("Dentist")).toHaveText(["Dentist10:00 · Event"]);
  await expect(app.row("Pay rent")).toHaveCount(1);
  await app.row("Dentist").click();
  await expect(app.button(/^Due/)).toContainText(/Tomorrow.*10:00/);
  await expect(app.text("From your calendar")).toBeVisible();
  await app.button("Back").click();

  await withEntry(app, "Event Pay rent", async (entry) => {
    const time = entry.getByLabel("At", { exact: true });
    await expect(time).toHaveValue("14:00");
    await time.fill("16:30");
    await time.press("Enter");
  });
  await expect(app.row("Pay rent")).toContainText("16:30");

  await pressOn(app, "Event Pay rent", "Delete");
  await expect(app.sheet).toContainText("Delete this task too?");
  await app.reload();
  await app.button("Keep").click();
  await pressOn(app, "Event Dentist", "Delete");
  await expect(app.sheet.filter({ hasText: "Dentist" })).toBeVisible();
  await app.button("Delete").click();
  await expect(app.row("Dentist")).toHaveCount(0);
  await expect(app.row("Pay rent")).toBeVisible();
  await withEntry(app, "Event Pay rent", (entry) => expect(entry).toHaveCount(0));
});
