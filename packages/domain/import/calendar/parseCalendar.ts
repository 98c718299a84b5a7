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
const LINE_START = /\n[\w-]+[;:]/g;
const PIECE_CHARACTERS = 20_000;

/** Unfolded. A large file is worked through piece by piece. */
function* linesOf(text: string): Generator<string> {
  for (let start = 0, end = 0; start < text.length; start = end) {
    LINE_START.lastIndex = start + PIECE_CHARACTERS;
    end = LINE_START.exec(text)?.index ?? text.length;
    yield* text
      .slice(start, end)
      .replace(/\n{2,}/g, "\n")
      .replace(/\n[ \t]/g, "")
      .replace(UNESCAPED_BREAK, "\\n")
      .trim()
      .split("\n");
  }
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
  await mapInTurns(linesOf(text), (line) => {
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
