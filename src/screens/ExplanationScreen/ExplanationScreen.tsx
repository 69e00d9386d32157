import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {
  ReplayComparison,
  ResultPage,
  useExplanationQuery,
} from '../../entities/attempt';
import type {RouteProps} from '../../shared/routes';
import {
  AreaTheme,
  QueryFallback,
  Text,
  type SkeletonRow,
} from '../../shared/ui';
import {SceneCard} from './components/SceneCard';
import {TraitChart} from './components/TraitChart';
import {useExplanationStyles} from './styles';

const SKELETON_ROWS: SkeletonRow[] = [
  {height: 32, width: '65%'},
  {height: 260},
  {height: 32, width: '45%'},
  {height: 300},
];

export const ExplanationScreen: FC<RouteProps<'Explanation'>> = ({
  route: {params},
}) => {
  const {t} = useTranslation();
  const styles = useExplanationStyles();
  const explanationQuery = useExplanationQuery(params.attemptId);
  const explanation = explanationQuery.data;

  return (
    <AreaTheme pillId={params.pillId} hasNeutralBackground>
      <ResultPage {...params} title={t('result.explanation.title')}>
        {explanation ? (
          <>
            <Text role="heading" variant="title" style={styles.sectionTitle}>
              {t('result.explanation.traitsTitle')}
            </Text>
            <TraitChart traitScores={explanation.traitScores} />
            <ReplayComparison attemptId={params.attemptId} />
            <Text role="heading" variant="title" style={styles.sectionTitle}>
              {t('result.explanation.scenesTitle')}
            </Text>
            {explanation.scenes.map(scene => (
              <SceneCard
                key={scene.questionId}
                pillId={params.pillId}
                scene={scene}
              />
            ))}
          </>
        ) : (
          <QueryFallback
            query={explanationQuery}
            skeletonRows={SKELETON_ROWS}
          />
        )}
      </ResultPage>
    </AreaTheme>
  );
};
