import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {useHomeQuery} from '../../entities/home';
import {RejectedWriteNotices} from '../../features/offline-queue';
import {useIsOnline} from '../../shared/lib/useIsOnline';
import {Notice, QueryFallback, Screen, type SkeletonRow} from '../../shared/ui';
import {BookTile} from './components/BookTile';
import {CapsuleTile} from './components/CapsuleTile';
import {GreetingBar} from './components/GreetingBar';
import {PillSection} from './components/PillSection';
import {RainbowTile} from './components/RainbowTile';
import {SummaryTile} from './components/SummaryTile';
import {TileGrid} from './components/TileGrid';

const SKELETON_ROWS: SkeletonRow[] = [
  {height: 132},
  {height: 106, columnCount: 2},
  {height: 32, width: '50%'},
  ...Array<SkeletonRow>(4).fill({height: 140, columnCount: 2}),
];

export const HomeScreen: FC = () => {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const homeQuery = useHomeQuery();
  const home = homeQuery.data;

  return (
    <Screen header={<GreetingBar />}>
      <RejectedWriteNotices />
      {home ? (
        <>
          {!isOnline && (
            <Notice icon="cloud-off-outline" message={t('home.offline')} />
          )}
          <CapsuleTile home={home} />
          <TileGrid>
            <RainbowTile home={home} />
            <BookTile home={home} />
          </TileGrid>
          <PillSection pills={home.pills} />
          <SummaryTile home={home} />
        </>
      ) : (
        <QueryFallback query={homeQuery} skeletonRows={SKELETON_ROWS} />
      )}
    </Screen>
  );
};
