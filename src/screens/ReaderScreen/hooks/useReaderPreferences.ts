import {useEffect, useState} from 'react';
import {z} from 'zod/v3';

import {useActiveSession} from '../../../features/session';

export const PAGE_THEMES = ['system', 'light', 'dark'] as const;

const zReaderPreferences = z.object({
  /** Before the system's text scale is applied. */
  fontSize: z.number(),
  pageTheme: z.enum(PAGE_THEMES),
});

export type ReaderPreferences = z.infer<typeof zReaderPreferences>;

/** Lets the reader reopen without waiting for storage. */
const preferencesByStore = new WeakMap<object, ReaderPreferences | null>();

const RECORD_KEY = 'reader';
const DEFAULT_PREFERENCES: ReaderPreferences = {
  fontSize: 18,
  pageTheme: 'system',
};

/** The preferences are null until they have been read from the phone. */
export function useReaderPreferences(): [
  ReaderPreferences | null,
  (preferences: ReaderPreferences) => void,
] {
  const {records} = useActiveSession();
  const [preferences, setPreferences] = useState<ReaderPreferences | null>(
    preferencesByStore.get(records) ?? null,
  );

  useEffect(() => {
    preferencesByStore.set(records, preferences);
  }, [records, preferences]);

  useEffect(() => {
    if (preferences) {
      return;
    }
    void records
      .readRecords('preferences', zReaderPreferences)
      .then(values =>
        setPreferences(values[RECORD_KEY] ?? DEFAULT_PREFERENCES),
      );
  }, [records, preferences]);

  const savePreferences = (nextPreferences: ReaderPreferences): void => {
    setPreferences(nextPreferences);
    records.writeRecord('preferences', RECORD_KEY, nextPreferences);
  };

  return [preferences, savePreferences];
}
