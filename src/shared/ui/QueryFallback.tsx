import type {UseQueryResult} from '@tanstack/react-query';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {Skeleton, type SkeletonRow} from './Skeleton';
import {StateMessage} from './StateMessage';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'isPaused' | 'isError' | 'isFetching'> & {
    refetch: () => unknown;
  };
  skeletonRows: SkeletonRow[];
}

/** The loading, offline or error state of a query that has no data. */
export const QueryFallback: FC<QueryFallbackProps> = ({
  query,
  skeletonRows,
}) => {
  const {t} = useTranslation();

  if (query.isPaused) {
    return (
      <StateMessage
        illustration="offline"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  if (query.isError) {
    return (
      <StateMessage
        illustration="error"
        title={t('common.loadError.title')}
        message={t('common.loadError.message')}>
        <Button
          label={t('common.retry')}
          isLoading={query.isFetching}
          onPress={query.refetch}
        />
      </StateMessage>
    );
  }
  return <Skeleton rows={skeletonRows} />;
};
