import { textOfPage } from "@packages/domain/attachment/page";
import { textOfLines } from "@packages/domain/attachment/recognizedLine";
import { completedPayment } from "@packages/domain/payment/completedPayment";
import { paymentByDue } from "@packages/domain/paymentCode/paymentByDue";
import { suggestPayment } from "@packages/domain/paymentCode/suggestPayment";
import type { PageText } from "@packages/domain/suggestion/document/document";
import { findSuggestion } from "@packages/domain/suggestion/suggestTask";
import { withPauses } from "@packages/domain/time/pausable";
import type { WallDate } from "@packages/domain/time/wallTime";

import { setPayment } from "../../commands/payment/paymentCommands";
import { withTimeout } from "../../lib/withTimeout";
import { type TaskDetail, readTaskDetail } from "../../queries/task/taskDetailQuery";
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

async function suggestFor(
  core: Core,
  { pages, due }: TaskDetail,
  texts: PageText[],
  day: WallDate,
) {
  const coded = [];
  for (const { filePath } of pages)
    coded.push({ filePath, codes: await readCodes(core, filePath) });
  const context = { now: { date: day, time: "00:00" }, locale: core.ports.region().tag };
  const suggestion = await withPauses(findSuggestion(texts, context));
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
  return suggestFor(core, task, texts, (task.due ?? currentMoment(core.ports.clock)).date);
}

/** For pages that were read after Save, or added `since`: fills in what the task's payment lacks. */
export async function completePayment(core: Core, taskId: string, since: number): Promise<void> {
  const task = await core.store.read((db) => readTaskDetail(db, taskId));
  const today = currentMoment(core.ports.clock).date;
  // The plan must hold the date that is about to be offered, even if the task is due later.
  const day = task?.due && task.due.date < today ? task.due.date : today;
  const found = task && (await suggestFor(core, task, task.pages.map(textOfPage), day));
  if (!found) return;
  const newPaths = task.pages
    .filter(({ createdAt }) => createdAt >= since)
    .map(({ filePath }) => filePath);

  await core.store.write(async (tx) => {
    const latest = await readTaskDetail(tx.db, taskId);
    if (latest?.status !== "open") return;
    const paths = latest.pages.map(({ filePath }) => filePath);
    const payment = completedPayment(latest.payment, found, { paths, newPaths });
    if (payment) await setPayment(tx, taskId, payment);
  });
}
