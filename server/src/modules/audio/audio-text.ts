import {hash} from 'node:crypto';
import type {Dependencies} from '../../dependencies.ts';
import type {UserContext} from '../users/user-context.ts';
import type {AudioKind} from './schemas.ts';

/** The headings and paragraphs of one recording, in spoken order. */
export type AudioText = readonly string[];

/**
 * Returns the texts of `contentId` that the user may read, one per recording.
 * Throws the `ApiError` that reading the content would throw.
 */
export type AudioTextResolver = (
  dependencies: Dependencies,
  userContext: UserContext,
  contentId: string,
) => Promise<AudioText[]>;

export function hashAudioText(text: AudioText): string {
  return hash('sha256', JSON.stringify(text), 'hex').slice(0, 32);
}

export function buildAudioUrl(
  kind: AudioKind,
  contentId: string,
  text: AudioText,
): string {
  return `/audio/${kind}/${contentId}?revision=${hashAudioText(text)}`;
}
