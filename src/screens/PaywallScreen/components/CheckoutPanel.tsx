import {useEffect, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';

import {useAccess} from '../../../entities/entitlement';
import {
  findProductPillId,
  getPlanPeriod,
  isPlan,
  type Checkout,
  type Purchases,
} from '../../../features/purchase';
import {i18n} from '../../../shared/config';
import type {StoreProduct} from '../../../shared/services';
import {Button, Notice, Text} from '../../../shared/ui';
import {selectNotice} from '../lib/selectNotice';
import {usePaywallStyles} from '../styles';

interface CheckoutPanelProps {
  product: StoreProduct | undefined;
  checkout: Checkout;
  purchases: Purchases;
  isDisabled: boolean;
}

function getBuyLabel(
  {productId, displayPrice: price}: StoreProduct,
  {currentPlan}: Purchases,
): string {
  if (isPlan(productId)) {
    const action = currentPlan ? 'change' : 'subscribe';
    return i18n.t(`paywall.plans.${getPlanPeriod(productId)}.${action}`, {
      price,
    });
  }
  const pillId = findProductPillId(productId);
  return pillId
    ? i18n.t('paywall.pill.buy', {pill: i18n.t(`pill.titles.${pillId}`), price})
    : i18n.t('paywall.book.buy', {price});
}

function getTerms({productId}: StoreProduct, isPaid: boolean): string {
  if (isPlan(productId)) {
    return i18n.t(`paywall.plans.${getPlanPeriod(productId)}.terms`);
  }
  return i18n.t(
    isPaid ? 'paywall.oneTimeTermsWhenPaid' : 'paywall.oneTimeTerms',
  );
}

export const CheckoutPanel: FC<CheckoutPanelProps> = ({
  product,
  checkout,
  purchases,
  isDisabled,
}) => {
  const {t} = useTranslation();
  const styles = usePaywallStyles();
  const {isPaid} = useAccess();
  const notice = selectNotice(checkout, purchases);
  const noticeMessage = notice?.message;
  const canRetry =
    checkout.isError && checkout.variables === product?.productId;

  useEffect(() => {
    if (noticeMessage !== undefined) {
      AccessibilityInfo.announceForAccessibility(noticeMessage);
    }
  }, [noticeMessage]);

  return (
    <View style={styles.checkout}>
      {notice && (
        <Notice
          {...notice}
          action={
            canRetry && (
              <Button
                label={t('common.retry')}
                appearance="link"
                isDisabled={isDisabled}
                onPress={() => checkout.mutate(checkout.variables)}
              />
            )
          }
        />
      )}
      {product && (
        <>
          <Button
            label={
              checkout.isPending
                ? t('paywall.purchasing')
                : getBuyLabel(product, purchases)
            }
            isLoading={checkout.isPending}
            isDisabled={isDisabled}
            onPress={() => checkout.mutate(product.productId)}
          />
          <Text variant="small" color="secondaryText" isCentered>
            {getTerms(product, isPaid)}
          </Text>
        </>
      )}
    </View>
  );
};
