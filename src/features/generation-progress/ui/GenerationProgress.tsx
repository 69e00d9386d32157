import {useMutation} from '@tanstack/react-query';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApi} from '../../../shared/api';
import {useIsOnline} from '../../../shared/lib/useIsOnline';
import {Button, ErrorText, StateMessage} from '../../../shared/ui';
import {GenerationWait} from './GenerationWait';

interface GenerationProgressProps<Result> {
  title: string;
  hasFailed: boolean;
  /** The resource that has `/retry` and `/template-result` routes. */
  resourcePath: string;
  resultSchema: {parse(body: unknown): Result};
  onResult: (result: Result) => void;
}

type RecoveryAction = 'retry' | 'template-result';

const WAIT_TIMEOUT_MS = 30_000;

/** The waiting, offline and failed states of text that the server is writing. */
export const GenerationProgress = <Result,>({
  title,
  hasFailed,
  resourcePath,
  resultSchema,
  onResult,
}: GenerationProgressProps<Result>): ReactElement => {
  const {t} = useTranslation();
  const api = useApi();
  const isOnline = useIsOnline();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isWaiting = isOnline && !hasFailed && !hasTimedOut;

  const recovery = useMutation({
    mutationFn: (action: RecoveryAction) =>
      api.sendRequest({
        method: 'POST',
        path: `${resourcePath}/${action}`,
        schema: resultSchema,
      }),
    onSuccess: result => {
      setHasTimedOut(false);
      onResult(result);
    },
  });
  const pendingAction = recovery.isPending ? recovery.variables : undefined;

  useEffect(() => {
    if (isWaiting) {
      const timer = setTimeout(() => setHasTimedOut(true), WAIT_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [isWaiting]);

  if (isWaiting) {
    return <GenerationWait title={title} />;
  }
  if (!isOnline) {
    return (
      <StateMessage
        illustration="offline"
        title={t('generation.offlineTitle')}
        message={t('generation.offlineMessage')}
      />
    );
  }
  return (
    <StateMessage
      illustration="error"
      title={t('generation.failedTitle')}
      message={t('generation.failedMessage')}>
      <Button
        label={t('common.retry')}
        isLoading={pendingAction === 'retry'}
        onPress={() => recovery.mutate('retry')}
      />
      <Button
        label={t('generation.useTemplate')}
        appearance="outlined"
        isLoading={pendingAction === 'template-result'}
        onPress={() => recovery.mutate('template-result')}
      />
      {recovery.isError && <ErrorText message={t('generation.requestError')} />}
    </StateMessage>
  );
};
