import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {useHomeQuery} from '../../entities/home';
import {findPill, SETS_PER_PILL, usePillsQuery} from '../../entities/pill';
import type {RouteProps} from '../../shared/routes';
import {
  AreaTheme,
  QueryFallback,
  Screen,
  ScreenHeader,
  type SkeletonRow,
} from '../../shared/ui';
import {PillOverview} from './components/PillOverview';

const SKELETON_ROWS: SkeletonRow[] = [
  {height: 180},
  {height: 56, width: '60%'},
  ...Array<SkeletonRow>(SETS_PER_PILL).fill({height: 86}),
];

export const PillDetailScreen: FC<RouteProps<'PillDetail'>> = ({route}) => {
  const {t} = useTranslation();
  const {pillId} = route.params;
  const pillsQuery = usePillsQuery();
  const pill = findPill(pillsQuery.data, pillId);
  const progress = useHomeQuery().data?.pills.find(({id}) => id === pillId);

  return (
    <AreaTheme pillId={pillId} hasNeutralBackground>
      {pill && progress ? (
        <PillOverview pill={pill} progress={progress} />
      ) : (
        <Screen header={<ScreenHeader title={t(`pill.titles.${pillId}`)} />}>
          <QueryFallback query={pillsQuery} skeletonRows={SKELETON_ROWS} />
        </Screen>
      )}
    </AreaTheme>
  );
};
