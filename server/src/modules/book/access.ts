import type {PillId} from '../../content/index.ts';
import {ApiError} from '../../http/errors.ts';
import {isPillUnlocked} from '../entitlements/access.ts';
import type {Access} from '../entitlements/schemas.ts';

export function isChapterReadable(access: Access, pillId: PillId): boolean {
  return access.current.hasBook && isPillUnlocked(access, pillId);
}

export function requireReadableChapter(
  access: Access,
  {id, pillId}: {id: string; pillId: PillId},
): void {
  if (!isChapterReadable(access, pillId)) {
    throw new ApiError(
      'content_locked',
      `Chapter ${id} requires the book and pill "${pillId}".`,
    );
  }
}

export function requireBook(access: Access): void {
  if (!access.current.hasBook) {
    throw new ApiError('content_locked', 'The book is locked.');
  }
}
