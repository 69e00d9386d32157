import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatLongDate} from '../../../entities/daily';
import {useIsOnline} from '../../../shared/lib/useIsOnline';
import {FadeIn, spacing, Text, useIsCompactWindow} from '../../../shared/ui';
import type {CapsuleStatus} from '../hooks/useCapsuleOpening';
import {styles} from '../styles';

interface CapsuleMessageProps {
  status: CapsuleStatus;
}

/** The text below the picture: the insight, or why the capsule is still closed. */
export const CapsuleMessage: FC<CapsuleMessageProps> = ({status}) => {
  const {t} = useTranslation();
  const isCompact = useIsCompactWindow();
  const isOnline = useIsOnline();

  if (status.phase === 'opened') {
    return (
      <FadeIn initialOffsetY={spacing.md} style={styles.message}>
        <Text
          role="heading"
          variant="caption"
          isCentered
          style={styles.caption}>
          {t('daily.capsule.insightCaption')}
        </Text>
        <Text variant={isCompact ? 'subtitle' : 'title'} isCentered>
          {status.capsule.insight}
        </Text>
      </FadeIn>
    );
  }
  if (status.phase === 'opening') {
    return (
      <Text aria-live="polite" color="secondaryText" isCentered>
        {t('daily.capsule.opening')}
      </Text>
    );
  }
  const reason =
    status.phase === 'failed' && !isOnline ? 'offline' : status.phase;
  const date =
    status.phase === 'locked' ? formatLongDate(status.nextFreeDate) : '';
  return (
    <View aria-live="polite" style={styles.message}>
      <Text role="heading" variant="title" isCentered>
        {t(`daily.capsule.${reason}.title`)}
      </Text>
      <Text color="secondaryText" isCentered>
        {t(`daily.capsule.${reason}.message`, {date})}
      </Text>
    </View>
  );
};
