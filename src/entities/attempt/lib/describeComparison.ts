import type {AttemptComparison} from '../../../shared/api';
import {i18n} from '../../../shared/config';
import {formatTraits} from './formatTraits';

export function describeComparison({
  changedAnswerCount,
  previousTitle,
  addedTraits,
  removedTraits,
}: AttemptComparison): string {
  if (changedAnswerCount === 0) {
    return i18n.t('result.comparison.noChangedChoice');
  }
  const sentences: string[] = [
    changedAnswerCount === 1
      ? i18n.t('result.comparison.oneChangedChoice')
      : i18n.t('result.comparison.changedChoices', {
          changedCount: changedAnswerCount,
        }),
    i18n.t('result.comparison.previousTitle', {title: previousTitle}),
  ];
  if (addedTraits.length > 0) {
    sentences.push(
      i18n.t('result.comparison.addedTraits', {
        traits: formatTraits(addedTraits, ', '),
      }),
      i18n.t('result.comparison.removedTraits', {
        traits: formatTraits(removedTraits, ', '),
      }),
    );
  }
  return sentences.join(' ');
}
