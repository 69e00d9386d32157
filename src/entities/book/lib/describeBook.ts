import {zPillId} from '../../../shared/api';
import {i18n} from '../../../shared/config';

const WORDS_PER_MINUTE = 220;

export function describeReadingTime(body: string): string {
  const minuteCount = Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE);
  return i18n.t('book.readingTime', {minuteCount});
}

export function describeUnwrittenChapters(chapterCount: number): string {
  const sentences = i18n.t('book.unwrittenByCount', {returnObjects: true});
  return sentences[zPillId.options.length - chapterCount];
}
