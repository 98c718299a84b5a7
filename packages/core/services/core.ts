import type { Ports } from "@packages/platform/ports";

import type { MediaHolds } from "../store/mediaHolds";
import type { Store } from "../store/store";

/** What a service is handed: the ports, the database and the holds on media files. */
export type Core = { ports: Ports; store: Store; media: MediaHolds };
