export const IMPORT_MAX_MB = 20;
export const IMPORT_MAX_TASKS = 20_000;
export const IMPORT_MAX_LISTS = 200;

/** Android's file manager, and mail from Windows, each have their own name for CSV. */
export const IMPORT_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/tab-separated-values",
  "application/csv",
  "application/vnd.ms-excel",
  "text/calendar",
  "application/ics",
];

export const isImportFile = ({ name, mimeType }: { name: string; mimeType: string }): boolean =>
  IMPORT_TYPES.includes(mimeType) || /\.(?:csv|tsv|ics|ical)$/i.test(name);

export const isTooLarge = (size: number): boolean => size > IMPORT_MAX_MB * 1e6;
