import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {GenerationWait} from '../../../features/generation-progress';
import type {QueuedWrite} from '../../../features/offline-queue';
import {useIsOnline} from '../../../shared/lib/useIsOnline';
import {useRootNavigation} from '../../../shared/routes';
import {Button, StateMessage} from '../../../shared/ui';

interface QueuedAttemptStatusProps {
  write: QueuedWrite;
}

export const QueuedAttemptStatus: FC<QueuedAttemptStatusProps> = ({write}) => {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const homeButton = (
    <Button label={t('generation.backToHome')} onPress={navigation.popToTop} />
  );

  if (write.isRejected) {
    return (
      <StateMessage
        illustration="error"
        title={t('common.loadError.title')}
        message={t('home.rejectedWrites.attempt')}>
        {homeButton}
      </StateMessage>
    );
  }
  if (isOnline && write.failureCount === 0) {
    return <GenerationWait title={t('generation.cardTitle')} />;
  }
  return (
    <StateMessage
      illustration="offline"
      title={t('generation.offlineTitle')}
      message={t(
        isOnline ? 'generation.unsentMessage' : 'generation.offlineMessage',
      )}>
      {homeButton}
    </StateMessage>
  );
};
