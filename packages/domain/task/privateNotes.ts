// Sync takes a task's notes only down to a line such as "— Shuttertick doesn’t sync the text below —".
// The line is a part of the notes, so it follows them into every copy, and can be moved or deleted.

// People's notes keep these lines, in any language and wording, so the pattern must stay.
const LINE = /\n{0,2}— Shuttertick [^\n—]+ —/g;

/** `label` starts with the app's name. */
export const asPrivate = (text: string, label: string): string => `— ${label} —\n${text}`;

export function syncedPart(notes: string): string {
  const at = notes.search(LINE);
  return at < 0 ? notes : notes.slice(0, at);
}

/** The notes once their synced part has been edited elsewhere. */
export function withSyncedPart(notes: string, edited: string): string {
  const rest = notes.slice(syncedPart(notes).length).trimStart();
  return [edited, rest].filter(Boolean).join("\n\n");
}

/** For notes from a calendar. A line that was pasted there must not cut off what follows it. */
export const asAllSynced = (notes: string): string =>
  notes.replace(LINE, (line) => line.replaceAll("—", "-"));
