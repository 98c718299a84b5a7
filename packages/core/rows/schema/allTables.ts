import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import type { TableName } from "../../store/migrations/tableNames";
import { attachmentTexts, attachments } from "../attachment/attachmentTables";
import { draftPages, drafts } from "../draft/draftTables";
import { importOrigins } from "../import/importTables";
import { lists } from "../list/listTables";
import { recordings, transcriptions } from "../memo/memoTables";
import { payments } from "../payment/paymentTables";
import { places, watchedGeofences } from "../place/placeTables";
import { purchases } from "../pro/proTables";
import { dateOffers, owedReadings, senders } from "../reading/readingTables";
import { reminders, snoozes } from "../reminder/reminderTables";
import { searchEntries, searchTexts } from "../search/searchTables";
import { settings } from "../settings/settingTables";
import { shareChanges, shareTicks, shares } from "../share/shareTables";
import { steps } from "../step/stepTables";
import { foundFiles, pendingErasures } from "../sweep/sweepTables";
import { syncLinks, syncStates } from "../sync/syncTables";
import { taskEvents, tasks } from "../task/taskTables";
import { templates } from "../template/templateTables";
import { unsavedWork } from "../unsaved/unsavedTables";
import { settledActions } from "../widget/widgetTables";

export const ALL_TABLES: Record<TableName, SQLiteTable> = {
  attachment_texts: attachmentTexts,
  attachments,
  date_offers: dateOffers,
  draft_pages: draftPages,
  drafts,
  found_files: foundFiles,
  import_origins: importOrigins,
  lists,
  owed_readings: owedReadings,
  pending_erasures: pendingErasures,
  payments,
  places,
  purchases,
  recordings,
  reminders,
  search_entries: searchEntries,
  search_texts: searchTexts,
  senders,
  settings,
  settled_actions: settledActions,
  share_changes: shareChanges,
  share_ticks: shareTicks,
  shares,
  snoozes,
  steps,
  sync_links: syncLinks,
  sync_states: syncStates,
  task_events: taskEvents,
  tasks,
  templates,
  transcriptions,
  unsaved_work: unsavedWork,
  watched_regions: watchedGeofences,
};
