import {findProductPillId} from '../../../features/purchase';
import type {AccessGrant, PillId} from '../../../shared/api';
import {i18n} from '../../../shared/config';
import type {StoreProduct} from '../../../shared/services';
import {formatPillList} from './formatPillList';

interface PlayerProgress {
  access: AccessGrant;
  /** Each of these has a chapter. */
  completedPillIds: PillId[];
}

const MONTHS_PER_YEAR = 12;

function describePill(
  pillId: PillId,
  {access, completedPillIds}: PlayerProgress,
): string {
  if (!access.hasBook) {
    return i18n.t('paywall.pill.withoutBook');
  }
  return completedPillIds.includes(pillId)
    ? i18n.t('paywall.pill.withChapter', {
        pill: i18n.t(`pill.titles.${pillId}`),
      })
    : i18n.t('paywall.pill.withUnwrittenChapter');
}

function describeBook({access, completedPillIds}: PlayerProgress): string {
  const readablePillIds = completedPillIds.filter(pillId =>
    access.unlockedPillIds.includes(pillId),
  );
  if (readablePillIds.length === 0) {
    return i18n.t(
      access.hasAllAccess
        ? 'paywall.book.everyChapter'
        : 'paywall.book.noChapter',
    );
  }

  const chapters = i18n.t(
    readablePillIds.length === 1
      ? 'paywall.book.oneChapter'
      : 'paywall.book.manyChapters',
    {pills: formatPillList(readablePillIds)},
  );
  return readablePillIds.length < completedPillIds.length
    ? i18n.t('paywall.book.otherChapters', {chapters})
    : chapters;
}

/** For a pill or the book, names the chapters that the purchase makes readable. */
export function describeProduct(
  {productId, priceAmount, currencyCode}: StoreProduct,
  progress: PlayerProgress,
): string {
  if (productId === 'all_access.monthly') {
    return i18n.t('paywall.plans.monthly.description');
  }
  if (productId === 'all_access.yearly') {
    const monthlyPrice = new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency: currencyCode,
      currencyDisplay: 'narrowSymbol',
    }).format(priceAmount / MONTHS_PER_YEAR);
    return i18n.t('paywall.plans.yearly.description', {monthlyPrice});
  }
  const pillId = findProductPillId(productId);
  return pillId ? describePill(pillId, progress) : describeBook(progress);
}

/** Compares with 12 monthly payments and rounds down. Undefined when the yearly plan saves nothing. */
export function describeYearlySaving(
  products: StoreProduct[],
): string | undefined {
  const [monthly, yearly] = ['all_access.monthly', 'all_access.yearly'].map(
    planId => products.find(({productId}) => productId === planId),
  );
  if (!monthly || !yearly) {
    return undefined;
  }
  const priceRatio =
    yearly.priceAmount / (monthly.priceAmount * MONTHS_PER_YEAR);
  const percent = Math.floor(100 - 100 * priceRatio);
  return percent > 0 ? i18n.t('paywall.plans.saving', {percent}) : undefined;
}
