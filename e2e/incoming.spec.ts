import { expect, test } from "./support/test";

test.use({ readsPhotos: false });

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
  await app.switchControl("Arrive in a cold start", false);
  await app.pressControl("Open the deep link");
  await expect(app.button("Take photo")).toBeVisible();
});
