import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {useCapsuleHistoryQuery} from '../../entities/capsule';
import {PagedList, Screen, ScreenHeader, StateMessage} from '../../shared/ui';
import {PastCapsule} from './components/PastCapsule';

export const CapsuleHistoryScreen: FC = () => {
  const {t} = useTranslation();
  const historyQuery = useCapsuleHistoryQuery();

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('daily.capsule.history.title')} />}>
      <PagedList
        query={historyQuery}
        skeletonRowHeight={300}
        renderItem={capsule => <PastCapsule capsule={capsule} />}
        emptyState={
          <StateMessage
            illustration="empty"
            title={t('daily.capsule.history.emptyTitle')}
            message={t('daily.capsule.history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};
