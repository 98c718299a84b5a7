import { readFileSync } from "node:fs";

import { PHONE } from "../scripts/browser/chromium";
import { rowsIn, unzip } from "../test/backup/zips";
import { driveApp } from "./support/appDriver";
import { expect, test } from "./support/test";

const outcome = (app) => app.screen.getByRole("alert");
const canvas = (app) => app.screen.getByRole("img", { name: /^Photo with/ });
// A restore forgets which unused files the sweep had noticed, if it had run by then.
const rowsToRestore = (files) =>
  rowsIn(files).filter(({ key, table }) => key !== "lastBackupAt" && table !== "pending_erasures");

async function openBackup(app) {
  await app.button("Settings").click();
  await app.button(/^Backup/).click();
}

async function backToToday(app) {
  await app.button("Back").click();
  await expect(app.button(/^Backup/)).toBeVisible();
  await app.button("Back").click();
}

async function download(app) {
  const file = await app.download("Export a backup");
  expect(file.suggestedFilename()).toMatch(/^shuttertick-backup-2027-\d\d-\d\d\.zip$/);
  await expect(outcome(app)).toContainText("Backup made");
  return readFileSync(await file.path());
}

const pick = (app, buffer) =>
  app.chooseFile(/^Import a backup/, {
    name: "renamed (1)",
    mimeType: "application/octet-stream",
    buffer,
  });

async function restartAfter({ page }, control) {
  await page.getByRole("button", { name: "Show controls" }).click();
  await Promise.all([
    page.waitForEvent("load"),
    page.getByRole("button", { name: control }).click(),
  ]);
}

/** Read from the browser's storage, not through the app. */
const mediaHashes = ({ page }) =>
  page.evaluate(async () => {
    const documents = await (await navigator.storage.getDirectory()).getDirectoryHandle(
      "documents",
    );
    const hashes = {};
    for await (const [name, handle] of await documents.getDirectoryHandle("media")) {
      const bytes = await (await handle.getFile()).arrayBuffer();
      hashes[name] = new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)).join();
    }
    return hashes;
  });

test.beforeEach(({ app }) => app.launch());

test("check 9: after a reinstall, a backup brings back all lists, tasks, photos and memos", async ({
  app,
  browser,
  baseURL,
}) => {
  await app.pressControl("Add sample tasks");
  await app.controls((panel) => panel.getByLabel("Words heard").fill("Pack a lunch"));
  await app.row("Sign the school trip form").click();
  await app.button("Markup").click();
  await app.drag(canvas(app), { x: 80, y: 40 });
  await app.button("Save").click();
  await app.button("Record a voice memo").click();
  await expect(app.sheet.getByRole("timer")).toHaveText(/[1-9]/);
  await app.button("Stop").click();
  await expect(app.field("Transcript")).toHaveValue("Pack a lunch");
  await app.button("Back").click();
  await openBackup(app);
  const backup = await download(app);

  const profile = await browser.newContext({ ...PHONE, baseURL });
  const fresh = driveApp(await profile.newPage());
  await fresh.launch();
  await openBackup(fresh);
  await pick(fresh, backup);
  await expect(fresh.text(/^Backup from 7 Jan 2027, 09:3\d$/)).toBeVisible();
  await expect(fresh.screen.getByRole("group")).toHaveText([
    "Lists15",
    "Tasks018",
    "Photos05",
    "Memos01",
  ]);
  await fresh.button("Replace").click();
  await expect(outcome(fresh)).toContainText("Backup restored");

  const restoredRows = rowsToRestore(await unzip(await download(fresh)));
  expect(restoredRows).toEqual(rowsToRestore(await unzip(backup)));
  expect(Object.keys(await mediaHashes(fresh))).toHaveLength(13);
  expect(await mediaHashes(fresh)).toEqual(await mediaHashes(app));

  await backToToday(fresh);
  await expect(fresh.row("Sign the school trip form")).toBeVisible();
  await fresh.reload();
  await fresh.row("Sign the school trip form").click();
  await expect(fresh.field("Transcript")).toHaveValue("Pack a lunch");
  await fresh.button("Markup").click();
  await expect(canvas(fresh)).toHaveAccessibleName(/with 1 mark/);
  await fresh.screen.getByRole("radio", { name: "Erase" }).click();
  await fresh.drag(canvas(fresh), { x: 20, y: 10 });
  await expect(canvas(fresh)).toHaveAccessibleName(/with 0 marks/);
  await profile.close();
});

test("backup: a missing and a damaged photo show again without a restart", async ({
  app,
  page,
}) => {
  const crossedOut = app.screen.getByRole("img", { name: "This photo’s file is missing" });
  await app.pressControl("Add sample tasks");
  await openBackup(app);
  const backup = await download(app);

  for (const harm of ["empty", "remove"]) {
    await page.evaluate(async (harm) => {
      const root = await navigator.storage.getDirectory();
      const media = await (await root.getDirectoryHandle("documents")).getDirectoryHandle("media");
      for (const file of await Array.fromAsync(media.values()))
        await (harm === "remove" ? file.remove() : (await file.createWritable()).close());
    }, harm);
    await app.reload();
    await app.openTab("Review");
    await expect(crossedOut).toHaveCount(3);

    await app.openTab("Today");
    await openBackup(app);
    await pick(app, backup);
    await app.button("Replace").click();
    await expect(outcome(app)).toContainText("Backup restored");
    await backToToday(app);
    await app.openTab("Review");
    await expect(app.button("Repot the fern").locator("img")).toBeVisible();
    await expect(crossedOut).toHaveCount(0);
  }
});

test("backup: Today's hint stays until an export is finished and saved", async ({ app, page }) => {
  await app.field("Add a task").fill(Array.from({ length: 20 }, (_, n) => `Box${n}`).join("\n"));
  await app.button("Add 20 tasks").click();
  await app.setClock("2027-02-07T10:00");
  await app.button("Back up now").click();

  // The disk stalls until the test lets it go on.
  const disk = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers();
    const { write } = FileSystemWritableFileStream.prototype;
    FileSystemWritableFileStream.prototype.write = function (data) {
      return promise.then(() => write.call(this, data));
    };
    return { resume: resolve };
  });
  await app.button("Export a backup").click();
  await expect(app.screen.getByRole("progressbar", { name: "Making the backup…" })).toBeVisible();
  await app.button("Cancel").click();
  await disk.evaluate(({ resume }) => resume());
  await expect(app.button("Export a backup")).toBeVisible();
  await expect(app.text("No backup yet")).toBeVisible();

  await download(app);
  await app.button("I didn’t save the file").click();
  await app.button("Back").click();
  await app.button("Back up now").click();
  await download(app);
  await expect(app.screen.getByRole("heading", { name: /^Today, 10:0\d$/ })).toBeVisible();
  await app.button("Back").click();
  await expect(app.field("Add a task")).toBeVisible();
  await expect(app.button("Back up now")).toHaveCount(0);
});

test.describe(() => {
  test.use({ expectedErrors: /already exists|no such table|Failed query/ });

  test("backup: over a damaged database an import brings the tasks back, and a lost one starts afresh", async ({
    app,
  }) => {
    await app.addTask("Hand in keys");
    await openBackup(app);
    const backup = await download(app);

    await restartAfter(app, "Damage the database");
    await expect(app.text("Shuttertick hit a problem")).toBeVisible();
    await pick(app, Buffer.from("No zip"));
    await expect(outcome(app)).toContainText("Nothing was changed");
    await pick(app, backup);
    await expect(app.text("Replace the damaged data?")).toBeVisible();
    await app.button("Replace").click();
    await expect(app.row("Hand in keys")).toBeVisible();
    await openBackup(app);
    await expect(app.text("The damaged database")).toBeVisible();

    await restartAfter(app, "Lose the database");
    await expect(app.text("Nothing due — snap a note")).toBeVisible();
    await expect(app.row("Hand in keys")).toHaveCount(0);
  });
});
