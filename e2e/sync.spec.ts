import { expect, test } from "./support/test";

const switchOf = (app, name) => app.screen.getByRole("switch", { name: new RegExp(`^${name}`) });

async function openSync(app) {
  await app.button("Settings").click();
  await app.button(/^Sync/).click();
}

async function backToToday(app) {
  await expect(app.sheet).toHaveCount(0);
  await app.button("Back").click();
  await app.button("Back").click();
}

const addInSystem = (app, section, button, title, time = "") =>
  app.controls(async (panel) => {
    const part = panel.getByRole("region", { name: section });
    await part.getByLabel("New title").fill(title);
    await part.getByLabel("New time").fill(time);
    await part.getByRole("button", { name: button, exact: true }).click();
  });

const addEvent = (app, title, time?) =>
  addInSystem(app, "System calendar", "Add event", title, time);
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
  await openSync(app);
  await switchOf(app, "Calendar").click();
  await app.button("Unlock for €9.99").click();
  await expect(
    app.text(/1 task will be created in Shuttertick\.\s1 event will be created/),
  ).toBeVisible();
  await app.button("Start syncing").click();
  await expect(switchOf(app, "Calendar")).toBeChecked();
  await backToToday(app);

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

test("a dictated reminder appears at once, and a tick goes either way", async ({ app }) => {
  await app.launch();
  await app.pressControl("Unlock Pro");
  await openSync(app);
  await switchOf(app, "Reminders").click();
  await app.button("Start syncing").click();
  await backToToday(app);

  await addInSystem(app, "System reminders", "Dictate a reminder", "Call the vet");
  await app.tick("Call the vet");
  await pressOn(app, "Reminder Call the vet", "Untick");
  await expect(app.row("Call the vet")).toBeVisible();
  await app.addTask("Buy stamps");
  await pressOn(app, "Reminder Buy stamps", "Tick");
  await expect(app.row("Buy stamps")).toHaveCount(0);
});

test("a denied permission and a failed read say what to do, and Android has no Reminders switch", async ({
  app,
}) => {
  await app.launch();
  await app.pressControl("Unlock Pro");
  await app.setPermission("calendar", "denied");
  await app.setPermission("reminders", "unavailable");
  await openSync(app);
  await switchOf(app, "Calendar").click();
  await expect(app.button("Open settings")).toBeVisible();
  await expect(switchOf(app, "Reminders")).toHaveCount(0);

  await app.setPermission("calendar", "granted");
  await switchOf(app, "Calendar").click();
  await app.button("Start syncing").click();
  await app.controls((panel) => panel.getByLabel("Reads fail").check());
  await expect(app.button("Try again")).toBeVisible();
  await app.controls((panel) => panel.getByLabel("Reads fail").uncheck());
  await expect(app.button("Try again")).toHaveCount(0);
});
