import {useQueryClient} from '@tanstack/react-query';
import moment from 'moment';
import {memo, useDeferredValue, type FC} from 'react';
import {useTranslation} from 'react-i18next';

import {cacheAttempt, formatTraits} from '../../../entities/attempt';
import {SceneImage} from '../../../entities/pill';
import type {Attempt} from '../../../shared/api';
import {useRootNavigation} from '../../../shared/routes';
import {ArchFrame, NavigationRow} from '../../../shared/ui';

interface ResultRowProps {
  attempt: Attempt;
}

export const ResultRow: FC<ResultRowProps> = memo(({attempt}) => {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const queryClient = useQueryClient();
  const {pillId, card} = attempt;
  // The list's first frame does not wait for a scene in every row.
  const hasScene = useDeferredValue(true, false);

  const handleOpen = (): void => {
    cacheAttempt(queryClient, attempt);
    navigation.navigate('ResultCard', {pillId, attemptId: attempt.id});
  };

  if (!card) {
    return null;
  }
  return (
    <NavigationRow
      leading={
        <ArchFrame width={52} height={60}>
          {hasScene && <SceneImage pillId={pillId} imageKey={card.imageKey} />}
        </ArchFrame>
      }
      caption={t('result.history.rowCaption', {
        setIndex: attempt.setIndex,
        date: moment(attempt.submittedAt).format('D MMM YYYY'),
      })}
      title={card.title}
      description={formatTraits(card.traits)}
      onPress={handleOpen}
    />
  );
});
