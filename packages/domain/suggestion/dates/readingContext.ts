import type { WallClock, WallDate } from "../../time/wallTime";

export type ReadingContext = {
  /** With its zone, a time in another one is converted. */
  now: WallClock & { zone?: string };
  locale: string;
  /** The day that a time alone falls on, where the person has chosen one. */
  day?: WallDate;
};

const MONTH_FIRST_LOCALE = /^en(?:[-_]CA)?$|[-_](?:US|PH|PR|GU|AS|VI|MP|UM|FM|MH)(?:[-_]|$)/i;

export const isMonthFirstIn = (locale: string): boolean => MONTH_FIRST_LOCALE.test(locale);
