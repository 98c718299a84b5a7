import { readFile } from "node:fs/promises";
import { resolve } from "node:path";
import { parseArgs } from "node:util";

import { findZone } from "@packages/domain/import/entry/zones";
import { readImport } from "@packages/domain/import/readImport";
import { instantOf, momentAt } from "@packages/domain/time/timeZone";
import { i18n } from "@packages/i18n/translate";

const USAGE =
  "Usage: npm run -s read-import -- FILE [--now 2027-01-07T09:30] [--zone Europe/Berlin] [--locale de-DE]";

function stop(message: string): never {
  console.error(message);
  process.exit(1);
}

function readArguments() {
  const system = new Intl.DateTimeFormat().resolvedOptions();
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: {
        now: { type: "string" },
        zone: { type: "string", default: system.timeZone },
        locale: { type: "string", default: system.locale },
      },
    });
    const [name, ...others] = positionals;
    const zone = findZone(values.zone);
    if (!name || others.length > 0 || !zone) return stop(USAGE);
    const [date, time = "00:00"] = values.now?.slice(0, 16).split(/[T ]/) ?? [];
    const now = momentAt(date ? instantOf({ date, time }, zone) : Date.now(), zone);
    return { name, now, locale: values.locale };
  } catch {
    return stop(USAGE);
  }
}

const { name, ...context } = readArguments();
// npm runs a script in the project's root, wherever it was called from.
const bytes = await readFile(resolve(process.env.INIT_CWD ?? "", name)).catch((error) =>
  stop(`Can't read ${name}: ${error.message}`),
);

const reading = await readImport(bytes, context);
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
