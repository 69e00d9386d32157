import {createStore, delMany, get, getMany, keys, set} from 'idb-keyval';

import type {KeyValueStorage} from '../../../src/shared/services';

/** Uses IndexedDB, because the cached illustrations exceed localStorage's quota. */
export function createKeyValueStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'values');

  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    getAllKeys: () => keys<string>(store),
    async getMany(requestedKeys) {
      const values = await getMany<string | undefined>(requestedKeys, store);
      return Object.fromEntries(
        requestedKeys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    removeMany: removedKeys => delMany(removedKeys, store),
  };
}
