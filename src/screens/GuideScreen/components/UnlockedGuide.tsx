import {useQueryClient} from '@tanstack/react-query';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {ResultPage} from '../../../entities/attempt';
import {cacheGuideResult, useGuideQuery} from '../../../entities/guide';
import {ListenControl} from '../../../features/audio-playback';
import {GenerationProgress} from '../../../features/generation-progress';
import {zGuideResult} from '../../../shared/api';
import type {AttemptParams} from '../../../shared/routes';
import {QueryFallback, type SkeletonRow} from '../../../shared/ui';
import {GuideSections} from './GuideSections';

const SKELETON_ROWS: SkeletonRow[] = [
  {height: 32, width: '40%'},
  {height: 220},
  {height: 220},
  {height: 220},
];

export const UnlockedGuide: FC<AttemptParams> = ({pillId, attemptId}) => {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const guideQuery = useGuideQuery(attemptId);
  const guide = guideQuery.data?.guide;

  return (
    <ResultPage
      pillId={pillId}
      attemptId={attemptId}
      title={t('guide.title')}
      footer={guide && <ListenControl audioUrl={guide.audioUrl} />}>
      {guide && <GuideSections guide={guide} />}
      {guide === undefined && (
        <QueryFallback query={guideQuery} skeletonRows={SKELETON_ROWS} />
      )}
      {guide === null && (
        <GenerationProgress
          title={t('generation.guideTitle')}
          hasFailed={guideQuery.data?.status === 'failed'}
          resourcePath={`/attempts/${attemptId}/guide`}
          resultSchema={zGuideResult}
          onResult={guideResult =>
            cacheGuideResult(queryClient, attemptId, guideResult)
          }
        />
      )}
    </ResultPage>
  );
};
