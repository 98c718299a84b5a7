/** The words of a table of tasks, separated by commas. Letter case and accents don't matter. */
export type SpreadsheetWords = {
  /** What people call each column. Where a file has several, the earlier name wins. */
  title: string;
  /** These head all kinds of tables, so they count only alone or beside another of our columns. */
  vagueTitle: string;
  date: string;
  time: string;
  list: string;
  notes: string;
  repeat: string;
  steps: string;
  payment: string;
  done: string;

  /** In the "done" column, these say that the task is. */
  yes: string;
  /** A cell with one of these is as good as empty. */
  no: string;
};
