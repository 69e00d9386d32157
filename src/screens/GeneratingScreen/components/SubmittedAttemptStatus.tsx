import {useQueryClient} from '@tanstack/react-query';
import {useEffect, type FC} from 'react';
import {useTranslation} from 'react-i18next';

import {cacheAttempt, useAttemptQuery} from '../../../entities/attempt';
import {refreshHome} from '../../../entities/home';
import {GenerationProgress} from '../../../features/generation-progress';
import {zAttempt} from '../../../shared/api';
import {useRootNavigation, type AttemptParams} from '../../../shared/routes';
import {useServices} from '../../../shared/services';

export const SubmittedAttemptStatus: FC<AttemptParams> = ({
  pillId,
  attemptId,
}) => {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const navigation = useRootNavigation();
  const queryClient = useQueryClient();
  const status = useAttemptQuery(attemptId).data?.status;

  useEffect(() => {
    if (status === 'generated') {
      haptics.playFeedback('success');
      void refreshHome(queryClient);
      navigation.replace('ResultCard', {pillId, attemptId});
    }
  }, [status, haptics, queryClient, navigation, pillId, attemptId]);

  return (
    <GenerationProgress
      title={t('generation.cardTitle')}
      hasFailed={status === 'failed'}
      resourcePath={`/attempts/${attemptId}`}
      resultSchema={zAttempt}
      onResult={attempt => cacheAttempt(queryClient, attempt)}
    />
  );
};
