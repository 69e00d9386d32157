import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ReplayComparison} from '../../../entities/attempt';
import {PillEmblem, SceneImage} from '../../../entities/pill';
import type {Pill, PillProgress} from '../../../shared/api';
import {useRootNavigation} from '../../../shared/routes';
import {
  Button,
  HeroScreen,
  IconButton,
  ScreenHeader,
  Text,
  useIsTextLarge,
} from '../../../shared/ui';
import {usePlaySet} from '../hooks/usePlaySet';
import {useSetSummaries, type SetSummary} from '../hooks/useSetSummaries';
import {styles} from '../styles';
import {SetRow} from './SetRow';

interface PillOverviewProps {
  pill: Pill;
  progress: PillProgress;
}

/** A paused set, else the first unplayed one, else the first. */
function selectSuggestedSet(summaries: SetSummary[]): SetSummary {
  return (
    summaries.find(({draft}) => draft) ??
    summaries.find(
      ({result, unfinishedAttempt}) => !result && !unfinishedAttempt,
    ) ??
    summaries[0]
  );
}

function getPlayAction({
  draft,
  result,
}: SetSummary): 'continueSet' | 'playSetAgain' | 'playSet' {
  if (draft) {
    return 'continueSet';
  }
  return result ? 'playSetAgain' : 'playSet';
}

export const PillOverview: FC<PillOverviewProps> = ({pill, progress}) => {
  const {t} = useTranslation();
  const isTextLarge = useIsTextLarge();
  const navigation = useRootNavigation();
  const playSet = usePlaySet(pill.id);
  const summaries = useSetSummaries(pill, progress);
  const suggestion = selectSuggestedSet(summaries);
  const pillTitle = t(`pill.titles.${pill.id}`);

  return (
    <HeroScreen
      picture={
        <SceneImage pillId={pill.id} imageKey={suggestion.set.coverImageKey} />
      }
      sheetHeight={524}
      header={
        <ScreenHeader
          isOverPicture
          trailing={
            progress.newestResult && (
              <IconButton
                icon="history"
                label={t('pill.earlierResults')}
                hasBackground
                onPress={() =>
                  navigation.navigate('ResultHistory', {pillId: pill.id})
                }
              />
            )
          }
        />
      }
      footer={
        <Button
          label={t(`pill.${getPlayAction(suggestion)}`, {
            setIndex: suggestion.set.index,
          })}
          icon={suggestion.isLocked ? 'lock-outline' : undefined}
          onPress={() => playSet(suggestion)}
        />
      }>
      <View style={styles.heading}>
        <View style={styles.headingTexts}>
          <Text role="heading" variant="display">
            {pillTitle}
          </Text>
          <Text color="secondaryText">{t(`pill.taglines.${pill.id}`)}</Text>
        </View>
        {!isTextLarge && <PillEmblem pillId={pill.id} size={56} />}
      </View>
      {summaries.map(summary => (
        <SetRow key={summary.set.index} pillId={pill.id} summary={summary} />
      ))}
      {progress.newestResult && (
        <ReplayComparison attemptId={progress.newestResult.attemptId} />
      )}
      <Text variant="small" color="secondaryText" isCentered>
        {summaries.some(({isLocked}) => isLocked)
          ? t('pill.freeNote', {pill: pillTitle})
          : t('pill.unlockedNote')}
      </Text>
    </HeroScreen>
  );
};
