import { expect, test } from "./support/test";

test.use({ readsPhotos: false });

test("check 4: a swipe opens the camera, and the shot shows on the task; Undo takes all of it back", async ({
  app,
}) => {
  await app.launch({ isTicking: false });
  await app.addTask("Lock up every day 6pm");
  await app.row("Lock up").click();
  await app.pressControl("+5 s");
  await app.screen.getByRole("switch", { name: "Ask for proof" }).click();
  await app.button("Back").click();
  await expect(app.screen.getByRole("img", { name: "asks for proof" })).toBeVisible();

  await app.swipe("Lock up", "right");
  await app.button("Close").click();
  await app.swipe("Lock up", "right");
  await expect(app.screen.locator("video")).toHaveJSProperty("readyState", 4);
  await app.button("Take photo").click();
  await expect(app.button("View proof photo").locator("img")).toBeVisible();
  await expect(app.text("Done · Today, 09:30")).toBeVisible();

  await app.button("Undo").click();
  await expect(app.button("View proof photo")).toHaveCount(0);
  await app.button("Back").click();
  await expect(app.screen.getByRole("heading", { level: 2 })).toHaveText(["Today"]);
});
