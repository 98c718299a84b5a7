import { isImportFile } from "@packages/domain/import/importFile";
import { readAppLink } from "@packages/domain/incoming/appLink";
import { isPdf } from "@packages/domain/pdf/pdfFile";
import { type Occurrence, ifComing } from "@packages/domain/repeat/occurrences";
import { NOTES_MAX } from "@packages/domain/task/taskSchema";
import type { ReceivedFile } from "@packages/platform/files";
import type { Arrival, SharedItem } from "@packages/platform/incoming";

import { refusal } from "../../lib/refusal";
import type { Db } from "../../store/store";
import { findOpenInstance } from "../repeat/findOpenInstance";

const MAX_FILES = 20;

export type SharedDraft = { images?: { uri: string }[]; pdf?: ReceivedFile; text?: string };

export type Route =
  | { to: "nowhere" | "today" | "capture" }
  | { to: "drafts"; drafts: SharedDraft[]; imports?: ReceivedFile[]; skippedCount: number }
  | { to: "task"; taskId: string; occurrence?: Occurrence }
  | { to: "proof"; taskId: string; occurrence: Occurrence | null };

function draftOfText(text: string): SharedDraft {
  if (text.length > NOTES_MAX) throw refusal("incoming.tooLong");
  return text ? { text } : {};
}

function letterOf(item: SharedItem): SharedDraft[] {
  if (item.kind === "image") return [{ images: [{ uri: item.uri }] }];
  return item.kind === "file" && isPdf(item.file) ? [{ pdf: item.file }] : [];
}

function routeShare(items: SharedItem[]): Route {
  const texts = items.flatMap((item) => (item.kind === "text" && item.text.trim()) || []);
  const letters = items.flatMap(letterOf);
  const imports = items.flatMap((item) =>
    item.kind === "file" && isImportFile(item.file) && !isPdf(item.file) ? item.file : [],
  );
  const fileCount = letters.length + imports.length;
  if (texts.length + fileCount === 0) throw refusal("incoming.unsupported");
  if (fileCount > MAX_FILES) throw refusal("incoming.tooManyImages", { max: MAX_FILES });

  const skippedCount = items.filter((item) => item.kind !== "text").length - fileCount;
  if (imports[0] && !letters[0]) return { to: "drafts", drafts: [], imports, skippedCount };

  // Apps often send a link twice: alone, and in a sentence.
  const text = [...new Set(texts)]
    .filter((part, _, all) => !all.some((other) => other !== part && other.includes(part)))
    .join("\n");
  const ofText = draftOfText(text);
  return {
    to: "drafts",
    drafts: letters[0] ? letters.map((letter) => ({ ...ofText, ...letter })) : [ofText],
    ...(imports[0] && { imports }),
    skippedCount,
  };
}

async function routeLink(db: Db, url: string): Promise<Route> {
  const link = readAppLink(url);
  if (!link) return { to: "nowhere" };
  if (link.kind === "unknown") throw refusal("incoming.unknownLink");
  if (link.kind === "new")
    return { to: "drafts", drafts: [draftOfText(link.text.trim())], skippedCount: 0 };
  if (!("taskId" in link)) return { to: link.kind };

  const open = await findOpenInstance(db, link.taskId, link.occurrence);
  return link.kind === "proof" && open
    ? { to: "proof", taskId: open.id, occurrence: link.occurrence }
    : { to: "task", taskId: open?.id ?? link.taskId, occurrence: ifComing(open, link.occurrence) };
}

/** Which screen a link or a share opens. It is a query: nothing that arrives changes data. */
export const routeArrival = async (db: Db, arrival: Arrival): Promise<Route> =>
  arrival.kind === "link" ? routeLink(db, arrival.url) : routeShare(arrival.items);
