import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {useCapsuleHistory} from '../../entities/capsule';
import {PagedList, Screen, ScreenHeader, StateMessage} from '../../shared/ui';
import {PastCapsule} from './components/PastCapsule';

export const CapsuleHistoryScreen: FC = () => {
  const {t} = useTranslation();
  const history = useCapsuleHistory();

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('daily.capsule.history.title')} />}>
      <PagedList
        history={history}
        estimatedRowHeight={300}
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
