import type {FC} from 'react';

import type {RouteProps} from '../../shared/routes';
import {AreaTheme, Screen, ScreenHeader} from '../../shared/ui';
import {useQueuedWrites} from '../../features/offline-queue';
import {QueuedAttemptStatus} from './components/QueuedAttemptStatus';
import {SubmittedAttemptStatus} from './components/SubmittedAttemptStatus';

export const GeneratingScreen: FC<RouteProps<'Generating'>> = ({
  route: {params},
}) => {
  const queuedWrite = useQueuedWrites(
    write => write.resourceId === params.attemptId,
  ).at(0);

  return (
    <AreaTheme pillId={params.pillId}>
      <Screen header={<ScreenHeader dismissal="close" />}>
        {queuedWrite ? (
          <QueuedAttemptStatus write={queuedWrite} />
        ) : (
          <SubmittedAttemptStatus {...params} />
        )}
      </Screen>
    </AreaTheme>
  );
};
