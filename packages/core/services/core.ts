import type { Ports } from "@packages/platform/ports";

import type { MediaHolds } from "../store/mediaHolds";
import type { Store } from "../store/store";

/** What work outside a single transaction is handed. */
export type Core = { ports: Ports; store: Store; media: MediaHolds };
