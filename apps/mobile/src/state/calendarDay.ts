import type { WallDate } from "@packages/domain/time/wallTime";
import { create } from "zustand";

/** The day that is chosen in Calendar, which the tab bar's camera needs too. Undefined is today. */
export const useCalendarDay = create<{ day?: WallDate }>(() => ({}));
