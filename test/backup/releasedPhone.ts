import { cpSync, existsSync, readFileSync, readdirSync } from "node:fs";
import { dirname, join } from "node:path";

import { driveSync } from "../sync/syncingApp";
import { kill, launchOn, launchTestApp } from "../testApp";
import { onDisk } from "./backupDriver";

const FIXTURES = "test/backup/fixtures";

function releasedPhone(version: string, name: string) {
  const folder = `${FIXTURES}/${version}/${name}`;
  const system = JSON.parse(readFileSync(`${folder}/system.json`, "utf8"));

  /** All but the app's own files. */
  async function phoneAsLeft() {
    const empty = await launchTestApp();
    await kill(empty);
    const { clock, permissions, billing, notifier, systemCalendar } = empty.ports;
    clock.set(system.now);
    billing.grant();
    for (const kind of ["notifications", "calendar", "reminders"]) permissions.set(kind, "granted");
    systemCalendar.set({ entries: system.calendarAndReminders, lastId: 1000 });
    await notifier.setLabels({});
    for (const { id, at, body } of [...system.delivered, ...system.pending])
      await notifier.schedule(id, at, body);
    return empty;
  }

  /** Launches today's app over what that version left. */
  async function update(widgetInbox = {}) {
    const closed = await phoneAsLeft();
    const database = await onDisk(closed, "../shuttertick.db");
    cpSync(`${folder}/shuttertick.db`, database);
    cpSync(`${folder}/media`, join(dirname(database), "documents/media"), { recursive: true });
    closed.ports.widgets.deliver(widgetInbox);
    const app = driveSync(await launchOn(closed.ports));
    await app.runner.settle();
    return app;
  }

  return { version, folder, system, phoneAsLeft, update };
}

/** The phone of that name, as each version that saved it left it. `npm run fixtures` saves them. */
export const releasedPhones = (name: "in-use" | "post") =>
  readdirSync(FIXTURES)
    .filter((version) => existsSync(`${FIXTURES}/${version}/${name}`))
    .map((version) => releasedPhone(version, name));
