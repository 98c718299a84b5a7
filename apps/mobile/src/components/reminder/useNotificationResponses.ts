export function useNotificationResponses(): void {} // SLOT
