import {INTRODUCTION_ID, type BookSection} from '../../../entities/book';
import type {ReadingState} from '../../../shared/api';

export function selectLatestState(
  localState: ReadingState | null,
  serverState: ReadingState | null,
): ReadingState | null {
  if (!localState || !serverState) {
    return localState ?? serverState;
  }
  return Date.parse(localState.readAt) >= Date.parse(serverState.readAt)
    ? localState
    : serverState;
}

export function getLastSectionId(state: ReadingState | null): string {
  return state?.chapterId ?? INTRODUCTION_ID;
}

/** Returns null for another section, and for a text that has been rewritten since it was read. */
export function selectSectionState(
  state: ReadingState | null,
  {id, revision}: BookSection,
): ReadingState | null {
  return getLastSectionId(state) === id && state?.revision === revision
    ? state
    : null;
}
