import fc from "fast-check";

import { cameraRollPhoto, storedImages } from "./support/photos";
import {
  atRest,
  doubleTap,
  doubleTapAt,
  loseMediaFiles,
  watchDatabase,
} from "./support/roughHands";
import { expect, test } from "./support/test";

const TITLES = ["Chore one", "Chore two", "Chore three"];
const NO_SPACE = /^This phone is out of space/;

test.use({ reducedMotion: "no-preference" });

test.beforeEach(async ({ app, page }) => {
  await watchDatabase(page);
  await app.launch();
  await app.field("Add a task").fill(TITLES.join("\n"));
  await app.field("Add a task").press("Enter");
  await expect(app.row("Chore three")).toBeVisible();
});

test("stress: a double tap counts once, whatever comes under the finger", async ({ app }) => {
  const tickBox = app.screen.getByRole("checkbox", { name: "Complete Chore one" });
  await app.switchControl("Stop the clock");
  await doubleTap(tickBox, () => expect(tickBox).toBeHidden());
  await app.button("Undo").click();
  await expect(app.screen.getByRole("checkbox")).toHaveCount(3);

  await app.button("Search").click();
  await app.field("Search all tasks").fill("Chore");
  await app.row("Chore two").click();
  await doubleTap(app.button("Delete task"), () => expect(app.sheet).toBeVisible());
  await app.dismissSheet();
  await doubleTap(app.button("Back"), () => expect(app.button("Done")).toBeHidden());
  await app.field("Search all tasks").fill("three");
  await expect(app.row("Chore two")).toBeHidden();
});

test("stress: a 50-megapixel draft outlasts a restart, and its task outlasts the file", async ({
  app,
  page,
}) => {
  await app.openCamera();
  await app.chooseFromGallery(await cameraRollPhoto(page, 8192));
  await app.field("Title").fill("Rent for Anna");
  await expect(app.text(/from “.*3 March”/)).toBeVisible();

  await app.reload();
  await expect(app.text("“Rent for Anna” has not been saved yet.")).toBeVisible();
  await app.button("Continue").click();
  await expect(app.field("Title")).toHaveValue("Rent for Anna");
  await app.button("Save task").click();
  await expect(app.button("Done")).toBeVisible();
  await expect(app.button("View photo").locator("img").first()).toHaveAttribute("src", /^blob:/);
  expect((await storedImages(page))[0]).toMatchObject({ width: 1536, height: 2048 });

  await loseMediaFiles(page);
  await app.reload();
  await app.button("Search").click();
  await app.field("Search all tasks").fill("Anna");
  await app.row("Rent for Anna").click();
  await app.button("View photo").click();
  await expect(app.text("This photo’s file is missing")).toBeVisible();
});

test("stress: on a full disk the app opens, says what fails, and keeps what was typed", async ({
  app,
}) => {
  await app.switchControl("Disk is full");
  await app.reload();
  await app.tick("Chore one");
  await expect(app.screen.getByRole("alert")).toHaveText(NO_SPACE);

  await app.row("Chore one").click();
  await app.field("Notes").fill("The key is under the mat");
  const byTheField = app.field("Notes").locator("../..").getByText(NO_SPACE);
  await expect(byTheField).toBeVisible();
  await app.button("Back").click();
  await expect(app.sheet).toContainText("Leave without saving?");
  await app.button("Keep editing").click();

  await app.switchControl("Disk is full", false);
  await expect(byTheField).toBeHidden();
  await app.reload();
  await app.row("Chore one").click();
  await expect(app.field("Notes")).toHaveValue("The key is under the mat");
});

test.describe(() => {
  test.use({ expectedErrors: /disk I\/O error|Failed query/, readsPhotos: false });

  test("stress: after a crash under a sheet, Try again shows Today with the draft", async ({
    app,
    page,
  }) => {
    await app.openCamera();
    await app.button("Type instead").click();
    await app.field("Title").fill("Half a thought");
    await app.button(/^List/).click();
    await expect(app.sheet).toContainText("Inbox");
    await app.dismissSheet();
    await expect(app.sheet).toBeHidden();

    // SQLite runs in a worker.
    const mend = await page.evaluateHandle(() => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = () => {
        throw new Error("disk I/O error");
      };
      return () => Object.assign(Worker.prototype, { postMessage }) && null;
    });
    await app.button(/^List/).click();
    await expect(app.text("Shuttertick hit a problem")).toBeVisible();
    await mend.evaluate((run) => run());
    await app.button("Try again").click();
    await app.button("Continue").click();
    await expect(app.field("Title")).toHaveValue("Half a thought");

    await app.button("Close").click();
    await app.button("Discard").click();
    await expect(app.row("Chore one")).toBeVisible();
    await expect(app.button("Continue")).toBeHidden();
  });
});

test("stress: random taps, restarts and a clock that goes back lose no task", async ({
  app,
  page,
}) => {
  const leaveSettings = page.getByRole("button", { name: "Hide controls" });
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed: 3, numRuns: 40 });
  // Time passes by steps and each tap waits for the last, so a seed takes one path on any machine.
  await app.switchControl("Stop the clock");
  await app.setClock("2027-01-07T10:00");
  // A recording would last as long as the machine takes.
  await app.setPermission("microphone", "denied");
  for (const [step, roll] of rolls.entries()) {
    const controls = await atRest(page);
    const { name, x, y } = controls[roll % controls.length];
    if (!/Delete|Language/.test(name))
      await (step % 3 ? page.mouse.click(x, y) : doubleTapAt(page, { x, y }, () => atRest(page)));
    // The control panel stands in for the system's settings.
    if (await leaveSettings.isVisible()) await leaveSettings.click();
    if (step % 5 !== 4) continue;
    await atRest(page);
    await app.pressControl("+5 s");
    if (step === 24) await app.setClock("2026-11-01T09:00");
    if (step % 20 === 19) await app.reload();
  }
  await app.button("Search").click();
  await app.field("Search all tasks").fill("Chore");
  for (const title of TITLES) await expect(app.row(title).first()).toBeVisible();
});
