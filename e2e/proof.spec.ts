import { samplePhoto } from "./support/appDriver";
import { expect, test } from "./support/test";

async function askForProof(app) {
  await app.launch({ isTicking: false });
  await app.addTask("Lock up every day 6pm");
  await app.row("Lock up").click();
  await app.pressControl("+5 s");
  await app.screen.getByRole("switch", { name: "Ask for proof" }).click();
  await app.button("Back").click();
  await expect(app.screen.getByRole("img", { name: "asks for proof" })).toBeVisible();
}

test("check 4: a swipe opens the camera, and the shot shows on the task; Undo takes all of it back", async ({
  app,
}) => {
  await askForProof(app);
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

test("proof: Done on a notification opens the camera; denied, the photo can be skipped and added later", async ({
  app,
}) => {
  await askForProof(app);
  await app.setPermission("camera", "denied");
  await app.row("Lock up").click();
  await app.pressControl("Skip to the next notification");
  await app.page
    .getByRole("region", { name: "Notification", exact: true })
    .getByRole("button", { name: "Done" })
    .click();
  await expect(app.text("Camera access is off")).toBeVisible();
  await app.button("Done without photo").click();
  await expect(app.text("Completed from a notification")).toBeVisible();

  await app.button("Add proof photo").click();
  await app.chooseFromGallery(samplePhoto("parcel"));
  await expect(app.button("View proof photo").locator("img")).toBeVisible();
});
