import { findZone } from "@packages/domain/import/entry/zones";
import { readImport } from "@packages/domain/import/readImport";
import { instantOf, momentAt } from "@packages/domain/time/timeZone";
import { i18n } from "@packages/i18n/translate";

import { orStop, readCommand, stop } from "../commandLine";

const USAGE =
  "Usage: npm run -s read-import -- FILE [--now 2027-01-07T09:30] [--zone Europe/Berlin] [--locale de-DE]";

const system = new Intl.DateTimeFormat().resolvedOptions();
const { name, bytes, options } = await readCommand(USAGE, {
  now: { type: "string" },
  zone: { type: "string", default: system.timeZone },
  locale: { type: "string", default: system.locale },
});
const zone = findZone(options.zone) ?? stop(USAGE);
const [day, hour = "00:00"] = options.now?.slice(0, 16).split(/[T ]/) ?? [];
const now = orStop(USAGE, () =>
  momentAt(day ? instantOf({ date: day, time: hour }, zone) : Date.now(), zone),
);

const reading = await readImport(bytes, { now, locale: options.locale });
if ("fault" in reading)
  stop(`${name}: ${i18n.t(`imports.fault.${reading.fault}`, { line: reading.line })}`);

for (const { title, due, repeatRule, laterParts, list, notes, steps, extras } of reading.tasks) {
  const repeats = Boolean(repeatRule || laterParts);
  const later = laterParts?.map((part) => ({ ...part.due, repeatRule: part.repeatRule }));
  const { date = null, time = null } = due ?? {};
  console.log(
    JSON.stringify({ title, date, time, repeats, repeatRule, later, list, notes, steps, extras }),
  );
}
