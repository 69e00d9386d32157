import {setTimeout as sleep} from 'node:timers/promises';
import {and, eq, sql} from 'drizzle-orm';
import pLimit from 'p-limit';
import type {Clock} from '../../clock.ts';
import type {Database, Transaction} from '../../db/database.ts';
import {ApiError} from '../../http/errors.ts';
import type {AudioWriter} from '../../speech/audio-writer.ts';
import {lockUser} from '../users/user-context.ts';
import {hashAudioText, type AudioText} from './audio-text.ts';
import {audioClips} from './tables.ts';

/** Each synthesis holds a database connection, so this stays well below the pool size. */
const MAX_ACTIVE_SYNTHESIS_COUNT = 2;
const MAX_PENDING_CLIP_COUNT = 16;
const RETRY_DELAY_SECONDS = 10;
const LOCK_POLLING_INTERVAL_MS = 100;

export interface AudioStore {
  /** Returns the user's MP3 clip of `text`, synthesising it on first use. */
  getClip(userId: string, text: AudioText): Promise<Buffer>;
}

/** The end of the transaction, or a crash, releases the lock. */
async function tryLockText(
  transaction: Transaction,
  textHash: string,
): Promise<boolean> {
  const {rowCount} = await transaction.execute(
    sql`select where pg_try_advisory_xact_lock(hashtextextended(${textHash}, 0))`,
  );
  return rowCount === 1;
}

export function createAudioStore(
  database: Database,
  clock: Clock,
  audioWriter: AudioWriter,
): AudioStore {
  const limit = pLimit(MAX_ACTIVE_SYNTHESIS_COUNT);
  const pendingClips = new Map<string, Promise<Buffer>>();

  async function touchClip(
    userId: string,
    textHash: string,
  ): Promise<Buffer | undefined> {
    const [clip] = await database
      .update(audioClips)
      .set({lastUsedAt: clock.getCurrentTime()})
      .where(
        and(eq(audioClips.textHash, textHash), eq(audioClips.userId, userId)),
      )
      .returning({data: audioClips.data});
    return clip?.data;
  }

  function createClip(
    userId: string,
    textHash: string,
    text: AudioText,
  ): Promise<Buffer> {
    return database.transaction(async transaction => {
      // Other processes wait here, then find the clip. They poll, because a
      // synthesis can outlast the query timeout.
      while (!(await tryLockText(transaction, textHash))) {
        await sleep(LOCK_POLLING_INTERVAL_MS);
      }
      // Template texts recur across users. Each user gets a copy that is deleted with them.
      const [existingClip] = await transaction
        .select({data: audioClips.data})
        .from(audioClips)
        .where(eq(audioClips.textHash, textHash))
        .limit(1);
      const data = existingClip?.data ?? (await audioWriter.write(text));

      if (!(await lockUser(transaction, userId))) {
        throw new ApiError('unauthorized', 'The user has been deleted.');
      }
      await transaction
        .insert(audioClips)
        .values({textHash, userId, data, lastUsedAt: clock.getCurrentTime()})
        .onConflictDoNothing();
      return data;
    });
  }

  function enqueueClip(
    userId: string,
    textHash: string,
    text: AudioText,
  ): Promise<Buffer> {
    const key = `${userId}:${textHash}`;
    const pendingClip = pendingClips.get(key);
    if (pendingClip) {
      return pendingClip;
    }
    if (pendingClips.size >= MAX_PENDING_CLIP_COUNT) {
      throw new ApiError(
        'service_unavailable',
        `The synthesis queue is full. Retry in ${RETRY_DELAY_SECONDS} seconds.`,
        {
          headers: {'Retry-After': String(RETRY_DELAY_SECONDS)},
        },
      );
    }
    const clip = limit(createClip, userId, textHash, text).finally(() =>
      pendingClips.delete(key),
    );
    pendingClips.set(key, clip);
    return clip;
  }

  return {
    async getClip(userId, text) {
      const textHash = hashAudioText(text);
      return (
        (await touchClip(userId, textHash)) ??
        enqueueClip(userId, textHash, text)
      );
    },
  };
}
