import { join } from "node:path";

import type { Ports } from "@packages/platform/ports";

import { createFakeBilling } from "../dev/pro/fakeBilling";
import { createFakeClock, instantOfText } from "./fakeClock";
import { createFakeCodeReader } from "./fakeCodeReader";
import { createFakeGeofences } from "./fakeGeofences";
import { createFakeIncoming } from "./fakeIncoming";
import { createFakeLifecycle } from "./fakeLifecycle";
import { createFakeNetwork } from "./fakeNetwork";
import { createFakeNotifier } from "./fakeNotifier";
import { createFakePdfs } from "./fakePdfs";
import { createFakePermissions } from "./fakePermissions";
import { createFakePhotos, createFakeRecognizer } from "./fakePhotos";
import { createFakePlayer } from "./fakePlayer";
import { createFakeRecorder } from "./fakeRecorder";
import { createFakeSharing } from "./fakeSharing";
import { createFakeSystemCalendar } from "./fakeSystemCalendar";
import { createFakeTranscriber } from "./fakeTranscriber";
import { createFakeWidgets } from "./fakeWidgets";
import { createNodeDatabase } from "./nodeDatabase";
import { createNodeFiles } from "./nodeFiles";

/** `now` is the wall time in `zone`. */
export type TestPhoneOptions = { now?: string; zone?: string; locale?: string };

export type TestPorts = ReturnType<typeof createTestPorts>;

/** Real SQLite and real files in `folder`, and a fake for every other port. */
export function createTestPorts(
  folder: string,
  { now = "2027-01-07T09:30", zone = "Europe/Berlin", locale = "en-GB" }: TestPhoneOptions = {},
) {
  const phone = {
    clock: createFakeClock(instantOfText(now, zone), zone),
    lifecycle: createFakeLifecycle(),
    permissions: createFakePermissions(),
    files: createNodeFiles(join(folder, "documents")),
  };
  const notifier = createFakeNotifier(phone);
  const photos = createFakePhotos(folder);
  return {
    ...phone,
    region: () => ({ tag: locale, uses24Hours: true, firstWeekday: 1 }),
    database: createNodeDatabase(join(folder, "shuttertick.db")),
    photos,
    pdfs: createFakePdfs(photos.shoot),
    recognizer: createFakeRecognizer(),
    codeReader: createFakeCodeReader(),
    notifier,
    recorder: createFakeRecorder(phone),
    player: createFakePlayer(),
    transcriber: createFakeTranscriber(phone),
    network: createFakeNetwork(),
    sharing: createFakeSharing(phone),
    billing: createFakeBilling(),
    geofences: createFakeGeofences(phone),
    systemCalendar: createFakeSystemCalendar(phone),
    widgets: createFakeWidgets(phone, notifier),
    incoming: createFakeIncoming(),
  } satisfies Ports;
}
