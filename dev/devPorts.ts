import { createPhotos } from "@apps/mobile/src/device/photos";
import type { Ports } from "@packages/platform/ports";

import { devDatabase } from "./backup/devDatabase";
import { devSharing } from "./backup/devSharing";
import { devIncoming } from "./incoming/devIncoming";
import { devPlayer } from "./memo/devPlayer";
import { devRecorder } from "./memo/devRecorder";
import { devTranscriber } from "./memo/devTranscriber";
import { devCodeReader } from "./paymentCode/devCodeReader";
import { devPdfs } from "./pdf/devPdfs";
import { readBrowserRegion } from "./phone/browserRegion";
import { devPhone } from "./phone/devPhone";
import { devGeofences } from "./place/devGeofences";
import { devBilling } from "./pro/devBilling";
import { devRecognizer } from "./recognition/devRecognizer";
import { devNotifier } from "./reminder/devNotifier";
import { devNetwork } from "./share/devNetwork";
import { devSystemCalendar } from "./sync/devSystemCalendar";
import { devWidgets } from "./widget/devWidgets";

/** The phone's own adapters where they work in a browser, and a stand-in for each of the rest. */
export const devPorts: Ports = {
  ...devPhone,
  region: readBrowserRegion,
  database: devDatabase,
  photos: createPhotos(),
  recognizer: devRecognizer,
  codeReader: devCodeReader,
  pdfs: devPdfs,
  notifier: devNotifier,
  recorder: devRecorder,
  player: devPlayer,
  transcriber: devTranscriber,
  network: devNetwork,
  sharing: devSharing,
  billing: devBilling,
  geofences: devGeofences,
  systemCalendar: devSystemCalendar,
  widgets: devWidgets,
  incoming: devIncoming,
};
