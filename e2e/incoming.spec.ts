import { samplePhoto } from "./support/appDriver";
import { expect, test } from "./support/test";

const shareFiles = (app, files) =>
  app.controls((panel) => panel.getByLabel("Share files").setInputFiles(files));

const openLink = (app, link) =>
  app.controls(async (panel) => {
    await panel.getByLabel("Deep link address").fill(link);
    await panel.getByRole("button", { name: "Open the deep link" }).click();
  });

test("the share menu brings a link through a cold start once, and keeps it in the notes", async ({
  app,
  page,
}) => {
  await app.launch();
  await page.getByRole("button", { name: "Show controls" }).click();
  await page.getByLabel("Arrive in a cold start").check();
  await page.getByRole("button", { name: "Share a web page" }).click();
  await expect(app.field("Title")).toHaveValue("Renew your parking permit");
  await app.button("Save task").click();
  await expect(app.button("Done")).toBeVisible();
  await expect(app.field("Notes")).toHaveValue(/https:\/\/example\.org\/permits\/renew/);

  await app.reload();
  await expect(app.row("Renew your parking permit")).toHaveCount(1);
  await expect(app.button("Save task")).toHaveCount(0);
});

test("the share menu takes text, takes images in turn, and explains what it can't take", async ({
  app,
}) => {
  await app.launch();
  await shareFiles(app, { name: "song.mp3", mimeType: "audio/mpeg", buffer: Buffer.from("ID3") });
  await expect(app.text(/Share text, a link, a photo, a PDF, /)).toBeVisible();
  await app.pressControl("+5 s");

  await app.pressControl("Share the text");
  await expect(app.field("Title")).toHaveValue("Parents’ evening");
  await app.button("Close").click();

  await shareFiles(app, [samplePhoto("rent-note"), samplePhoto("water-bill")]);
  await expect(app.text("Task 1 of 2")).toBeVisible();
  await expect(app.field("Title")).toHaveValue("Pay rent", { timeout: 60_000 });
  await app.button("Save task").click();
  await expect(app.text("Task 2 of 2")).toBeVisible();
  await app.field("Title").fill("Water bill");
  await app.button("Save task").click();
  await expect(app.button("Done")).toBeVisible();
  await openLink(app, "shuttertick://today");
  for (const title of ["Pay rent", "Water bill"]) await expect(app.row(title)).toHaveCount(1);
});

test("shared images that still wait when the app is ended are offered again, in their order", async ({
  app,
}) => {
  await app.launch();
  await shareFiles(app, ["plant", "rent-note", "parcel"].map(samplePhoto));
  await expect(app.text("Task 1 of 3")).toBeVisible();
  await app.reload();

  for (const title of ["", "Pay rent", ""]) {
    await app.button("Continue").click();
    await expect(app.button("Retake photo")).toBeVisible();
    if (title) await expect(app.field("Title")).toHaveValue(title, { timeout: 60_000 });
    await app.button("Close").click();
    await app.button("Discard").click();
    await expect(app.button("Save task")).toHaveCount(0);
  }
  await expect(app.button("Continue")).toHaveCount(0);
});

test("a deep link opens its screen, saves and discards nothing, and says when its task is gone", async ({
  app,
}) => {
  await app.launch();
  await openLink(app, "shuttertick://new?text=Buy%20stamps%20tomorrow");
  await expect(app.field("Title")).toHaveValue("Buy stamps");
  await app.field("Title").fill("Buy ten stamps");
  await openLink(app, "shuttertick://capture");
  await expect(app.button("Take photo")).toBeVisible();
  await openLink(app, "shuttertick://today");
  await app.button("Close").click();
  await expect(app.field("Title")).toHaveValue("Buy ten stamps");
  await app.button("Close").click();
  await app.button("Discard").click();
  await expect(app.text("Nothing due — snap a note")).toBeVisible();

  await openLink(app, `shuttertick://task/${crypto.randomUUID()}`);
  await expect(app.text("This task no longer exists")).toBeVisible();
  await openLink(app, "shuttertick://erase");
  await expect(app.text("This link doesn’t lead anywhere in Shuttertick.")).toBeVisible();
});
