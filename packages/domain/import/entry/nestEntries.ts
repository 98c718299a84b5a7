import { dueToText } from "../../due/due";
import type { Entry, ImportedTask } from "./entry";

// Deeper than any app nests, so it only ends a circle of parents.
const DEPTH_MAX = 20;

function addStep(parent: ImportedTask, { task, state }: Entry): void {
  parent.steps.push({ title: task.title, isDone: state !== "open" });
  for (const step of task.steps) parent.steps.push(step);
  const details = [
    task.due && dueToText(task.due).replace("T", " "),
    task.repeatRule && task.writtenDate,
    task.notes,
    ...task.extras.flatMap(({ kind, text }) => (kind === "section" ? [] : text)),
  ].filter(Boolean);
  if (details.length > 0)
    parent.extras.push({ kind: "step", text: [task.title, ...details].join(" · ") });
}

/** Makes each sub-task a step of its topmost open ancestor, and gives the entries that have none. */
export function nestEntries(entries: Entry[]): Entry[] {
  const byId = new Map<string | undefined, Entry>();
  for (const entry of entries) if (entry.id) byId.set(entry.id, entry);

  function ownerOf(entry: Entry): Entry | undefined {
    let owner: Entry | undefined;
    let parent = byId.get(entry.parentId);
    for (let depth = 0; parent; depth++, parent = byId.get(parent.parentId)) {
      if (depth === DEPTH_MAX) return;
      if (parent.state === "open") owner = parent;
    }
    return owner;
  }

  return entries.filter((entry) => {
    const owner = ownerOf(entry);
    if (owner) addStep(owner.task, entry);
    return !owner;
  });
}
