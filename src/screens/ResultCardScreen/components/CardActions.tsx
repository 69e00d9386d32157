import {useEffect, useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';

import {formatTraits} from '../../../entities/attempt';
import {useIsPillUnlocked} from '../../../entities/entitlement';
import {ShareStoryButton} from '../../../features/card-sharing';
import type {PillId, ResultCard} from '../../../shared/api';
import {useRootNavigation} from '../../../shared/routes';
import {useServices} from '../../../shared/services';
import {Button, useIsCompactWindow} from '../../../shared/ui';
import {styles} from '../styles';
import {ResultStory} from './ResultStory';

interface CardActionsProps {
  pillId: PillId;
  card: ResultCard;
}

const CONFIRMATION_DURATION_MS = 2_500;

export const CardActions: FC<CardActionsProps> = ({pillId, card}) => {
  const {t} = useTranslation();
  const {clipboard} = useServices();
  const navigation = useRootNavigation();
  const isPillUnlocked = useIsPillUnlocked(pillId);
  const [isCopied, setIsCopied] = useState(false);
  const isCompact = useIsCompactWindow();
  const copyIcon = isCopied ? 'check' : 'content-copy';

  useEffect(() => {
    if (isCopied) {
      const timer = setTimeout(
        () => setIsCopied(false),
        CONFIRMATION_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isCopied]);

  const handleCopy = (): void => {
    const {title, portrait} = card;
    clipboard.copyText(
      t('result.copiedText', {
        caption: t(`result.cardCaptions.${pillId}`),
        title,
        portrait,
        traits: formatTraits(card.traits),
      }),
    );
    setIsCopied(true);
    AccessibilityInfo.announceForAccessibility(t('result.copied'));
  };

  const handleOpenGuide = (): void => {
    const params = {pillId, attemptId: card.attemptId};
    if (isPillUnlocked) {
      navigation.navigate('Guide', params);
    } else {
      navigation.navigate('Paywall', {
        offer: {kind: 'pill', pillId},
        destination: {name: 'Guide', params},
      });
    }
  };

  return (
    <>
      <View style={styles.actions}>
        <ShareStoryButton
          appearance="outlined"
          fileBaseName={`octavo-${pillId}`}
          story={<ResultStory pillId={pillId} card={card} />}
        />
        <Button
          label={t(isCopied ? 'result.copied' : 'result.copy')}
          icon={isCompact ? undefined : copyIcon}
          appearance="outlined"
          onPress={handleCopy}
          style={styles.copyButton}
        />
      </View>
      <Button
        label={t('result.openGuide')}
        icon={isPillUnlocked ? undefined : 'lock-outline'}
        onPress={handleOpenGuide}
      />
    </>
  );
};
