import { readFile } from "node:fs/promises";

import { BIN_CALENDAR } from "../test/import/importFiles";
import { expect, test } from "./support/test";

const fileOf = (name, content) => ({ name, mimeType: "text/csv", buffer: Buffer.from(content) });

test("files are previewed, added once, undone and exported", async ({ app }) => {
  const share = (file) =>
    app.controls((panel) => panel.getByLabel("Share files").setInputFiles(file));
  const bins = fileOf("bins-2027.ics", BIN_CALENDAR);
  await app.launch();
  await share(bins);
  await expect(app.text("105 dates with 4 titles. 2 past dates are left out.")).toBeVisible();
  await expect(app.row("Into")).toContainText("New list “Bins”");
  await expect(app.row("Reminders")).toContainText("1 day before");
  await app.screen.getByRole("checkbox", { name: /^Christmas trees/ }).click();
  await app.button("Add 3 tasks").click();
  await expect(app.row("Recycling")).toBeVisible();

  await share(bins);
  await app.button("Add 1 task").click();
  await expect(app.row("Christmas trees")).toBeVisible();
  await app.button("Undo").click();
  await expect(app.row("Christmas trees")).toHaveCount(0);

  await app.reload();
  await app.button("Settings").click();
  await app.chooseFile(/^Import tasks/, fileOf("Old.csv", Buffer.from("Title\nMüll", "latin1")));
  await expect(app.text(/Save it again: as “CSV UTF-8”/)).toBeVisible();
  await app.chooseFile("Choose another file", fileOf("Sums.csv", "Task;Due\n=1+1;03/04/2027"));
  await app.row("Dates like 03/04/2027").click();
  await expect(app.text(/Thu,? 4 Mar/)).toBeVisible();
  await app.button("Add 1 task").click();
  await app.button("Back").click();

  const download = app.page.waitForEvent("download");
  await app.row("Export all tasks").click();
  const csv = await readFile(await (await download).path(), "utf8");
  expect(csv).toContain(`"'=1+1","2027-03-04","","Inbox"`);
  expect(csv).toContain(`"Recycling","2027-01-12","","Bins"`);
});
