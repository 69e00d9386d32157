import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {PillEmblem, SETS_PER_PILL} from '../../../entities/pill';
import {
  usePillDrafts,
  useUnfinishedAttempts,
} from '../../../features/quiz-draft';
import type {PillProgress} from '../../../shared/api';
import {useRootNavigation} from '../../../shared/routes';
import {ScalePressable, SegmentedProgress, Text} from '../../../shared/ui';
import {useHomeStyles} from '../styles';

interface PillTileProps {
  progress: PillProgress;
}

export const PillTile: FC<PillTileProps> = ({progress}) => {
  const {t} = useTranslation();
  const styles = useHomeStyles();
  const navigation = useRootNavigation();
  const {id: pillId, completedSetCount, newestResult} = progress;
  const drafts = usePillDrafts(pillId);
  const unfinishedAttempts = useUnfinishedAttempts(progress);

  const isStarted = drafts.length + unfinishedAttempts.length > 0;
  const title = t(`pill.titles.${pillId}`);
  const status =
    newestResult?.title ?? t(isStarted ? 'home.inProgress' : 'home.notOpened');
  const setTotal = t('home.setTotal', {
    completedCount: completedSetCount,
    totalCount: SETS_PER_PILL,
  });

  return (
    <ScalePressable
      aria-label={`${title}, ${status}, ${setTotal}`}
      onPress={() => navigation.navigate('PillDetail', {pillId})}
      style={styles.pillTile}>
      <View style={styles.pillEmblem}>
        <PillEmblem pillId={pillId} size={60} />
      </View>
      <Text variant="subtitle" color="onContainer">
        {title}
      </Text>
      <Text variant="small" color="onContainer" style={styles.pillStatus}>
        {status}
      </Text>
      <View aria-hidden style={styles.pillProgress}>
        <SegmentedProgress
          label={setTotal}
          filledCount={completedSetCount}
          segmentCount={SETS_PER_PILL}
        />
      </View>
    </ScalePressable>
  );
};
