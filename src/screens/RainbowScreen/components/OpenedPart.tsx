import {useIsFocused} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {DailyBasisNote, FirstPillInvitation} from '../../../entities/daily';
import {useAccess} from '../../../entities/entitlement';
import {ListenControl} from '../../../features/audio-playback';
import {AiSourceLabel} from '../../../features/content-report';
import type {RainbowPart} from '../../../shared/api';
import {FadeIn, spacing, Text} from '../../../shared/ui';
import {SkyScreen} from './SkyScreen';
import {SlotHeading} from './SlotHeading';

interface OpenedPartProps {
  part: RainbowPart;
  text: string;
  isToday: boolean;
}

export const OpenedPart: FC<OpenedPartProps> = ({part, text, isToday}) => {
  const {t} = useTranslation();
  const {isPaid} = useAccess();
  const isFocused = useIsFocused();

  return (
    <SkyScreen
      slot={part.slot}
      footer={
        // Tabs stay mounted, so the key stops playback when another is selected.
        <ListenControl
          key={`${isFocused}${part.audioUrl}`}
          audioUrl={part.audioUrl}
          cacheKey={`rainbow/${part.slot}`}
        />
      }>
      <FadeIn initialOffsetY={spacing.sm} style={styles.content}>
        <SlotHeading
          slot={part.slot}
          title={part.theme}
          date={isToday ? undefined : part.date}
        />
        <Text variant="readingSmall">{text}</Text>
        {part.basis ? (
          <DailyBasisNote basis={part.basis} />
        ) : (
          <FirstPillInvitation />
        )}
        {isToday && !isPaid && (
          <Text variant="small" color="secondaryText">
            {t('daily.rainbow.freePart')}
          </Text>
        )}
        <AiSourceLabel
          source={part.source}
          contentKind="rainbow"
          contentId={part.contentId}
        />
      </FadeIn>
    </SkyScreen>
  );
};

const styles = StyleSheet.create({content: {gap: spacing.sm}});
