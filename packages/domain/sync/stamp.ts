import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

import { dueToText } from "../due/due";
import type { Instant } from "../time/wallTime";
import type { Field } from "./syncValues";
import type { SyncValues } from "./systemItem";

const TIME_DIGITS = 9;
const HASH_DIGITS = 4;
const HASHED = ["title", "notes", "due"] as const;

const digits = (number: number, count: number) =>
  number.toString(36).padStart(count, "0").slice(-count);

function hashOf(field: (typeof HASHED)[number], { due, ...texts }: SyncValues): string {
  const text = field === "due" ? due && dueToText(due) : texts[field];
  const start = sha256(utf8ToBytes(text ?? "")).subarray(0, 4);
  return digits(Number.parseInt(bytesToHex(start), 16), HASH_DIGITS);
}

/** The time of a write, and a short hash of each value. Later edits leave it as it is. */
export const stampOf = (values: SyncValues, now: Instant): string =>
  digits(now, TIME_DIGITS) + HASHED.map((field) => hashOf(field, values)).join("");

export const stampedAt = (stamp: string): Instant =>
  Number.parseInt(stamp.slice(0, TIME_DIGITS), 36);

/** Whether the item was created with this value. Only open tasks are written. */
export function isAsStamped(stamp: string, field: Field, values: SyncValues): boolean {
  if (field === "isDone") return !values.isDone;
  return stamp.startsWith(hashOf(field, values), TIME_DIGITS + HASHED.indexOf(field) * HASH_DIGITS);
}
