import type { Organizer } from "@packages/platform/organizer";

export const createOrganizer = (): Organizer => ({}); // SLOT
