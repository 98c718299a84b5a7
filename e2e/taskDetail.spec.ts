import { samplePhoto } from "./support/appDriver";
import { expect, test } from "./support/test";

test.use({ readsPhotos: false });

test("task detail: a photo is added, zoomed and replaced, with Undo", async ({ app }) => {
  const photo = app.screen.locator("img").filter({ visible: true });
  await app.launch({ isTicking: false });
  await app.addTask("Fix shelf");
  await app.row("Fix shelf").click();
  await app.button("Add photo").click();
  await app.chooseFromGallery(samplePhoto("plant"));
  await app.button("View photo").click();
  await app.button("Zoom in").click();
  await expect.poll(async () => (await photo.boundingBox()).width).toBe(780);
  const first = await photo.getAttribute("src");
  await app.button("Close").click();

  await app.button("More actions").click();
  await app.button("Replace photo").click();
  await app.chooseFromGallery(samplePhoto("parcel"));
  await expect(app.toast).toContainText("Photo replaced");
  await expect(photo.last()).not.toHaveAttribute("src", first);
  await app.button("Undo").click();
  await expect(photo.last()).toHaveAttribute("src", first);
});
