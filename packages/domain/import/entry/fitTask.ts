import { LIST_NAME_MAX, asSeen } from "../../list/listSchema";
import { STEPS_MAX, STEP_TITLE_MAX } from "../../step/stepSchema";
import { TITLE_MAX } from "../../task/taskSchema";
import { shorten } from "../../text/shorten";
import { asLine, truncate } from "../../text/typedText";
import { type ExtraKind, type ImportedTask, paragraphs } from "./entry";

export function fitListName(name: string): string {
  const short = truncate(asLine(name), LIST_NAME_MAX);
  return asSeen(short) && short;
}

/** Brings a task within the limits. What is cut from its title or its steps becomes an extra. */
export function fitTask(task: ImportedTask): ImportedTask {
  const extras = [...task.extras];
  function fitLine(kind: ExtraKind, text: string, max: number): string {
    if (text.length <= max) return text;
    extras.push({ kind, text });
    return shorten(text);
  }

  const title =
    fitLine("title", asLine(task.title), TITLE_MAX) ||
    shorten(asLine(task.notes.split("\n", 1).join()));
  const steps = task.steps
    .map((step, index) => ({
      ...step,
      title: fitLine("step", asLine(step.title), index < STEPS_MAX ? STEP_TITLE_MAX : 0),
    }))
    .filter((step, index) => step.title && index < STEPS_MAX);
  return { ...task, title, steps, extras, laterParts: task.laterParts?.map(fitTask) };
}

/** A column's text begins with the column's own name. */
export const notesWithExtras = (task: ImportedTask, labels: Record<ExtraKind, string>): string =>
  paragraphs([
    task.notes,
    task.extras
      .map(({ kind, text }) => (kind === "column" ? text : `${labels[kind]}: ${text}`))
      .join("\n"),
  ]);
