export function useDailySync(): void {}
