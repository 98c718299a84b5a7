export const IMPORT_MAX_MB = 20;
export const IMPORT_MAX_TASKS = 20_000;
export const IMPORT_MAX_LISTS = 200;

/** The phones learn of these in `plugins/withFileTypes.js`. */
const IMPORT_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "application/csv",
  "text/calendar",
  "application/ics",
];

export const isImportFile = ({ name, mimeType }: { name: string; mimeType: string }): boolean =>
  IMPORT_TYPES.includes(mimeType) || /\.(?:csv|tsv|ics|ical)$/i.test(name);

export const isTooLarge = (size: number): boolean => size > IMPORT_MAX_MB * 1e6;
