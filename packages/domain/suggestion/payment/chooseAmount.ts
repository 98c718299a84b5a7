import type { Pausable } from "../../time/pausable";
import type { WeighedDate } from "../deadlines/weighDates";
import { clearWinner } from "../document/weigh";
import type { Bill } from "./bill";
import { isDoubtful, isMisread } from "./doubtfulAmount";
import type { Amount } from "./findAmounts";
import { carriedToEnd } from "./runningTotal";
import { sumsByDate } from "./sumsByDate";
import { isWorkedOut, surveySums } from "./surveySums";
import { weighAmounts } from "./weighAmounts";

/** The sum to pay by a date, or the whole bill's where it has no date. */
export function* chooseAmount(
  bill: Bill,
  date: WeighedDate | undefined,
): Pausable<Amount | undefined> {
  const { amounts } = bill;
  const survey = yield* surveySums(bill, date);
  const candidates = yield* weighAmounts(bill, survey, sumsByDate(bill, date, survey.sums));
  const winner = clearWinner(candidates);
  const carried = winner && carriedToEnd(winner, candidates, amounts);
  if (!carried || isDoubtful(carried.best, carried.all, bill, date)) return;
  const { best, all } = carried;
  // A sum that follows from those before it was read rightly.
  const earlier = amounts.filter(({ start }) => start < best.start).slice(-3);
  return isWorkedOut(best, earlier) || !isMisread(best, all) ? best : undefined;
}
