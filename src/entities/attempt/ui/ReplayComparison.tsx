import moment from 'moment';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {Card, Text} from '../../../shared/ui';
import {describeComparison} from '../lib/describeComparison';
import {useExplanationQuery} from '../model/attemptQueries';

interface ReplayComparisonProps {
  attemptId: string;
}

/** What changed since the previous play of the same set. Renders nothing for a first play. */
export const ReplayComparison: FC<ReplayComparisonProps> = ({attemptId}) => {
  const {t} = useTranslation();
  const comparison = useExplanationQuery(attemptId).data?.comparison;

  if (!comparison) {
    return null;
  }
  return (
    <Card>
      <Text variant="caption" color="primary">
        {t('result.comparison.caption', {
          date: moment(comparison.previousSubmittedAt).format('D MMMM'),
        })}
      </Text>
      <Text variant="readingSmall">{describeComparison(comparison)}</Text>
    </Card>
  );
};
