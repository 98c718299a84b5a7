import { type Pausable, pausableFlatMap, pausableMap } from "../../time/pausable";
import { type WallDate, daysBetween } from "../../time/wallTime";
import { resolvePhrase } from "../dates/resolvePhrase";
import { has } from "../document/cues";
import type { Document } from "../document/document";
import { ranked, weigh } from "../document/weigh";
import type { Mention } from "./mentions";

/** Letters are sometimes dated ahead, for the post. */
const POSTDATED_DAYS = 2;
const RECENT_DAYS = 21;
const STALE_DAYS = 365;

/** The day on which the document was written. */
export function* findOwnDate(
  document: Document,
  mentions: Mention[],
): Pausable<{ mention: Mention; date: WallDate } | undefined> {
  const cells = new Set(mentions.map(({ sentence }) => sentence.block));
  const cases = yield* pausableFlatMap(mentions, (mention) => {
    const { phrase, close, isField, sentence } = mention;
    if (mention.until || mention.isLimit) return [];
    const date = phrase?.parts.calendar?.year && resolvePhrase(phrase.parts, document.now)?.date;
    const age = date ? daysBetween(date, document.now.date) : 0;
    if (!date || age < -POSTDATED_DAYS) return [];
    const { zone, above, below } = sentence.block;
    const signs = {
      issuedLabel: has(close, "issued"),
      dateLabel: isField && has(close, "date") && !has(close, "otherNumber"),
      afterKindWord: isField && has(close, "bill", "reminder", "notice", "invoiceNumber"),
      otherLabel:
        has(
          close,
          "record",
          "period",
          "due",
          "deadline",
          "previous",
          "delivery",
          "reading",
          "ends",
          "starts",
          "attend",
        ) && !has(close, "issued"),
      standsAlone: isField,
      inHead: isField && ["information", "letterhead", "heading"].includes(zone),

      inColumn:
        zone === "table" &&
        !has(close, "issued") &&
        [above, below].some((cell) => cell?.isBareValue && cells.has(cell)) &&
        !has(sentence.block.before?.cues ?? [], "date"),

      recent: age <= RECENT_DAYS,
      stale: age > STALE_DAYS,
    };
    return { mention, date, signs };
  });
  // A reminder labels the date of the old bill, and has a later one of its own at its head.
  const hasFreshHead = cases.some(({ signs }) => signs.inHead && signs.recent && !signs.otherLabel);
  const candidates = yield* pausableMap(cases, ({ mention, date, signs }) => {
    const superseded = hasFreshHead && !signs.recent;
    return {
      mention,
      date,
      score: weigh(document, "ownDate", mention, Object.assign(signs, { superseded })),
    };
  });
  return ranked(candidates).sort((a, b) => b.score - a.score || daysBetween(a.date, b.date))[0];
}
