/** People write "PST" in summer too, so each name stands for its place. */
export const ZONES = {
  UTC: "utc, gmt",
  "Europe/London": "bst, uk time, london time",
  "Europe/Berlin": "cet, cest, mez, mesz",
  "America/New_York": "edt, eastern time, new york time",
  "America/Chicago": "cst, cdt, central time",
  "America/Denver": "mst, mdt, mountain time",
  "America/Los_Angeles": "pst, pdt, pacific time",
  "Asia/Tokyo": "jst",
  "Australia/Sydney": "aest, aedt",
};
