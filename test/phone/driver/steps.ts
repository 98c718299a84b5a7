import { readFileSync } from "node:fs";
import { join } from "node:path";

import { momentAt } from "@packages/domain/time/timeZone";
import type { PermissionKind, PermissionState } from "@packages/platform/permissions";

import { OFFICE } from "../../fakeGeofences";
import { camera, photoOf } from "../native/camera";
import { gallery } from "../native/imagePicker";
import { shareToApp } from "../native/sharing";
import { speech } from "../native/speechRecognition";
import type { Phone } from "./phone";
import type { Name } from "./screen";

// What many flows do on their way. When one of these screens changes, mend it here.

/** On Today, or in a list. */
export async function addTask(phone: Phone, text: string): Promise<void> {
  await phone.type("Add a task", text);
  await phone.pressReturn("Add a task");
  await phone.see(/^Added: /);
}

/** From Today to the Task Detail of a new task. */
export async function openNewTask(phone: Phone, title: string, when = ""): Promise<void> {
  await addTask(phone, `${title} ${when}`);
  await phone.tap(title);
}

/** In Lists, or in the sheet that picks one. */
export async function createList(phone: Phone, name: string): Promise<void> {
  await phone.tap("New list");
  await phone.type("Name", name);
  await phone.tap("Create list");
}

/** From a tab to Review Capture. */
export async function photograph(phone: Phone, words: string): Promise<void> {
  camera(phone).sees = words;
  await phone.tap("Open camera");
  await phone.tap("Take photo");
}

/** On a camera screen. */
export function chooseFromGallery(phone: Phone, ...photos: string[]): Promise<void> {
  gallery(phone).picks = photos;
  return phone.tap("Choose from gallery");
}

/** A photo in another app, for `shareToApp`. */
export const sharedPhoto = async (phone: Phone, words: string) => ({
  uri: await photoOf(phone, words, phone.folders.outside),
  mimeType: "image/jpeg",
});

export async function sharePhotos(phone: Phone, ...photos: string[]): Promise<void> {
  await shareToApp(phone, ...(await Promise.all(photos.map((words) => sharedPhoto(phone, words)))));
}

/** The words on the first picture inside a control. */
export async function wordsOnPicture(phone: Phone, control: string): Promise<string> {
  const [uri] = await phone.picturesIn(control);
  return readFileSync(new URL(String(uri)), "utf8");
}

/** Taps a control that opens the file picker, and picks this file. */
export async function pickFile(
  phone: Phone,
  control: Name,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  const path = `downloads/${name}`;
  const file = await phone.files.openWriter(path);
  await file.write(Buffer.from(content));
  await file.close();
  phone.sharing.choose({ files: phone.files, path });
  await phone.tap(control);
}

/** On Task Detail, with Pro and the permission. */
export async function remindAtOffice(phone: Phone): Promise<void> {
  await phone.tap("Place");
  await phone.type("Name of the place", "Office");
  await phone.type("Coordinates or a map link", `${OFFICE.lat}, ${OFFICE.lon}`);
  await phone.tap("Save place");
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

/** From Today and back. */
export async function exportBackup(phone: Phone) {
  await openSetting(phone, /^Backup/);
  await phone.tap("Export a backup");
  await phone.see("Backup made");
  await backToTabs(phone);
  return phone.sharing.shared.at(-1);
}

/** The content of the last file that went to the share sheet. */
export const lastShared = ({ folders, sharing }: Phone): Buffer =>
  readFileSync(join(folders.documents, String(sharing.shared.at(-1)?.path)));

/** Goes to the system's settings and back. */
export async function setPermission(phone: Phone, kind: PermissionKind, state: PermissionState) {
  await phone.leave();
  phone.permissions.set(kind, state);
  await phone.open();
}

export async function backToTabs(phone: Phone): Promise<void> {
  while (phone.shows("Back")) await phone.tap("Back");
}

/** The wall time and title of each notification that was ever shown. */
export const notificationsShown = ({ notifier, clock }: Phone): string[] =>
  notifier.fired.map(({ at, body }) => `${momentAt(at, clock.timeZone()).time} ${body.title}`);
