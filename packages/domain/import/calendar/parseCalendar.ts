import ICAL from "ical.js";

import { mapInTurns } from "../../time/giveWay";

/** As in jCal (RFC 7265), which is what ical.js parses to. */
export type Property = [
  name: string,
  parameters: Record<string, string | undefined>,
  type: string,
  ...values: unknown[],
];
export type Component = [name: string, properties: Property[], components: Component[]];

const USED =
  /^(?:uid|summary|description|location|url|categories|priority|status|completed|percent-complete|related-to|sequence|dtstart|dtend|due|rrule|rdate|exdate|recurrence-id|method|tzid|tzoffsetfrom|tzoffsetto|x-wr-calname|x-microsoft-cdo-alldayevent)[;:]/i;
const BOUNDARY = /^(begin|end):\s*(v[a-z]+|standard|daylight)\s*$/i;
const UNESCAPED_BREAK = /\n(?![\w-]+[;:]|$)/g;

const [CR, LF] = [13, 10];
const isInsideCharacter = (byte = 0) => byte >> 6 === 0b10;

/** RFC 5545 lets a long line be folded between the bytes of one character. */
export function joinSplitCharacters(bytes: Uint8Array): Uint8Array {
  const folds = new Set<number>();
  for (let at = bytes.indexOf(LF); at >= 0; at = bytes.indexOf(LF, at + 1)) {
    if (!isInsideCharacter(bytes[at + 2]) || Number(bytes[at + 1]) > 32) continue;
    folds.add(at).add(at + 1);
    if (bytes[at - 1] === CR) folds.add(at - 1);
  }
  return folds.size > 0 ? bytes.filter((_, at) => !folds.has(at)) : bytes;
}

function asWritten(line: string): Property {
  const name = line.slice(0, line.search(/[;:]/)).toLowerCase();
  return [name, {}, "unknown", line.slice(line.indexOf(":") + 1)];
}

function parseProperty(line: string, [owner]: Component): Property {
  // A task's rule stays text, to go into the notes if it can't be followed.
  if (owner.startsWith("v") && /^rrule/i.test(line)) return asWritten(line);
  try {
    const property: Property = ICAL.parse.property(line);
    // ical.js would cut any text into the shape of a date.
    if (property[2].startsWith("date") && !/:\d{8}/.test(line)) property[3] = asWritten(line)[3];
    return property;
  } catch {
    return asWritten(line);
  }
}

/**
 * All of a file's components, at any depth, or nothing if it ends inside one. Lines are parsed one
 * by one, since ical.js gives up a whole file for one bad line, and real files have many.
 */
export async function parseCalendar(text: string): Promise<Component[] | undefined> {
  const all: Component[] = [];
  const open: Component[] = [];
  const unfolded = text
    .replace(/\n{2,}/g, "\n")
    .replace(/\n[ \t]/g, "")
    .replace(UNESCAPED_BREAK, "\\n");

  await mapInTurns(unfolded.trim().split("\n"), (line) => {
    const owner = open.at(-1);
    if (owner && USED.test(line)) {
      owner[1].push(parseProperty(line.trimEnd(), owner));
      return;
    }
    const [, boundary, name] = BOUNDARY.exec(line.split("\\n", 1).join().toLowerCase()) ?? [];
    if (boundary === "end") open.pop();
    else if (name) {
      const component: Component = [name, [], []];
      for (const list of [all, open, owner?.[2]]) list?.push(component);
    }
  });
  return open.length > 1 ? undefined : all;
}

export const propertyOf = ([, properties]: Component, name: string) =>
  properties.find((property) => property[0] === name);

export const propertiesOf = ([, properties]: Component, name: string) =>
  properties.filter((property) => property[0] === name);

export const textOf = (component: Component, name: string): string =>
  String(propertyOf(component, name)?.[3] ?? "").trim();
