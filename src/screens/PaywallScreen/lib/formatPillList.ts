import type {PillId} from '../../../shared/api';
import {i18n} from '../../../shared/config';

/** Returns "Love, Money and Mind". Hermes has no `Intl.ListFormat`. */
export function formatPillList(pillIds: PillId[]): string {
  const titles = pillIds.map(pillId => i18n.t(`pill.titles.${pillId}`));
  if (titles.length === 1) {
    return titles[0];
  }
  return i18n.t('paywall.pillList', {
    otherPills: titles.slice(0, -1).join(', '),
    lastPill: titles[titles.length - 1],
  });
}
