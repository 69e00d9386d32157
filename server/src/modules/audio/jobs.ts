import {lt} from 'drizzle-orm';
import type {JobDefinition} from '../../jobs/job-queue.ts';
import {audioClips} from './tables.ts';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export const deleteUnusedAudioJob: JobDefinition = {
  name: 'delete-unused-audio',
  cron: '45 3 * * *',
  async run({clock, database}) {
    const cutoff = new Date(clock.getCurrentTime().getTime() - RETENTION_MS);
    await database.delete(audioClips).where(lt(audioClips.lastUsedAt, cutoff));
  },
};
