import type { CalendarUnit } from "../time/wallTime";

export type RepeatRule = {
  mode: "fixed" | "afterCompletion";
  interval: number;
  unit: CalendarUnit;
  /** For weekly repeats; 0 is Sunday. */
  weekdays?: number[];
};
