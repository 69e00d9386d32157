import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import type {PillId} from '../../../shared/api';
import {i18n} from '../../../shared/config';
import {useRootNavigation} from '../../../shared/routes';
import {
  IconBadge,
  IconButton,
  NavigationRow,
  type IconName,
} from '../../../shared/ui';
import {usePlaySet} from '../hooks/usePlaySet';
import type {SetSummary} from '../hooks/useSetSummaries';

interface SetRowProps {
  pillId: PillId;
  summary: SetSummary;
}

function describeSet({
  set,
  isLocked,
  draft,
  unfinishedAttempt,
  result,
}: SetSummary): {icon: IconName; status: string} {
  const {questionCount} = set;
  if (unfinishedAttempt) {
    return {
      icon: 'timer-sand',
      status: i18n.t(`pill.setStatus.${unfinishedAttempt.status}`),
    };
  }
  if (draft) {
    return {
      icon: 'bookmark-outline',
      status: i18n.t('pill.setStatus.draft', {
        position: draft.questionIndex + 1,
        questionCount,
      }),
    };
  }
  if (result) {
    return {
      icon: 'check',
      status: i18n.t('pill.setStatus.completed', {title: result.title}),
    };
  }
  return isLocked
    ? {
        icon: 'lock-outline',
        status: i18n.t('pill.setStatus.locked', {questionCount}),
      }
    : {
        icon: 'play',
        status: i18n.t('pill.setStatus.unplayed', {questionCount}),
      };
}

export const SetRow: FC<SetRowProps> = ({pillId, summary}) => {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const playSet = usePlaySet(pillId);
  const {set, draft, unfinishedAttempt, result} = summary;
  const {icon, status} = describeSet(summary);
  const isCompleted = result !== undefined && !draft && !unfinishedAttempt;

  const handlePress = (): void => {
    if (unfinishedAttempt) {
      navigation.navigate('Generating', {
        pillId,
        attemptId: unfinishedAttempt.attemptId,
      });
    } else if (isCompleted) {
      navigation.navigate('ResultCard', {pillId, attemptId: result.attemptId});
    } else {
      playSet(summary);
    }
  };

  return (
    <NavigationRow
      leading={<IconBadge name={icon} isFilled={isCompleted} />}
      caption={t('pill.setCaption', {setIndex: set.index})}
      title={set.title}
      description={status}
      onPress={handlePress}
      secondaryAction={
        isCompleted && (
          <IconButton
            icon="replay"
            label={t('pill.replaySet', {setIndex: set.index})}
            onPress={() => playSet(summary)}
          />
        )
      }
    />
  );
};
