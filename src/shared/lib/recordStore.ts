import type {KeyValueStorage} from '../services';

/** Part of every storage key. A release that changes a stored shape raises it and migrates. */
const FORMAT_VERSION = 1;

export type RecordCollection = 'queries' | 'drafts' | 'queue' | 'preferences';

/**
 * One user's JSON records on the phone. Each record has its own storage key, so an unreadable
 * record affects no other and is never overwritten by one. Writes run in call order, and a
 * failed one is repeated with the next, so that it succeeds once a full disk has space again.
 */
export interface RecordStore {
  /** Returns no keys when storage cannot be read. */
  listKeys(collection: RecordCollection): Promise<string[]>;
  /** Reads `keys`, by default all. Omits records that are missing, unreadable or rejected by `schema`. */
  readRecords<Value>(
    collection: RecordCollection,
    schema: {parse(value: unknown): Value},
    keys?: string[],
  ): Promise<Record<string, Value>>;
  writeRecord(collection: RecordCollection, key: string, value: unknown): void;
  removeRecord(collection: RecordCollection, key: string): void;
  /** Ignores all later writes, then removes `collection`, or every collection when it is omitted. */
  closeAndClear(collection?: RecordCollection): Promise<void>;
}

export function createRecordStore(
  storage: KeyValueStorage,
  userId: string,
  onWriteError: () => void,
): RecordStore {
  const userPrefix = `users/${userId}/`;
  const pendingWritesByKey = new Map<string, () => Promise<void>>();
  let lastWrite = Promise.resolve();
  let isClosed = false;
  let storageKeysRequest: Promise<string[]> | undefined;

  const getPrefix = (collection: RecordCollection): string =>
    `${userPrefix}v${FORMAT_VERSION}/${collection}/`;

  async function listKeys(collection: RecordCollection): Promise<string[]> {
    const prefix = getPrefix(collection);
    // A launch lists several collections at once, which share one request.
    storageKeysRequest ??= storage.getAllKeys().finally(() => {
      storageKeysRequest = undefined;
    });
    const storageKeys = await storageKeysRequest.catch(() => []);
    return storageKeys
      .filter(storageKey => storageKey.startsWith(prefix))
      .map(storageKey => storageKey.slice(prefix.length));
  }

  async function runPendingWrites(): Promise<void> {
    for (const [storageKey, write] of [...pendingWritesByKey]) {
      try {
        await write();
        if (pendingWritesByKey.get(storageKey) === write) {
          pendingWritesByKey.delete(storageKey);
        }
      } catch {
        onWriteError();
      }
    }
  }

  function scheduleWrite(storageKey: string, write: () => Promise<void>): void {
    if (!isClosed) {
      pendingWritesByKey.set(storageKey, write);
      lastWrite = lastWrite.then(runPendingWrites);
    }
  }

  return {
    listKeys,
    async readRecords(collection, schema, keys) {
      const prefix = getPrefix(collection);
      const recordKeys = keys ?? (await listKeys(collection));
      const jsonByKey = await storage
        .getMany(recordKeys.map(key => prefix + key))
        .catch(() => ({}));
      const entries = Object.entries(jsonByKey).flatMap(([key, json]) => {
        try {
          return [
            [
              key.slice(prefix.length),
              schema.parse(JSON.parse(String(json))),
            ] as const,
          ];
        } catch {
          return [];
        }
      });
      return Object.fromEntries(entries);
    },
    writeRecord(collection, key, value) {
      const storageKey = getPrefix(collection) + key;
      scheduleWrite(storageKey, () =>
        storage.setItem(storageKey, JSON.stringify(value)),
      );
    },
    removeRecord(collection, key) {
      const storageKey = getPrefix(collection) + key;
      scheduleWrite(storageKey, () => storage.removeMany([storageKey]));
    },
    async closeAndClear(collection) {
      isClosed = true;
      await lastWrite;
      const prefix = collection ? getPrefix(collection) : userPrefix;
      const storageKeys = await storage.getAllKeys();
      await storage.removeMany(
        storageKeys.filter(key => key.startsWith(prefix)),
      );
    },
  };
}
