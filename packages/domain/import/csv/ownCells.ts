import type { Due } from "../../due/due";
import type { Repeating } from "../../repeat/occurrences";
import type { StepContent } from "../../step/stepSchema";
import { readRepeatCode, repeatCode } from "../../sync/repeatCode";

// The cells that our export writes in a form of its own, and how each is read back.

/** A spreadsheet would run such a cell, so it is written after an apostrophe. */
export const FORMULA = /^'*[=+\-@\t\r]/;

export const withoutApostrophe = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

export const stepsCell = (steps: StepContent[]): string =>
  steps.map(({ title, isDone }) => `[${isDone ? "x" : " "}] ${title}`).join("\n");

export const readStepsCell = (cell: string): StepContent[] =>
  (cell ? cell.split("\n") : []).map((line) => ({
    title: line.replace(/^\[[x ]?\]/i, ""),
    isDone: /^\[x\]/i.test(line),
  }));

/** "Every 2 weeks [2wf]": words for people, and a code that loses nothing. */
export const repeatCell = (words: string, task: Omit<Repeating, "successorId">): string =>
  `${words} [${repeatCode(task, task.due)}]`;

export function readRepeatCell(cell: string, due: Due | null) {
  const code = /\[(\w+)\]$/.exec(cell)?.[1];
  return code ? readRepeatCode(code.toLowerCase(), due) : null;
}
