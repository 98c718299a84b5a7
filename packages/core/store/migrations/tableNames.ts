// Written by `npm run db:generate`.

export type TableName =
  | "attachment_texts"
  | "attachments"
  | "drafts"
  | "found_files"
  | "lists"
  | "payments"
  | "pending_erasures"
  | "places"
  | "purchases"
  | "recordings"
  | "reminders"
  | "search_entries"
  | "search_texts"
  | "settings"
  | "settled_actions"
  | "share_changes"
  | "share_ticks"
  | "shares"
  | "snoozes"
  | "steps"
  | "sync_links"
  | "sync_states"
  | "task_events"
  | "tasks"
  | "templates"
  | "transcriptions"
  | "unsaved_work"
  | "watched_regions";

/** The tables with a foreign key to `tasks`. */
export type TaskTableName =
  | "attachments"
  | "payments"
  | "places"
  | "reminders"
  | "search_entries"
  | "share_ticks"
  | "snoozes"
  | "steps"
  | "task_events";
