import { cpSync, existsSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { openCore } from "@packages/core/openCore";
import { exportBackup } from "@packages/core/services/backup/exportBackup";

import appConfig from "../../apps/mobile/app.json";
import type { App } from "../../test/backup/fixtureSteps";
import { addHousehold } from "../../test/backup/household";
import { addWorkInProgress, carryOn, tickOnWidget } from "../../test/backup/phoneInUse";
import { addPost } from "../../test/backup/phoneWithPost";
import { type TestPorts, createTestPorts } from "../../test/testPorts";
import { saveServerDump } from "./saveServerDump";

// Saves what this version writes, for later versions' tests to open.
const { version } = appConfig.expo;
const release = `test/backup/fixtures/${version}`;
if (existsSync(release))
  throw new Error(`Version ${version} has its fixtures, and they must not change.`);
const phones = mkdtempSync(join(tmpdir(), "shuttertick-"));

async function install(target: string) {
  const phone = mkdtempSync(join(phones, "phone-"));
  const ports = createTestPorts(phone);
  const app = { ...(await openCore(ports)), ports };
  const save = (path: string, name: string) =>
    cpSync(join(phone, path), join(target, name), { recursive: true });

  async function closeAndSave(): Promise<void> {
    app.runner.stop();
    await app.store.close();
    save("shuttertick.db", "shuttertick.db");
    for (const { path } of ports.sharing.shared) save(`documents/${path}`, "backup.zip");
  }
  return { app, save, closeAndSave };
}

async function saveHousehold(target: string): Promise<void> {
  const { app, closeAndSave } = await install(target);
  await addHousehold(app);
  await exportBackup(app);
  await closeAndSave();
}

/** With its media, and what the system holds for it. */
async function savePhone(
  target: string,
  use: (app: App) => Promise<unknown>,
  whileClosed?: (ports: TestPorts) => unknown,
): Promise<void> {
  const { app, save, closeAndSave } = await install(target);
  const { clock, notifier, widgets, systemCalendar } = app.ports;
  app.runner.start();
  await use(app);
  await closeAndSave();
  await whileClosed?.(app.ports);

  save("documents/media", "media");
  const system = {
    now: clock.now(),
    pending: await notifier.pending(),
    delivered: await notifier.delivered(),
    widgetRows: widgets.face()?.rows,
    widgetInbox: await widgets.inbox(),
    calendarAndReminders: systemCalendar.entries(),
  };
  writeFileSync(join(target, "system.json"), `${JSON.stringify(system, null, 2)}\n`);
}

async function leaveWorkHalfDone(app: App): Promise<void> {
  await addWorkInProgress(app);
  await exportBackup(app);
  await carryOn(app);
}

await saveServerDump(`test/share/fixtures/${version}.sql`);
await saveHousehold(release);
await savePhone(`${release}/in-use`, leaveWorkHalfDone, tickOnWidget);
await savePhone(`${release}/post`, (app) => addPost(app).then(() => exportBackup(app)));
rmSync(phones, { recursive: true });
console.log(`Wrote ${release}`);
