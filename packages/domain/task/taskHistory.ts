import type { Due } from "../due/due";

/** Who asked for a change. */
export type ChangeSource =
  "app" | "notification" | "widget" | "watch" | "shortcut" | "link" | "sync";

export type TaskChange =
  | { kind: "created" | "completed" | "reopened" | "deleted" | "restored" }
  | { kind: "renamed" | "moved" | "repeated" | "repeatSet" | "repeatEnded" }
  | { kind: "photoAdded" | "proofPhotoAdded" | "voiceMemoAdded" }
  | { kind: "rescheduled" | "postponed"; due: Due | null };
