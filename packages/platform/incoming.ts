import type { ReceivedFile } from "./files";
import type { Subscribe } from "./subscription";

/** A link is text. An image is a temporary copy that the app may delete. */
export type SharedItem =
  | { kind: "text"; text: string }
  | { kind: "image"; uri: string }
  | { kind: "file"; file: ReceivedFile }
  | { kind: "unsupported" };

export type Arrival = { kind: "link"; url: string } | { kind: "share"; items: SharedItem[] };

/** Deep links and the share menu. "Open with" arrives as a share of one file. */
export type Incoming = {
  /** Tells of each arrival once, beginning with the one that launched the app. */
  onArrival: Subscribe<Arrival>;
};
