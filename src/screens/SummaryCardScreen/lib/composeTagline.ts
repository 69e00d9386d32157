import type {PillProgress} from '../../../shared/api';
import {i18n} from '../../../shared/config';

interface Side {
  trait: string;
  area: string;
  timeMs: number;
}

function listSidesNewestFirst(pills: PillProgress[]): Side[] {
  return pills
    .flatMap(({id, newestResult}) =>
      newestResult
        ? {
            trait: i18n.t(`traits.${newestResult.traits[0]}`),
            area: i18n.t(`book.summary.areas.${id}`),
            timeMs: Date.parse(newestResult.submittedAt),
          }
        : [],
    )
    .sort((first, second) => second.timeMs - first.timeMs);
}

/** Names the leading trait of the newest result, and of the newest that contrasts with it. */
export function composeTagline(pills: PillProgress[]): string {
  const [newestSide, ...otherSides] = listSidesNewestFirst(pills);
  if (!newestSide) {
    return i18n.t('book.summary.emptyTagline');
  }
  const {trait, area} = newestSide;
  const contrast = otherSides.find(side => side.trait !== trait);
  if (contrast) {
    return i18n.t('book.summary.contrastingSides', {
      trait,
      area,
      otherTrait: contrast.trait.toLowerCase(),
      otherArea: contrast.area,
    });
  }
  return otherSides.length > 0
    ? i18n.t('book.summary.sameSides', {
        trait,
        area,
        otherArea: otherSides[0].area,
      })
    : i18n.t('book.summary.oneSide', {trait, area});
}
