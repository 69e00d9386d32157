import type {KeyValueStorage} from '../src/shared/services';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();

  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    getAllKeys: async () => [...values.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}
