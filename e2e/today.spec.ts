import { expect, test } from "./support/test";

test.use({ readsPhotos: false });

test("check 1: a fresh install shows an empty Today and an Inbox, and asks for no sign-in", async ({
  app,
}) => {
  await app.launch();
  await expect(app.text("Nothing due — snap a note")).toBeVisible();
  await expect(app.text("Thursday 7 January")).toBeVisible();
  await expect(app.screen).not.toContainText(/sign in|log in|account/i);
  await app.openCamera();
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

test("a second tab says that the app is open elsewhere", async ({ app, context }) => {
  await app.launch();
  const second = await context.newPage();
  await second.goto("/");
  await expect(second.getByText("Shuttertick is open in another tab")).toBeVisible();
});
