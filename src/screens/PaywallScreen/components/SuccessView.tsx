import {StackActions} from '@react-navigation/native';
import {useEffect, type FC} from 'react';
import {AccessibilityInfo, View} from 'react-native';

import {useAccess} from '../../../entities/entitlement';
import {zPillId, type AccessGrant} from '../../../shared/api';
import {i18n} from '../../../shared/config';
import {useRootNavigation, type PaywallParams} from '../../../shared/routes';
import {useServices} from '../../../shared/services';
import {Button, Card, FadeIn, Icon, Text, useTheme} from '../../../shared/ui';
import {formatPillList} from '../lib/formatPillList';
import {getOfferText} from '../lib/offers';
import {usePaywallStyles} from '../styles';
import {OfferHeading} from './OfferHeading';
import {PaywallLayout} from './PaywallLayout';

function listBenefits({unlockedPillIds, hasBook}: AccessGrant): string[] {
  const benefits: string[] = [];
  if (unlockedPillIds.length === zPillId.options.length) {
    benefits.push(i18n.t('paywall.success.benefits.allPills'));
  } else if (unlockedPillIds.length > 0) {
    const pills = formatPillList(unlockedPillIds);
    benefits.push(i18n.t('paywall.success.benefits.pills', {pills}));
  }
  if (hasBook) {
    benefits.push(i18n.t('paywall.success.benefits.book'));
  }
  return [
    ...benefits,
    i18n.t('paywall.success.benefits.capsule'),
    i18n.t('paywall.success.benefits.rainbow'),
  ];
}

function getContinueLabel(destination: PaywallParams['destination']): string {
  switch (destination?.name) {
    case 'Guide':
      return i18n.t('paywall.success.openGuide');
    case 'Quiz':
      return i18n.t('pill.playSet', {setIndex: destination.params.setIndex});
    case 'Reader':
      return i18n.t('book.startReading');
    default:
      return i18n.t('paywall.success.continue');
  }
}

export const SuccessView: FC<PaywallParams> = ({offer, destination}) => {
  const {colors} = useTheme();
  const styles = usePaywallStyles();
  const navigation = useRootNavigation();
  const {haptics} = useServices();
  const access = useAccess();
  const title = getOfferText(offer, 'successTitle');

  useEffect(() => {
    haptics.playFeedback('success');
    AccessibilityInfo.announceForAccessibility(title);
  }, [haptics, title]);

  const handleContinue = (): void =>
    navigation.dispatch(
      destination
        ? StackActions.replace(destination.name, destination.params)
        : StackActions.pop(),
    );

  return (
    <PaywallLayout
      action={
        <Button
          label={getContinueLabel(destination)}
          onPress={handleContinue}
        />
      }>
      <FadeIn initialScale={0.9} style={styles.success}>
        <OfferHeading
          offer={offer}
          title={title}
          message={getOfferText(offer, 'successMessage')}
          artworkHeightRatio={0.18}
        />
        <Card>
          {listBenefits(access).map(benefit => (
            <View key={benefit} style={styles.benefit}>
              <Icon name="check-circle" size={22} color={colors.highlight} />
              <Text variant="bodyMedium" style={styles.benefitLabel}>
                {benefit}
              </Text>
            </View>
          ))}
        </Card>
      </FadeIn>
    </PaywallLayout>
  );
};
