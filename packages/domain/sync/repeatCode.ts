import { type Due, dueToText } from "../due/due";
import { dueSchema } from "../due/dueSchema";
import type { Repeating } from "../repeat/occurrences";
import { REPEAT_MODES, REPEAT_UNITS, repeatRuleSchema } from "../repeat/repeatRule";
import { type RepeatSlot, slotAt } from "../repeat/seriesDates";

type Repeat = Pick<Repeating, "repeatRule" | "repeatSlot">;

const RULE = /^(\d+)([a-z])([a-z])(\d*)/;
const SLOT = /s(0[1-9]|[12]\d|3[01])(\d{4})(\d\d)(\d\d)(?:(\d\d)(\d\d))?/;
const REOPENED = "r";

const slotCode = (slot: RepeatSlot) =>
  `s${String(slot.anchorDay).padStart(2, "0")}${dueToText(slot).replace(/\D/g, "")}`;

/**
 * A repeat in a few letters and digits: `2wf15` is every 2 weeks, fixed, on Monday and Friday.
 * The slot follows only where the due date doesn't give it, as after a postponement.
 */
export function repeatCode({ repeatRule, repeatSlot }: Repeat, due: Due | null): string {
  if (!repeatRule) return "";
  const { interval, unit, mode, weekdays = [] } = repeatRule;
  const slot = repeatSlot ? slotCode(repeatSlot) : "";
  const isGiven = due && slot === slotCode(slotAt(due));
  return `${interval}${unit[0]}${mode[0]}${weekdays.join("")}${isGiven ? "" : slot}`;
}

export const asReopened = (code: string): string => code && code + REOPENED;

/** A tick takes the code off its item, and reopening puts it back with a flag. */
export const hasHadNoTick = (code: string): boolean => code !== "" && !code.endsWith(REOPENED);

function readSlot(code: string): RepeatSlot | undefined {
  const [, anchorDay, year, month, day, hour, minute] = SLOT.exec(code) ?? [];
  const time = hour ? `${hour}:${minute}` : null;
  const due = dueSchema.safeParse({ date: `${year}-${month}-${day}`, time }).data;
  return due && { ...due, anchorDay: Number(anchorDay) };
}

/** Null for an empty code, and for one that someone has garbled. */
export function readRepeatCode(code: string, due: Due | null): Repeat | null {
  const [, interval, unit, mode, weekdays = ""] = RULE.exec(code) ?? [];
  const repeatRule = repeatRuleSchema.safeParse({
    mode: REPEAT_MODES.find((each) => each[0] === mode),
    interval: Number(interval),
    unit: REPEAT_UNITS.find((each) => each[0] === unit),
    weekdays: [...weekdays].map(Number),
  }).data;
  return repeatRule ? { repeatRule, repeatSlot: due && (readSlot(code) ?? slotAt(due)) } : null;
}
