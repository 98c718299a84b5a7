import { z } from "zod";

/** What an item that the app wrote says about itself, so that it is understood without its link. */
export type SyncMark = {
  taskId: string;
  /**
   * When the app created the item, and with which values. See `stamp.ts`. Empty when the mark is
   * damaged or of a later version: then it only names its task, and is never rewritten.
   */
  stamp: string;
  /** Empty unless the task is open and repeats. See `repeatCode.ts`. */
  repeat: string;
  /** An event has no tick of its own, so its mark holds the task's. */
  isDone: boolean;
};

const PREFIX = "shuttertick://task/";
// It ends in a fixed length, so that a cut shows and a word typed right after it stays out.
const VERSION_1 = String.raw`=v1(?:-(\d[0-9a-z]+))?(-done)?\.([0-9a-z]{21})[0-9a-z]{3}`;
const MARK = new RegExp(String.raw`${PREFIX}([0-9a-f-]{36})\?sync(?:${VERSION_1}|[\w=.-]*)`, "i");
const MARKS = new RegExp(MARK, "gi");
const UUID = z.regexes.uuid();

/** The largest prime with three digits in base 36. */
const CHECK_PRIME = 46_649;

function withCheck(text: string): string {
  const sum = [...text].reduce((rest, char) => (rest * 131 + char.charCodeAt(0)) % CHECK_PRIME, 0);
  return text + sum.toString(36).padStart(3, "0");
}

/** It has no "&" and no capitals, which calendars would change. */
export const syncMarkText = ({ taskId, stamp, repeat, isDone }: SyncMark): string =>
  PREFIX +
  withCheck(
    `${taskId}?sync=${["v1", repeat, isDone && "done"].filter(Boolean).join("-")}.${stamp}`,
  );

/** The same for an item and a person's copy of it, and for no two items that the app wrote. It rises with time. */
export const writeOf = ({ taskId, stamp }: SyncMark): string => stamp + taskId;

function firstMark(text: string): { link: string; mark: SyncMark } | null {
  const found = MARK.exec(text);
  if (!found) return null;
  const [link, ...parts] = found;
  const [taskId = "", repeat = "", done, stamp = ""] = parts.map((part) => part?.toLowerCase());
  if (!UUID.test(taskId)) return null;
  const mark = { taskId, stamp, repeat, isDone: Boolean(done) };
  const isWhole = syncMarkText(mark) === link.toLowerCase();
  return { link, mark: isWhole ? mark : { taskId, stamp: "", repeat: "", isDone: false } };
}

// No text holds this character, so it can stand for a mark while what surrounds that is matched.
const SPOT = "\uFFFF";
// Calendars turn notes into HTML, and HTML back into text with each address in angle brackets.
const WRAPPED = String.raw`(?:<a\s[^<>]*>${SPOT}</a>|(?:${SPOT} ?)?<${SPOT}>|${SPOT})`;
const BREAK = String.raw`(?:\r?\n|<br ?/?>)`;
const AT_LINE_END = String.raw`(?:${BREAK} *){0,2}${WRAPPED}(?:(?:\s|<br ?/?>)*$| *(?=${BREAK}))`;
const SPOTS = new RegExp(String.raw`^${WRAPPED}\s*|${AT_LINE_END}|${WRAPPED} ?`, "gi");

export function splitSyncMark(text: string): { notes: string; mark: SyncMark | null } {
  const mark = firstMark(text)?.mark ?? null;
  return { notes: mark ? text.replace(MARKS, SPOT).replace(SPOTS, "") : text, mark };
}

/** A mark that was pasted into the notes goes out as a plain link to its task. */
const joined = (notes: string, link?: string | null) =>
  [notes.replace(MARKS, `${PREFIX}$1`), link].filter(Boolean).join("\n\n");

export const withSyncMark = (notes: string, mark: SyncMark | null): string =>
  joined(notes, mark && syncMarkText(mark));

/** A text after a change to its notes, or to what its mark holds. */
export function patchedNotes(
  text: string,
  { notes, ...patch }: Partial<SyncMark & { notes: string }>,
): string {
  const { link = "", mark } = firstMark(text) ?? {};
  const patched = mark?.stamp ? syncMarkText({ ...mark, ...patch }) : link;
  return notes === undefined ? text.replaceAll(link, patched) : joined(notes, patched);
}
