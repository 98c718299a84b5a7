import { type Repeating, nextOccurrences } from "../repeat/occurrences";
import { DATES_MAX, type RepeatRule } from "../repeat/repeatRule";

/** A task's rule for use on any day: its end date becomes a number of times, and a list of dates goes. */
export function undatedRule(task: Repeating): RepeatRule | null {
  const { repeatRule } = task;
  // An older instance that was reopened has handed its series on.
  if (!repeatRule || repeatRule.dates || task.successorId) return null;
  const { until, ...rule } = repeatRule;
  if (!until) return rule;
  const onSchedule: Repeating = { ...task, repeatRule: { ...repeatRule, mode: "fixed" } };
  return { ...rule, count: 1 + nextOccurrences(onSchedule, DATES_MAX - 1).length };
}
