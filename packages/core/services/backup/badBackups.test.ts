import { readdirSync } from "node:fs";

import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";

import { everything, exportBytes, importBytes } from "../../../../test/backup/backupDriver";
import { addHousehold, addMedia } from "../../../../test/backup/household";
import { unzip, withDatabase, withManifest, withSql, zip } from "../../../../test/backup/zips";
import { launchTestApp } from "../../../../test/testApp";
import { createTasks } from "../../commands/task/createTasks";
import { readTranslator } from "../../queries/settings/translator";

/** A backup, and another phone with 5 tasks, 2 photos and 3 pending reminders. */
async function twoPhones() {
  const old = await launchTestApp({ now: "2027-09-05T12:00" });
  await addHousehold(old);
  await old.write((tx) => createTasks(tx, Array(37).fill({ title: "More" })));
  const bytes = await exportBytes(old);

  const app = await launchTestApp();
  await app.ports.permissions.request("notifications");
  const drafts = ["10:00", "11:00", "12:00"].map((time) => ({
    title: "Call",
    due: { date: "2027-01-08", time },
  }));
  for (const title of ["Sign", "Post"])
    drafts.push({ title, attachments: [{ kind: "photo", filePath: await addMedia(app) }] });
  await app.write((tx) => createTasks(tx, drafts));
  await app.runner.settle();
  return { app, bytes, saved: await everything(old), before: await everything(app) };
}

const renamed = (files, rename) =>
  Object.fromEntries(Object.entries(files).map(([name, bytes]) => [rename(name), bytes]));
const without = (files, name) =>
  Object.fromEntries(Object.entries(files).filter(([each]) => each !== name));
const aPhoto = (files) => Object.keys(files)[1];
const text = (content) => Buffer.from(content);

// zip.js won't write these names, so they go in afterwards.
async function zipWithName(files, name, content = text("x")) {
  const standIn = "~".repeat(name.length);
  const zipped = await zip({ ...files, [standIn]: content });
  return Buffer.from(zipped.toString("latin1").replaceAll(standIn, name), "latin1");
}

async function zipLabelledBzip2(files) {
  const zipped = await zip(files);
  // The last record of the zip's directory is the manifest's.
  return zipped.with(zipped.lastIndexOf("PK\x01\x02") + 10, 12);
}

function withListPageWiped(files) {
  const bytes = Buffer.from(files["shuttertick.sqlite"]);
  const pageSize = bytes.readUInt16BE(16);
  const start = Math.floor(bytes.indexOf("Garten") / pageSize) * pageSize;
  return withDatabase(files, bytes.fill(0xff, start, start + pageSize));
}

describe("a backup zipped again imports the same", () => {
  it.each([
    [
      "deflated and in another order",
      (files) => Object.fromEntries(Object.entries(files).reverse()),
    ],
    [
      "in a folder, with what macOS adds",
      (files) => ({
        "Größe 2/": undefined,
        "Größe 2/.DS_Store": text("x"),
        "__MACOSX/Größe 2/._manifest.json": text("x"),
        "__MACOSX/Größe 2/._shuttertick.sqlite": text("x"),
        ...renamed(files, (name) => `Größe 2/${name}`),
      }),
    ],
    ["with backslashes", (files) => renamed(files, (name) => `copy/${name}`.replaceAll("/", "\\"))],
    [
      "after Notepad saved the manifest",
      (files) => ({
        ...files,
        "manifest.json": text(`\ufeff${files["manifest.json"]}`.replaceAll("\n", "\r\n")),
      }),
    ],
  ])("%s", async (_, rearrange) => {
    const { app, bytes, saved } = await twoPhones();
    await importBytes(app, await zip(rearrange(await unzip(bytes))));
    expect(await everything(app)).toEqual(saved);
  });
});

it("a photo that a zip holds twice is unpacked once", async () => {
  const { app, bytes, saved } = await twoPhones();
  const files = await unzip(bytes);
  const photo = aPhoto(files);
  const openWriter = vi.spyOn(app.ports.files, "openWriter");
  await importBytes(app, await zipWithName(files, photo, files[photo]));
  expect(openWriter.mock.calls.filter(([path]) => path.endsWith(photo))).toHaveLength(1);
  expect(await everything(app)).toEqual(saved);
});

it("a zip full of manifests is refused without being read to its end", async () => {
  const names = Array.from({ length: 300 }, (_, index) => `${index}/manifest.json`);
  const bytes = await zip(Object.fromEntries(names.map((name) => [name, text("{}")])), {
    level: 0,
  });
  const onEntry = vi.fn();
  await expect(importBytes(await launchTestApp(), bytes, onEntry)).rejects.toThrow(
    "backup.notABackup",
  );
  expect(onEntry).toHaveBeenCalledTimes(100);
});

it("a setting that only a later version knows falls back to its default", async () => {
  const { app, bytes } = await twoPhones();
  const polish = `replace into settings values ('language', '"pl"')`;
  await importBytes(app, await zip(withSql(await unzip(bytes), polish)));
  expect((await app.read((db) => readTranslator(db, app.ports.region()))).language).toBe("en");
});

const REFUSED = {
  notABackup: {
    "a photo": () => text("\xff\xd8\xff a photo of some length, and not a zip"),
    "another app's zip": () => zip({ "manifest.json": text('{"name":"Other"}') }),
  },
  newer: {
    "a newer format": (files) =>
      zip(withManifest(files, (manifest) => Object.assign(manifest, { format: 2, entries: {} }))),
    "a newer database": (files) => zip(withSql(files, "pragma user_version = 999")),
  },
  encrypted: { "a password": (files) => zip(files, { password: "secret", zipCrypto: true }) },
  compression: { bzip2: zipLabelledBzip2 },
  several: {
    "two backups": (files) => zip({ ...files, ...renamed(files, (name) => `older/${name}`) }),
  },
  damaged: {
    "an empty file": () => text(""),
    "no manifest": (files) => zip(without(files, "manifest.json")),
    "no database": (files) => zip(withManifest(files, ({ entries }) => entries.shift())),
    "a photo left out": (files) => zip(without(files, aPhoto(files))),
    "a photo swapped": (files) => zip({ ...files, [aPhoto(files)]: Buffer.alloc(600) }),
    "a photo larger than listed": (files) => zip({ ...files, [aPhoto(files)]: Buffer.alloc(1e6) }),
    "a photo listed twice": (files) =>
      zip(withManifest(files, ({ entries }) => entries.push(entries[1]))),
    "a name with ..": (files) => zipWithName(files, "media/../../evil.jpg"),
    "an absolute name": (files) => zipWithName(files, "/media/evil.jpg"),
    "a listed file outside media": (files) =>
      zip(
        withManifest({ ...files, "SQLite/shuttertick.db": files[aPhoto(files)] }, ({ entries }) =>
          entries.push({ ...entries[1], path: "SQLite/shuttertick.db" }),
        ),
      ),
    "a row that points outside media": (files) =>
      zip(withSql(files, "update attachments set file_path = '../shuttertick.db'")),
    "a database that is none": (files) => zip(withDatabase(files, Buffer.alloc(4096, "text"))),
    "an empty database": (files) => zip(withDatabase(files, text(""))),
    "readable tasks but a corrupt page of lists": (files) => zip(withListPageWiped(files)),
    "tasks whose list is gone": (files) =>
      zip(withSql(files, "delete from lists where not is_inbox")),
    "a list whose name is not text": (files) =>
      zip(withSql(files, "update lists set name = x'ff00'")),
    "no Inbox": (files) => zip(withSql(files, "update lists set is_inbox = 0")),
    "an unreadable date": (files) => zip(withSql(files, "update tasks set due_at = 'soon'")),
    "an unreadable setting": (files) => zip(withSql(files, "update settings set value = '{'")),
    "an unreadable repeat": (files) => zip(withSql(files, "update tasks set repeat_slot = '{'")),
    "a rule of another shape": (files) =>
      zip(withSql(files, "update tasks set repeat_rule = '{}'")),
    "a change of an unknown kind, after many others": (files) =>
      zip(
        withSql(
          files,
          `with recursive n(i) as (select 1 union all select i + 1 from n where i < 450)
          insert into task_events (task_id, change, source, at)
          select (select id from tasks), json_object('kind', iif(i < 450, 'moved', 'x')), 'app', 0 from n`,
        ),
      ),
    "a column too few": (files) => zip(withSql(files, "alter table tasks drop column notes")),
    ...Object.fromEntries(
      [
        "update tasks set repeat_rule = json_object('mode', 'fixed', 'interval', 0, 'unit', 'day')",
        "update tasks set notes = x'ff00'",
        "update tasks set due_at = '2027-02-31'",
        "update tasks set due_at = '2027-02-03T10:00:30'",
        "update tasks set created_at = 'yesterday'",
        "update tasks set completed_at = 1e18",
        "update tasks set status = 'deleted', deleted_at = null",
        "update reminders set nag_every_minutes = -5",
        "update reminders set offset_minutes = 1e12",
        "update attachments set kind = 'film'",
        "insert into snoozes select id, 'soon', 0, due_at from tasks",
        "drop index reminders_by_task; create unique index reminders_by_task on reminders (id)",
        "create trigger sqlitex after insert on lists begin delete from tasks; end",
      ].map((statement) => [statement, (files) => zip(withSql(files, statement))]),
    ),
    "a trigger": (files) =>
      zip(withSql(files, "create trigger wipe after insert on lists begin delete from tasks; end")),
  },
};

describe("an import that fails changes nothing", () => {
  it("and names its cause", async () => {
    const { app, bytes, before } = await twoPhones();
    const files = await unzip(bytes);
    for (const [cause, cases] of Object.entries(REFUSED))
      for (const [name, make] of Object.entries(cases))
        await expect
          .soft(importBytes(app, await make(files)), name)
          .rejects.toThrow(`backup.${cause}`);
    app.ports.files.setFreeBytes(100_000);
    await expect(importBytes(app, bytes)).rejects.toThrow("backup.noSpace");

    await app.runner.settle();
    expect(await everything(app)).toEqual(before);
    expect(before.rows.tasks).toHaveLength(5);
    expect(await app.ports.files.list("media")).toHaveLength(2);
    expect(await app.ports.notifier.pending()).toHaveLength(3);
    expect(readdirSync(new URL(await app.ports.files.uriOf("backup")))).toEqual([]);
  });

  it("when a photo in it is damaged, though the phone's own is sound and isn't copied", async () => {
    const { app } = await twoPhones();
    const own = await exportBytes(app);
    const openWriter = vi.spyOn(app.ports.files, "openWriter");
    await importBytes(app, own);
    expect(openWriter.mock.calls.join()).not.toContain("media/");

    const files = await unzip(own);
    const photo = files[aPhoto(files)];
    const last = own.indexOf(photo) + photo.length - 1;
    await expect(importBytes(app, own.with(last, own[last] ^ 1))).rejects.toThrow("backup.damaged");
  });

  it("wherever the file is cut", async () => {
    const { app, bytes, before } = await twoPhones();
    const lengths = fc.sample(fc.nat(bytes.length - 1), 200);
    for (const length of [
      ...lengths,
      ...Array.from({ length: 100 }, (_, index) => bytes.length - 1 - index),
    ])
      await expect(importBytes(app, bytes.subarray(0, length)), `${length} bytes`).rejects.toThrow(
        "backup.damaged",
      );
    expect(await everything(app)).toEqual(before);
  });

  it("whichever byte is flipped, unless everything still comes back", async () => {
    const { app, bytes, saved } = await twoPhones();
    const own = await exportBytes(app);
    const before = await everything(app);
    // Half of the flips go to the zip's headers, manifest and directory, which are a small part of it.
    const position = fc.oneof(
      fc.nat(bytes.length - 1),
      fc.nat(12_000).map((back) => bytes.length - 1 - back),
    );
    const flips = fc.sample(fc.noBias(fc.tuple(position, fc.integer({ min: 1, max: 255 }))), 300);
    const outcomes = new Set();
    for (const [at, mask] of flips) {
      const flipped = bytes.with(at, bytes[at] ^ mask);
      const outcome = await importBytes(app, flipped).then(
        () => "restored",
        (error) => error.message,
      );
      outcomes.add(outcome);
      expect(await everything(app), `byte ${at}`).toEqual(outcome === "restored" ? saved : before);
      if (outcome === "restored") await importBytes(app, own);
    }
    expect([...outcomes].sort()).toEqual(["backup.damaged", "restored"]);
  });
});
