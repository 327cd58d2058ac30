export function usePlannerSync(): void {}
