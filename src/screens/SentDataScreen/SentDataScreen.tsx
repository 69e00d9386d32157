import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {useHomeQuery} from '../../entities/home';
import {
  describeWriter,
  SentDataSummary,
  useUser,
} from '../../features/user-settings';
import {Screen, ScreenHeader, Text} from '../../shared/ui';
import {SentDataExample} from './components/SentDataExample';

export const SentDataScreen: FC = () => {
  const {t} = useTranslation();
  const provider = useUser()?.languageServiceProvider ?? null;
  const playedPill = useHomeQuery().data?.pills.find(pill => pill.newestResult);

  return (
    <Screen header={<ScreenHeader title={t('consent.toggleLabel')} />}>
      <Text color="secondaryText">{describeWriter(provider)}</Text>
      <SentDataSummary />
      {playedPill?.newestResult && (
        <SentDataExample
          pillId={playedPill.id}
          result={playedPill.newestResult}
        />
      )}
    </Screen>
  );
};
