import type {FC} from 'react';

import {PaywallRedirect, useIsPillUnlocked} from '../../entities/entitlement';
import {findPill, isFreeSet, usePillsQuery} from '../../entities/pill';
import type {RouteProps} from '../../shared/routes';
import {
  AreaTheme,
  QueryFallback,
  Screen,
  ScreenHeader,
  type SkeletonRow,
} from '../../shared/ui';
import {ScenarioPlayer} from './components/ScenarioPlayer';

const SKELETON_ROWS: SkeletonRow[] = [
  {height: 220},
  {height: 76},
  ...Array<SkeletonRow>(4).fill({height: 52}),
];

export const QuizScreen: FC<RouteProps<'Quiz'>> = ({route: {params}}) => {
  const {pillId, setIndex} = params;
  const isPillUnlocked = useIsPillUnlocked(pillId);
  const pillsQuery = usePillsQuery();
  const set = findPill(pillsQuery.data, pillId)?.sets.find(
    ({index}) => index === setIndex,
  );

  if (!isPillUnlocked && !isFreeSet(setIndex)) {
    return (
      <PaywallRedirect
        offer={{kind: 'pill', pillId}}
        destination={{name: 'Quiz', params}}
      />
    );
  }
  return (
    <AreaTheme pillId={pillId}>
      {set && set.questions.length > 0 ? (
        <ScenarioPlayer pillId={pillId} set={set} />
      ) : (
        <Screen header={<ScreenHeader dismissal="close" />}>
          <QueryFallback query={pillsQuery} skeletonRows={SKELETON_ROWS} />
        </Screen>
      )}
    </AreaTheme>
  );
};
