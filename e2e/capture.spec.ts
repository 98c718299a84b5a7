import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { launchOptions } from "../scripts/browser/chromium";
import { samplePhoto } from "./support/appDriver";
import { cameraRollPhoto, printedPage, storedImages, transparentImage } from "./support/photos";
import { ENGINE, expect, test } from "./support/test";

test.use({
  launchOptions: async ({ browserName }, use) => {
    const folder = mkdtempSync(join(tmpdir(), `${browserName}-camera-`));
    // A JPEG is a film of one frame, but Chromium goes by the file's ending.
    const film = join(folder, "note.mjpeg");
    cpSync(samplePhoto("rent-note"), film);
    await use(launchOptions(`--use-file-for-fake-video-capture=${film}`));
    rmSync(folder, { recursive: true });
  },
});

async function expectSavedWithPhoto(app, title) {
  await expect(app.button("Done")).toBeVisible();
  await expect(app.button("View photo").locator("img").first()).toHaveAttribute("src", /^blob:/);
  await expect(app.field("Title")).toHaveValue(title);
}

test("check 2: in airplane mode, a photographed note becomes one dated task that outlasts a restart", async ({
  app,
}) => {
  await app.launch();
  await app.switchControl("Airplane mode");
  await app.openCamera();
  await app.button("Take photo").click();
  await expect(app.field("Title")).toHaveValue("Pay rent");
  await expect(app.text(/from “.*3 March”/)).toBeVisible();
  await app.button("Save task").dblclick();
  await expectSavedWithPhoto(app, "Pay rent");

  await app.setClock("2027-03-03T08:00");
  await app.reload();
  await expect(app.row("Pay rent")).toHaveCount(1);
  await expect(app.screen.getByRole("heading", { level: 2 })).toHaveText(["Today"]);
  await app.row("Pay rent").click();
  await expectSavedWithPhoto(app, "Pay rent");
});

test("capture: with the camera denied, a gallery photo is stored upright, shrunk and without its place", async ({
  app,
}) => {
  await app.launch();
  await app.setPermission("camera", "denied");
  await app.openCamera();
  await expect(app.text("Camera access is off")).toBeVisible();
  await expect(app.button(/open settings/i)).toBeVisible();
  await expect(app.button("Take photo")).toBeDisabled();

  await app.chooseFromGallery(await cameraRollPhoto(app.page));
  await expect(app.field("Title")).toHaveValue("Pay rent");
  expect(await storedImages(app.page)).toEqual([
    { width: 1536, height: 2048, hasExif: false },
    { width: 240, height: 320, hasExif: false },
  ]);
});

test("capture: low storage, a file that is no image and a photo without text each show a way on", async ({
  app,
}) => {
  await app.launch();
  await app.switchControl("Storage is low");
  await app.openCamera();
  await expect(app.text("Storage is almost full")).toBeVisible();
  await expect(app.button("Take photo")).toBeDisabled();
  await expect(app.button("Choose from gallery")).toBeDisabled();
  await app.switchControl("Storage is low", false);

  const buffer = Buffer.from("Pay rent");
  await app.chooseFromGallery({ name: "note.txt", mimeType: "text/plain", buffer });
  await expect(app.text(/^That file is not an image/)).toBeVisible();
  await app.chooseFromGallery({ name: "note.jpg", mimeType: "image/jpeg", buffer });
  await app.button("Choose another").click();

  await app.chooseFromGallery(samplePhoto("plant"));
  await expect(app.text(/^No text found/)).toBeVisible();
  await expect(app.field("Title")).toHaveValue("");
  await app.field("Title").fill("Repot this");
  await app.button("Save task").click();
  await expectSavedWithPhoto(app, "Repot this");
});

test("capture: after a failed reading the next photos are read, also turned and on a transparent ground", async ({
  app,
  context,
}) => {
  await context.route(ENGINE, (route) => route.abort());
  await app.launch();
  await app.openCamera();
  await app.button("Take photo").click();
  await expect(app.text(/^The photo could not be read/)).toBeVisible();
  await context.unroute(ENGINE);

  for (const [title, degrees] of [
    ["Water the roses", 90],
    ["Book the garage", 180],
    ["Order more paper", 270],
  ]) {
    await app.button("Retake photo").click();
    await app.chooseFromGallery(await transparentImage(app.page, title, degrees));
    await expect(app.field("Title")).toHaveValue(title);
  }
});

test("a long screenshot keeps its width, and is read down to its last line", async ({ app }) => {
  await app.launch();
  const lines = ["Renew the parking permit", "Keep it in the car", "Apply by 3 March"];
  const screenshot = await printedPage(app.page, lines.join("\n".repeat(46)));
  await app.openCamera();
  await app.chooseFromGallery(screenshot);
  await expect(app.field("Title")).toHaveValue(lines[0]);
  await expect(app.screen.getByRole("radio", { name: /3 Mar/ })).toBeChecked();
  expect((await storedImages(app.page))[0]).toMatchObject({ width: 900, height: 7580 });
});
