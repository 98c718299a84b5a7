export function useGlanceRequests(): void {} // SLOT
