export function useSyncQuestions(): void {} // SLOT
