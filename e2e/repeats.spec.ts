import { expect, test } from "./support/test";

test("check 5: every 3 days after completion, due Monday and done Wednesday, is next due Saturday", async ({
  app,
}) => {
  await app.launch({ instant: "2027-01-04T09:30+01:00" });
  await app.addTask("Water the plants today 6pm");
  await app.row("Water the plants").click();
  await app.button("Repeat Never").click();
  await expect(app.sheet).toContainText("Today, 18:00 · Mon 11 Jan, 18:00");
  await app.sheet.getByRole("radio", { name: "After completion" }).click();
  await app.sheet.getByRole("radio", { name: "Daily" }).click();
  await app.field("Every … days").fill("366");
  await expect(app.sheet.getByRole("alert")).toContainText("from 1 to 365");
  await app.field("Every … days").fill("3");
  await app.sheet.getByRole("button", { name: "Done" }).click();
  await expect(app.button("Repeat Every 3 days after completion")).toBeVisible();

  await app.setClock("2027-01-06T12:00");
  await app.button("Done").click();
  await expect(app.toast).toContainText("Done: Water the plants · next: Sat 9 Jan");
  await expect(app.row("Water the plants")).toContainText("9 Jan");
  await app.row("Water the plants").click();
  await expect(app.button("Due Sat 9 Jan, 18:00")).toBeVisible();
});
