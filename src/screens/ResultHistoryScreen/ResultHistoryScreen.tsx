import {useQueryClient} from '@tanstack/react-query';
import moment from 'moment';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {
  cacheAttempt,
  formatTraits,
  useAttemptHistoryQuery,
} from '../../entities/attempt';
import {SceneImage} from '../../entities/pill';
import type {Attempt} from '../../shared/api';
import type {RouteProps} from '../../shared/routes';
import {
  ArchFrame,
  AreaTheme,
  NavigationRow,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../shared/ui';

export const ResultHistoryScreen: FC<RouteProps<'ResultHistory'>> = ({
  route,
  navigation,
}) => {
  const {t} = useTranslation();
  const {pillId} = route.params;
  const queryClient = useQueryClient();
  const historyQuery = useAttemptHistoryQuery(pillId);

  const handleOpen = (attempt: Attempt): void => {
    cacheAttempt(queryClient, attempt);
    navigation.navigate('ResultCard', {pillId, attemptId: attempt.id});
  };

  return (
    <AreaTheme pillId={pillId} hasNeutralBackground>
      <Screen
        isScrollable={false}
        header={
          <ScreenHeader
            title={t('result.history.title', {
              pill: t(`pill.titles.${pillId}`),
            })}
          />
        }>
        <PagedList
          query={historyQuery}
          skeletonRowHeight={90}
          renderItem={attempt =>
            attempt.card && (
              <NavigationRow
                leading={
                  <ArchFrame width={52} height={60}>
                    <SceneImage
                      pillId={pillId}
                      imageKey={attempt.card.imageKey}
                    />
                  </ArchFrame>
                }
                caption={t('result.history.rowCaption', {
                  setIndex: attempt.setIndex,
                  date: moment(attempt.submittedAt).format('D MMM YYYY'),
                })}
                title={attempt.card.title}
                description={formatTraits(attempt.card.traits)}
                onPress={() => handleOpen(attempt)}
              />
            )
          }
        />
      </Screen>
    </AreaTheme>
  );
};
