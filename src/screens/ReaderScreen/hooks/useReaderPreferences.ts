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
    null,
  );

  useEffect(() => {
    void records
      .readRecords('preferences', zReaderPreferences)
      .then(values =>
        setPreferences(values[RECORD_KEY] ?? DEFAULT_PREFERENCES),
      );
  }, [records]);

  const savePreferences = (nextPreferences: ReaderPreferences): void => {
    setPreferences(nextPreferences);
    records.writeRecord('preferences', RECORD_KEY, nextPreferences);
  };

  return [preferences, savePreferences];
}
