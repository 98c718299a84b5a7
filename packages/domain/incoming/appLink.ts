import { z } from "zod";

import { dueTextSchema } from "../due/dueSchema";
import type { Occurrence } from "../repeat/occurrences";

const SCHEME = "shuttertick";
const PARTS = new RegExp(`^${SCHEME}:/*([^?#]*)\\??([^#]*)`, "i");

export type AppLink =
  | { kind: "today" | "capture" | "unknown" }
  | { kind: "new"; text: string }
  | { kind: "task" | "proof"; taskId: string; occurrence: Occurrence | null };

export const taskLink = (kind: "task" | "proof", taskId: string, occurrence: Occurrence): string =>
  `${SCHEME}://${kind}/${taskId}?occurrence=${occurrence}`;

/** Null for an address that names no screen, such as the one that only opens the app. */
export function readAppLink(url: string): AppLink | null {
  const [, path = "", search] = PARTS.exec(url.trim()) ?? [];
  const [kind, taskId, ...rest] = path.toLowerCase().split("/").filter(Boolean);
  const query = new URLSearchParams(search);
  if (!kind) return null;
  if (!taskId && (kind === "today" || kind === "capture")) return { kind };
  if (!taskId && kind === "new") return { kind, text: query.get("text") ?? "" };

  const id = z.uuid().safeParse(taskId).data;
  if (!id || rest.length > 0 || (kind !== "task" && kind !== "proof")) return { kind: "unknown" };
  const occurrence = dueTextSchema.safeParse(query.get("occurrence")).data ?? null;
  return { kind, taskId: id, occurrence };
}
