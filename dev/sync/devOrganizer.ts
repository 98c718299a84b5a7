import type { Organizer } from "@packages/platform/organizer";

export const devOrganizer: Organizer = {}; // SLOT
