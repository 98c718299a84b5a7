import { momentAt } from "@packages/domain/time/timeZone";

import { camera } from "../native/camera";
import { speech } from "../native/speechRecognition";
import type { Phone } from "./phone";

// What many flows do on their way. When one of these screens changes, mend it here.

/** On Today, or in a list. */
export async function addTask(phone: Phone, text: string): Promise<void> {
  await phone.type("Add a task", text);
  await phone.pressReturn("Add a task");
  await phone.see(/^Added: /);
}

/** From a tab to Review Capture. */
export async function photograph(phone: Phone, words: string): Promise<void> {
  camera(phone).sees = words;
  await phone.tap("Open camera");
  await phone.tap("Take photo");
}

/** On Task Detail. */
export async function recordMemo(phone: Phone, words: string): Promise<void> {
  speech(phone).hears = words;
  await phone.tap("Record a voice memo");
  phone.recorder.hum(2);
  await phone.tap("Stop");
}

/** From Today. */
export async function openSetting(phone: Phone, row: RegExp): Promise<void> {
  await phone.tap("Settings");
  await phone.tap(row);
}

export async function backToTabs(phone: Phone): Promise<void> {
  while (phone.shows("Back")) await phone.tap("Back");
}

/** The wall time and title of each notification that was ever shown. */
export const notificationsShown = ({ notifier, clock }: Phone): string[] =>
  notifier.fired.map(({ at, body }) => `${momentAt(at, clock.timeZone()).time} ${body.title}`);
