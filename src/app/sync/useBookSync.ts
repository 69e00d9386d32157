export function useBookSync(): void {}
