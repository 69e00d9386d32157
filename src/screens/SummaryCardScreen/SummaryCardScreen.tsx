import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {useHomeQuery} from '../../entities/home';
import {ShareStoryButton, StoryPreview} from '../../features/card-sharing';
import type {RouteProps} from '../../shared/routes';
import {Button, Screen, ScreenHeader} from '../../shared/ui';
import {SummaryStory} from './components/SummaryStory';

export const SummaryCardScreen: FC<RouteProps<'SummaryCard'>> = ({
  navigation,
}) => {
  const {t} = useTranslation();
  const pills = useHomeQuery().data?.pills ?? [];
  const story = <SummaryStory pills={pills} />;

  return (
    <Screen
      header={<ScreenHeader title={t('book.summary.screenTitle')} />}
      footer={
        pills.some(pill => pill.newestResult) ? (
          <ShareStoryButton fileBaseName="octavo-eight-sides" story={story} />
        ) : (
          <Button label={t('book.choosePill')} onPress={navigation.popToTop} />
        )
      }>
      <StoryPreview>{story}</StoryPreview>
    </Screen>
  );
};
