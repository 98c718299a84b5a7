import { paymentToMake } from "@packages/domain/payment/discount";
import { asFileName, asPdfName } from "@packages/domain/send/fileName";
import { writePagesPdf } from "@packages/domain/send/pagesPdf";
import { describeTask } from "@packages/i18n/describeTask";
import type { FileWriter } from "@packages/platform/files";

import { readTranslator } from "../../queries/settings/translator";
import type { TaskDetail } from "../../queries/task/taskDetailQuery";
import type { Attachment } from "../../rows/attachment/attachmentTables";
import { currentMoment } from "../../store/store";
import type { Core } from "../core";
import { readFile, sendNewFile } from "./sendFile";

const copyOf = (core: Core, path: string) => async (writer: FileWriter) =>
  writer.write(await readFile(core, path));

const pathOf = (page: Attachment, withMarks: boolean) =>
  (withMarks && page.markedPath) || page.filePath;

/** A page, or the proof photo. */
export function sendPhoto(core: Core, task: TaskDetail, photo: Attachment, withMarks: boolean) {
  const number = task.pages.length > 1 && task.pages.indexOf(photo) + 1;
  const name = [asFileName(task.title), number].filter(Boolean).join(" ");
  return sendNewFile(core.ports, name, "jpg", copyOf(core, pathOf(photo, withMarks)));
}

export function sendPagesAsPdf(core: Core, task: TaskDetail, withMarks: boolean) {
  const pages = task.pages.map((page) => ({
    width: page.width ?? 1,
    height: page.height ?? 1,
    readJpeg: () => readFile(core, pathOf(page, withMarks)),
  }));
  return sendNewFile(core.ports, asFileName(task.title), "pdf", (writer) =>
    writePagesPdf(pages, (bytes) => writer.write(bytes)),
  );
}

export const sendOriginal = (core: Core, path: string, name: string) =>
  sendNewFile(core.ports, asPdfName(name), "pdf", copyOf(core, path));

export async function sendAsText({ store, ports }: Core, task: TaskDetail): Promise<void> {
  const translator = await store.read((db) => readTranslator(db, ports.region()));
  const payment =
    task.payment && paymentToMake(task.payment, task, currentMoment(ports.clock).date);
  await ports.sharing.shareText(describeTask({ ...task, payment }, translator));
}
