import { expect, test } from "./support/test";

const headings = (app) => app.screen.getByRole("heading", { level: 2 });

test("check 1: a fresh install shows an empty Today and an Inbox, and asks for no sign-in", async ({
  app,
}) => {
  await app.launch();
  await expect(app.text("Nothing due — snap a note")).toBeVisible();
  await expect(app.text("Thursday 7 January")).toBeVisible();
  await expect(app.screen).not.toContainText(/sign in|log in|account/i);
  await app.button("Open camera").first().click();
  await app.button("Type instead").click();
  await expect(app.button("List Inbox")).toBeVisible();
});

test("check 3: a swipe right completes a task into the Archive, and Undo restores it for 5 s", async ({
  app,
}) => {
  await app.launch({ isTicking: false });
  await app.addTask("Return the parcel today");
  await app.swipe("Return the parcel", "right");
  await expect(app.text("Nothing due — snap a note")).toBeVisible();
  await app.openTab("Review");
  await app.openTab("Archive");
  await expect(app.row("Return the parcel")).toContainText("Today, 09:30");

  await app.button("Undo").click();
  await expect(app.row("Return the parcel")).toHaveCount(0);
  await app.openTab("Today");
  await app.swipe("Return the parcel", "right");
  await expect(app.toast).toContainText("Done: Return the parcel");
  await app.pressControl("+5 s");
  await expect(app.button("Undo")).toHaveCount(0);
});

test("today: a swipe left postpones, and each option shows its date", async ({ app }) => {
  await app.launch({ isTicking: false });
  await app.addTask("Call the insurer today 4pm");
  await app.swipe("Call the insurer", "left");
  await expect(app.sheet.getByRole("button")).toHaveText([
    "Later today19:00",
    "TomorrowFri 8 Jan, 16:00",
    "Next weekMon 11 Jan, 16:00",
    "Pick a date",
  ]);
  await app.button(/^Tomorrow/).click();
  await expect(headings(app)).toHaveText(["Tomorrow"]);
  await app.button("Undo").click();
  await expect(headings(app)).toHaveText(["Today"]);

  await app.swipe("Call the insurer", "left");
  await app.button("Pick a date").click();
  await app.sheet.getByRole("radio", { name: "Thursday 21 January" }).click();
  await app.button("Set date").click();
  await expect(app.row("Call the insurer")).toContainText("21 Jan, 16:00");
});

test("today: it rolls over at midnight, and overdue tasks move to today in one tap", async ({
  app,
}) => {
  await app.launch({ instant: "2027-01-07T23:57+01:00", isTicking: false });
  await app.addTask("Bins out today");
  await app.addTask("Feed the cat today");
  await app.pressControl("+5 min");
  await expect(app.text("Friday 8 January · 2 to do")).toBeVisible();
  await expect(headings(app)).toHaveText(["Overdue"]);
  await app.button("Move to today").click();
  await expect(app.toast).toContainText("Moved 2 tasks to today");
  await expect(headings(app)).toHaveText(["Today"]);
});

test("quick add: the date shows as a chip, and one tap keeps its words in the title", async ({
  app,
}) => {
  await app.launch();
  await app.field("Add a task").fill("Dentist Fri 3pm");
  await app.button("Remove the date Tomorrow, 15:00").click();
  await app.button("Add").click();
  await expect(app.row("Dentist Fri 3pm")).toBeVisible();
  await app.addTask("Dentist Fri 3pm");
  await expect(app.row("Dentist")).toContainText("15:00");
});

test("quick add: a title that is too long is refused at the field, and stays there", async ({
  app,
}) => {
  await app.launch();
  await app.field("Add a task").fill("x".repeat(201));
  await app.button("Add").click();
  await expect(app.screen.getByRole("alert")).toContainText(
    "A title can have up to 200 characters",
  );
  await expect(app.field("Add a task")).toHaveValue("x".repeat(201));
});

test("a second tab says that the app is open elsewhere", async ({ app, context }) => {
  await app.launch();
  const second = await context.newPage();
  await second.goto("/");
  await expect(second.getByText("Shuttertick is open in another tab")).toBeVisible();
});
