import { expect, test } from "./support/test";

test("settings: permissions, storage, About, and an appearance and language that last", async ({
  app,
}) => {
  await app.launch();
  await app.button("Settings").click();
  await app.setPermission("microphone", "denied");
  await expect(app.button("Microphone Not allowed")).toBeVisible();
  await app.button("Calendars Not asked yet").click();
  await expect(app.button("Calendars Allowed")).toBeVisible();
  for (const answer of ["Not now", "Agree"]) {
    await app.button("Location, always Not asked yet").click();
    await expect(app.sheet).toContainText("even when the app is closed or not in use");
    await app.button(answer).click();
  }
  await expect(app.button("Location, always Allowed")).toBeVisible();

  await app.button(/^Storage used/).click();
  await expect(app.sheet).toContainText(/Photos and voice memos0\sMBTasks and lists0\.\d\sMB/);
  await app.button("Recently deleted").click();
  await app.pressControl("Add sample tasks");
  await app.button("Back").click();
  await app.button(/^Storage used/).click();
  await expect(app.sheet).toContainText(/Photos and voice memos(0\.\d|[1-9])/);
  await app.button("Close").click();

  await app.button("About and privacy").click();
  await expect(app.screen.getByRole("heading", { level: 2 })).toHaveText([
    "Shuttertick",
    "What stays on this phone",
    "What leaves it, if you choose",
  ]);
  await app.page.evaluate(() => {
    window.open = (url) => sessionStorage.setItem("opened", url);
  });
  await app.screen.getByRole("link", { name: "Privacy policy" }).click();
  expect(await app.page.evaluate(() => sessionStorage.opened)).toMatch(/^https:.*\/privacy$/);
  await app.button("Back").click();

  await app.button("Appearance Automatic").click();
  await app.sheet.getByRole("radio", { name: "Dark" }).click();
  await app.button("Language Automatic").click();
  await app.sheet.getByRole("radio", { name: "Deutsch" }).click();
  await expect(app.button("Darstellung Dunkel")).toBeVisible();
  await app.reload();
  await expect(app.screen.getByRole("heading", { name: "Heute", level: 1 })).toHaveCSS(
    "color",
    "rgb(250, 250, 249)",
  );
});
