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

async function startSyncing(app, choose = async () => {}) {
  await app.pressControl("Unlock Pro");
  await openSync(app);
  await switchOf(app, "Calendar").click();
  await choose();
  await app.button("Start syncing").click();
}

async function deleteTask(app, title) {
  await app.row(title).click();
  await app.button("Delete task").click();
  await app.button("Delete").click();
}

test("the user's own events go only after a question that names them, and Undo closes one", async ({
  app,
}) => {
  const question = (title) => app.screen.getByRole("dialog", { name: title, exact: true });
  await app.launch();
  await app.addTask("Pay rent tomorrow 14:00");
  for (const title of ["Dentist", "Wedding"]) await addEvent(app, title, "10:00");
  await addInSystem(app, "System calendar", "Add with invitees", "Review");
  await startSyncing(app);
  await backToToday(app);
  await app.row("Review").click();
  await expect(app.text(/edits made here stay here/)).toBeVisible();
  await app.button("Back").click();

  await deleteTask(app, "Pay rent");
  await question("Delete this event too?").getByRole("button", { name: "Delete" }).click();
  await deleteTask(app, "Dentist");
  await expect(question("Delete your own event too?")).toBeVisible();
  await app.button("Undo").click();
  await expect(app.sheet).toHaveCount(0);

  await app.openTab("Lists");
  await app.row("Calendar").click();
  await app.button("More actions").click();
  await app.button("Delete list").click();
  await app.button(/^Delete tasks too/).click();
  await expect(question("Delete 2 of your own events too?")).toContainText(/Dentist.*Wedding/);
  await app.button("Keep").click();
  await withEntry(app, "Event Wedding", (entry) => expect(entry).toHaveCount(1));

  await app.openTab("Today");
  await openSync(app);
  await app.button("Start afresh").click();
  await app.button("Sync everything").click();
  await backToToday(app);
  await expect(app.row("Wedding")).toHaveCount(1);
});

test("a deselected calendar is left alone, and moving its events is offered", async ({ app }) => {
  const writeTo = (name) => app.sheet.getByRole("radio", { name }).click();
  await app.launch();
  await app.addTask("Doctor tomorrow 14:00");
  await startSyncing(app, () => writeTo("Work"));
  await withEntry(app, "Event Doctor", (entry) => expect(entry).toContainText("Work"));
  await app.button(/^Write tasks to/).click();
  await writeTo("Personal");
  await app.sheet.getByRole("checkbox", { name: "Work" }).click();
  await app.button("Save").click();
  await backToToday(app);

  await app.row("Doctor").click();
  await app.field("Notes").fill("Private");
  await expect(app.button(/^Calendar Move/)).toContainText("leaves alone");
  await app.button("Back").click();
  await openSync(app);
  await app.button("Sync now").click();
  await expect(app.screen.locator("[aria-busy=true]")).toHaveCount(0);
  await withEntry(app, "Event Doctor", (entry) =>
    expect(entry.getByLabel("Notes")).toHaveValue(""),
  );

  await app.button("Move to “Personal”").click();
  await app.button("Move").click();
  await withEntry(app, "Event Doctor", async (entry) => {
    await expect(entry).toContainText("Personal");
    await expect(entry.getByLabel("Notes")).toHaveValue("Private");
  });
});

test("Today says what has stopped, and a link to it keeps a half-filled sheet", async ({ app }) => {
  const openToday = () =>
    app.controls(async (panel) => {
      await panel.getByLabel("Deep link address").fill("shuttertick://today");
      await panel.getByRole("button", { name: "Open the deep link" }).click();
    });
  await app.launch();
  await app.addTask("Hand in keys");
  await startSyncing(app);
  await expect(app.sheet).toHaveCount(0);
  await app.button("Back").click();
  await app.button(/^Backup/).click();
  await openToday();

  await app.setPermission("location", "granted");
  await app.row("Hand in keys").click();
  await app.button(/^Place/).click();
  await app.field("Name of the place").fill("Office");
  await openToday();
  await app.field("Coordinates or a map link").fill("google.com/maps/place/52.52,13.405");
  await app.button("Save place").click();
  await expect(app.field("Add a task")).toBeVisible();

  for (const kind of ["location", "calendar"]) await app.setPermission(kind, "denied");
  await expect(app.text(/^Place reminders have stopped/)).toBeVisible();
  await app.button("Go to Sync").click();
  await expect(app.button("Open settings")).toBeVisible();
});
