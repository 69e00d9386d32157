import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {useAttemptHistory} from '../../entities/attempt';
import type {RouteProps} from '../../shared/routes';
import {AreaTheme, PagedList, Screen, ScreenHeader} from '../../shared/ui';
import {ResultRow} from './components/ResultRow';

export const ResultHistoryScreen: FC<RouteProps<'ResultHistory'>> = ({
  route,
}) => {
  const {t} = useTranslation();
  const {pillId} = route.params;
  const history = useAttemptHistory(pillId);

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
          history={history}
          estimatedRowHeight={90}
          renderItem={attempt => <ResultRow attempt={attempt} />}
        />
      </Screen>
    </AreaTheme>
  );
};
