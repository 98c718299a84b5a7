import type { Region } from "@packages/domain/time/region";

import type { Billing } from "./billing";
import type { Clock } from "./clock";
import type { CodeReader } from "./codeReader";
import type { Database } from "./database";
import type { Files } from "./files";
import type { Geofences } from "./geofences";
import type { Incoming } from "./incoming";
import type { Lifecycle } from "./lifecycle";
import type { Network } from "./network";
import type { Notifier } from "./notifier";
import type { Pdfs } from "./pdfs";
import type { Permissions } from "./permissions";
import type { Photos } from "./photos";
import type { Player } from "./player";
import type { Recognizer } from "./recognizer";
import type { Recorder } from "./recorder";
import type { Sharing } from "./sharing";
import type { SystemCalendar } from "./systemCalendar";
import type { Transcriber } from "./transcriber";
import type { Widgets } from "./widgets";

/** Everything that differs between a phone, a browser and a test. */
export type Ports = {
  region(): Region;
  clock: Clock;
  lifecycle: Lifecycle;
  database: Database;
  files: Files;
  permissions: Permissions;
  photos: Photos;
  recognizer: Recognizer;
  codeReader: CodeReader;
  pdfs: Pdfs;
  notifier: Notifier;
  recorder: Recorder;
  player: Player;
  transcriber: Transcriber;
  network: Network;
  sharing: Sharing;
  billing: Billing;
  geofences: Geofences;
  systemCalendar: SystemCalendar;
  widgets: Widgets;
  incoming: Incoming;
};
