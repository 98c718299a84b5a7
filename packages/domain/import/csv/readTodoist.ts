import { z } from "zod";

import { dueToText } from "../../due/due";
import { memoize } from "../../lib/memoize";
import { parseJson } from "../../text/parseJson";
import { momentAt, wallClockAt } from "../../time/timeZone";
import { localRule } from "../calendar/ruleOfRecur";
import {
  type Entry,
  type ImportContext,
  type Schedule,
  type Source,
  extrasOf,
  importedTask,
  paragraphs,
} from "../entry/entry";
import { betweenZones, findZone } from "../entry/zones";
import { TODOIST_COLUMNS, columnKey } from "./columns";
import { readDateInWords } from "./dateInWords";
import { type FullDate, createFullDateReader } from "./fullDate";
import { type Row, type Table, columnOf } from "./parseTable";

const LABEL = /(?:^|\s)@([^\s@\d][^\s@]*|\d+[_-]?(?![ap]m\b)\p{L}[^\s@]*)/gu;
const LINK = /\[([^[\]]+)\]\((\w+:[^\s[)]+)\)/g;
const BOLD = /(\*\*|__)(.+?)\1/g;
const FILE = /\[\[file\s*(\{(?:(?!\[\[file).)*?\})\s*\]\]/g;
const AFTER_COMPLETION = /^(?:(\p{L}+) ?!|after\b)/iu;

const fileSchema = z.object({ file_name: z.string().nullish(), file_url: z.string().nullish() });

function splitFiles(content: string) {
  const files: string[] = [];
  const text = content.replace(FILE, (whole, json) => {
    const file = fileSchema.safeParse(parseJson(json)).data;
    files.push([file?.file_name, file?.file_url].filter(Boolean).join(" ") || whole);
    return "";
  });
  return [text.trim(), ...files];
}

function readContent(content: string) {
  const [text = "", ...links] = splitFiles(content);
  const labels: string[] = [];
  const title = text
    .replace(/^\* /, "")
    .replace(LINK, (_, words, address) => {
      links.push(address);
      return words;
    })
    .replace(BOLD, "$2")
    .replace(LABEL, (_, label) => {
      labels.push(label);
      return "";
    });
  return { title: title.trim() || text, links, labels };
}

/** "ev" is short for "every". "every! 3 days" and "after 3 days" count from completion. */
function readWords(text: string, context: ImportContext): Schedule | undefined {
  const plain = text
    .replace(AFTER_COMPLETION, (_, every = "every") => `${every} `)
    .replace(/^ev\b/i, "every")
    .replace(/ @ ?/, " at ");
  const read = readDateInWords(plain, context);
  const rule = read?.repeatRule;
  const namesDays = rule?.weekdays || rule?.monthDays || rule?.dates || rule?.times;
  return rule && !namesDays && AFTER_COMPLETION.test(text)
    ? { ...read, repeatRule: { ...rule, mode: "afterCompletion" } }
    : read;
}

function readSchedule(
  text: string,
  full: FullDate | undefined,
  zone: string,
  context: ImportContext,
) {
  const { now } = context;
  if (full?.instant) return { due: wallClockAt(full.instant, now.zone), repeatRule: null };
  const toLocal = betweenZones(zone, now.zone);
  if (full) return { due: toLocal(full.written), repeatRule: null };

  const here = readWords(text, context);
  if (!here?.due?.time || zone === now.zone) return here;
  const there = readWords(text, { ...context, now: momentAt(now.instant, zone) });
  if (!there?.due) return;
  const repeatRule = there.repeatRule && localRule(there.repeatRule, there.due, toLocal);
  // "Every 1st" can't move to the evening before, so it keeps the time as written.
  return repeatRule === undefined ? here : { due: toLocal(there.due), repeatRule };
}

export const isTodoist = (table: Table): boolean =>
  TODOIST_COLUMNS.every((key) => table.keys.includes(key)) &&
  table.rows.map(columnOf(table, "type")).some((type) => /^(?:task|section|meta)$/i.test(type)) &&
  !table.keys.includes("title");

/** One project, as Todoist exports it. */
export function readTodoist(table: Table, context: ImportContext): Source {
  const type = columnOf(table, "type");
  const content = columnOf(table, "content");
  const description = columnOf(table, "description");
  const priority = columnOf(table, "priority");
  const indent = columnOf(table, "indent");
  const person = columnOf(table, "responsible");
  const date = columnOf(table, "date", "duedate");
  const dateLanguage = columnOf(table, "datelang", "duedatelang");
  const deadline = columnOf(table, "deadline");
  const deadlineLanguage = columnOf(table, "deadlinelang");
  const timezone = columnOf(table, "timezone");
  const duration = columnOf(table, "duration");
  const durationUnit = columnOf(table, "durationunit");

  const when = (row: Row) => date(row) || deadline(row);
  const { readFull, ambiguousDate } = createFullDateReader(table.rows.map(when), context);
  const scheduleIn = memoize((language) => {
    const locale = context.locale.replace(
      /^[a-z]+/,
      (own) => language.slice(0, 2).toLowerCase() || own,
    );
    return memoize((zone) =>
      memoize((text) =>
        readSchedule(text, readFull(text), findZone(zone) ?? context.now.zone, {
          ...context,
          locale,
        }),
      ),
    );
  });

  function taskOf(row: Row, section: string) {
    const { title, links, labels } = readContent(content(row));
    const text = when(row);
    const language = date(row) ? dateLanguage(row) : deadlineLanguage(row);
    const schedule = scheduleIn(language)(timezone(row))(text);
    const full = readFull(text);
    return importedTask({
      title,
      notes: paragraphs([description(row), ...links]),
      ...schedule,
      writtenDate: full && !ambiguousDate ? dueToText(full.written) : text,
      extras: extrasOf({
        date: !schedule && text,
        deadline: date(row) && deadline(row),
        length: duration(row) && `${duration(row)} ${durationUnit(row)}`,
        section,
        tags: labels.join(", "),
        priority: [1, 2, 3].includes(Number(priority(row))) && `P${Number(priority(row))}`,
        person: person(row).replace(/ \(\d+\)$/, ""),
      }),
    });
  }

  function* entries(): Generator<Entry> {
    const kindOf = memoize(columnKey);
    let section = "";
    let above: { level: number; entry: Entry }[] = [];
    let count = 0;
    for (const row of table.rows) {
      const kind = kindOf(type(row));
      const last = above.at(-1)?.entry.task;
      if (kind === "note" && last)
        last.notes = paragraphs([last.notes, ...splitFiles(content(row))]);
      if (kind === "section") [section, above] = [content(row), []];
      if (kind && kind !== "task") continue;

      const level = Number(indent(row)) || 1;
      above = above.filter((each) => each.level < level);
      const parentId = above.at(-1)?.entry.id;
      const entry: Entry = {
        state: "open",
        id: String(++count),
        parentId,
        task: taskOf(row, section),
      };
      above.push({ level, entry });
      yield entry;
    }
  }
  return { entries: entries(), ambiguousDate };
}
