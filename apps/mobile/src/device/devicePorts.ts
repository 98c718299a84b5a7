import type { Ports } from "@packages/platform/ports";

import { createBilling } from "./billing";
import { createClock } from "./clock";
import { createCodeReader } from "./codeReader";
import { createDatabase } from "./database";
import { createFiles } from "./files";
import { createGeofences } from "./geofences";
import { createIncoming } from "./incoming";
import { createLifecycle } from "./lifecycle";
import { createNetwork } from "./network";
import { createNotifier } from "./notifier";
import { createPdfs } from "./pdfs";
import { createPermissions } from "./permissions";
import { createPhotos } from "./photos";
import { createPlayer } from "./player";
import { createRecognizer } from "./recognizer";
import { createRecorder } from "./recorder";
import { readRegion } from "./region";
import { createSharing } from "./sharing";
import { createSystemCalendar } from "./systemCalendar";
import { createTranscriber } from "./transcriber";
import { createWidgets } from "./widgets";

export const createDevicePorts = (): Ports => ({
  region: readRegion,
  clock: createClock(),
  lifecycle: createLifecycle(),
  database: createDatabase(),
  files: createFiles(),
  permissions: createPermissions(),
  photos: createPhotos(),
  recognizer: createRecognizer(),
  codeReader: createCodeReader(),
  pdfs: createPdfs(),
  notifier: createNotifier(),
  recorder: createRecorder(),
  player: createPlayer(),
  transcriber: createTranscriber(),
  network: createNetwork(),
  sharing: createSharing(),
  billing: createBilling(),
  geofences: createGeofences(),
  systemCalendar: createSystemCalendar(),
  widgets: createWidgets(),
  incoming: createIncoming(),
});
