import { type MessageKey, type Translate, i18n } from "@packages/i18n/translate";
import { ZodError } from "zod";

type Values = Record<string, string | number>;
type Refusal = Error & { name: "Refusal"; values: Values };

/** Thrown by a command that declines: its transaction rolls back, and the user reads the message. */
export const refusal = (key: MessageKey, values: Values = {}): Refusal =>
  Object.assign(new Error(key), { name: "Refusal" as const, values });

export const isRefusal = (error: unknown, key?: MessageKey): error is Refusal =>
  error instanceof Error &&
  error.name === "Refusal" &&
  (key === undefined || error.message === key);

// How SQLite, Android, iOS and browsers each report it.
const DISK_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space|quota/i;

export const isDiskFull = (error: unknown): boolean =>
  error instanceof Error &&
  (DISK_FULL.test(`${error.name} ${error.message}`) || isDiskFull(error.cause));

/** A failure that has its own message, as opposed to a fault of the app. */
export const isExpected = (error: unknown): boolean =>
  error instanceof ZodError || isRefusal(error) || isDiskFull(error);

/** Words for any failure. Schemas in `domain` carry message keys as their error texts. */
export function describeFailure(error: unknown, t: Translate): string {
  const key =
    error instanceof ZodError ? error.issues[0]?.message : isRefusal(error) && error.message;
  if (key && i18n.exists(key))
    return t(key, { defaultValue: key, ...(isRefusal(error) && error.values) });
  return t(isDiskFull(error) ? "common.diskFull" : "common.failed");
}
