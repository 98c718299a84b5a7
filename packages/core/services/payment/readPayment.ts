import { textOfPage } from "@packages/domain/attachment/page";
import { textOfLines } from "@packages/domain/attachment/recognizedLine";
import { type Due, allDay } from "@packages/domain/due/due";
import { paymentByDue } from "@packages/domain/paymentCode/paymentByDue";
import { suggestPayment } from "@packages/domain/paymentCode/suggestPayment";
import type { PageText } from "@packages/domain/suggestion/document/document";
import { type Suggestion, findSuggestion } from "@packages/domain/suggestion/suggestTask";
import { withPauses } from "@packages/domain/time/pausable";
import type { WallDate } from "@packages/domain/time/wallTime";

import { withTimeout } from "../../lib/withTimeout";
import type { TaskDetail } from "../../queries/task/taskDetailQuery";
import type { Attachment } from "../../rows/attachment/attachmentTables";
import { currentMoment } from "../../store/store";
import type { Core } from "../core";
import { readPhoto } from "../media/readPhoto";
import { requirePhotoUri } from "../media/storePhoto";

/** Save waits for the codes. */
const CODES_MS = 5000;

/** Never rejects: a phone that can't read codes, such as one without Google Play, still has the print. */
export async function readCodes(core: Core, filePath: string): Promise<string[]> {
  const { clock, codeReader } = core.ports;
  const read = () => requirePhotoUri(core, filePath).then(codeReader.read);
  const codes = await withTimeout(clock, CODES_MS, read).catch(() => []);
  return codes === "timeout" ? [] : codes;
}

export const suggestOn = ({ ports }: Core, texts: PageText[], date: WallDate) =>
  withPauses(findSuggestion(texts, { now: { date, time: "00:00" }, locale: ports.region().tag }));

/** A task that is postponed is still for the same instalment. */
const paydayOf = ({ payment, due }: TaskDetail) =>
  payment?.instalmentDate ? allDay(payment.instalmentDate) : due;

/** With their payment codes. */
export async function paymentFrom(
  core: Core,
  pages: Attachment[],
  suggestion: Suggestion,
  due: Due | null,
) {
  const coded = [];
  for (const { filePath } of pages)
    coded.push({ filePath, codes: await readCodes(core, filePath) });
  const payment = suggestPayment(suggestion.document, coded);
  return payment && paymentByDue(payment, suggestion.due, due);
}

/** Version 1.0.0 kept too little of a page's layout, so such a page is read again, unless it was corrected. */
async function readIfOld(core: Core, page: Attachment): Promise<PageText> {
  const { filePath, width, height, ocrLines, partText } = page;
  const stored = partText ? { text: partText } : textOfPage(page);
  const isCorrected = stored.text !== textOfLines(ocrLines ?? []);
  if (ocrLines?.[0]?.flatBox || isCorrected || !width || !height) return stored;
  const lines = await readPhoto(core, { filePath, width, height }).catch(() => undefined);
  return lines ? { text: textOfLines(lines), lines } : stored;
}

/** What a saved task's pages say about paying by its due date. */
export async function readPaymentOf(core: Core, task: TaskDetail) {
  const texts = [];
  for (const page of task.pages) texts.push(await readIfOld(core, page));
  // As of its due day, the next instalment is the task's own.
  const { date } = task.due ?? currentMoment(core.ports.clock);
  return paymentFrom(core, task.pages, await suggestOn(core, texts, date), paydayOf(task));
}

/** The same from a `suggestion` that was made for its pages on `day`. */
export async function readPaymentWith(
  core: Core,
  task: TaskDetail,
  suggestion: Suggestion,
  day: WallDate,
) {
  // A reading knows only the instalments ahead, and the task's own may have passed or be the last.
  const { date = day } = task.payment?.instalments[0] ?? task.due ?? {};
  const hasPassed = suggestion.document?.payment && date < day;
  const own = hasPassed ? await suggestOn(core, task.pages.map(textOfPage), date) : suggestion;
  return paymentFrom(core, task.pages, own, paydayOf(task));
}
