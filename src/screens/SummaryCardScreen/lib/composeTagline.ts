import type {PillId, PillProgress, Trait} from '../../../shared/api';
import {i18n} from '../../../shared/config';

function describeSide({pillId, trait}: {pillId: PillId; trait: Trait}): string {
  return i18n.t(`book.summary.sides.${pillId}`, {
    trait: i18n.t(`traits.${trait}`),
  });
}

/** Names the leading trait of the newest result, and of the newest that contrasts with it. */
export function composeTagline(pills: PillProgress[]): string {
  const [newest, ...others] = pills
    .flatMap(({id, newestResult: result}) =>
      result
        ? [
            {
              pillId: id,
              trait: result.traits[0],
              time: Date.parse(result.submittedAt),
            },
          ]
        : [],
    )
    .sort((first, second) => second.time - first.time);
  if (!newest) {
    return i18n.t('book.summary.emptyTagline');
  }
  const first = describeSide(newest);
  const contrast =
    others.find(({trait}) => trait !== newest.trait) ?? others.at(0);
  return contrast
    ? i18n.t('book.summary.twoSides', {
        first,
        second: describeSide(contrast).toLowerCase(),
      })
    : i18n.t('book.summary.oneSide', {first});
}
