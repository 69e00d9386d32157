import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../../shared/routes';
import {Button, Skeleton, type SkeletonRow} from '../../../shared/ui';
import type {CapsuleStatus} from '../hooks/useCapsuleOpening';
import {CapsuleTask} from './CapsuleTask';

interface CapsuleActionsProps {
  status: CapsuleStatus;
}

const SKELETON_ROWS: SkeletonRow[] = [{height: 76}, {height: 168}];

export const CapsuleActions: FC<CapsuleActionsProps> = ({status}) => {
  const {t} = useTranslation();
  const navigation = useRootNavigation();

  switch (status.phase) {
    case 'opening':
      return <Skeleton rows={SKELETON_ROWS} />;
    case 'opened':
      return <CapsuleTask capsule={status.capsule} />;
    case 'closed':
      return (
        <Button
          label={t('daily.capsule.closed.open')}
          onPress={status.openCapsule}
        />
      );
    case 'failed':
      return <Button label={t('common.retry')} onPress={status.openCapsule} />;
    case 'locked':
      return (
        <>
          <Button
            label={t('daily.capsule.locked.reread')}
            appearance="outlined"
            onPress={() => navigation.navigate('CapsuleHistory')}
          />
          <Button
            label={t('daily.capsule.locked.unlock')}
            onPress={() =>
              navigation.navigate('Paywall', {offer: {kind: 'capsule'}})
            }
          />
        </>
      );
  }
};
