export function useIncoming(): void {} // SLOT
