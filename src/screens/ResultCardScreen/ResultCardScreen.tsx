import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAttemptQuery} from '../../entities/attempt';
import {StoryPreview} from '../../features/card-sharing';
import {AiSourceLabel} from '../../features/content-report';
import type {RouteProps} from '../../shared/routes';
import {
  AreaTheme,
  Button,
  QueryFallback,
  Screen,
  ScreenHeader,
  type SkeletonRow,
} from '../../shared/ui';
import {CardActions} from './components/CardActions';
import {ResultStory} from './components/ResultStory';
import {styles} from './styles';

const SKELETON_ROWS: SkeletonRow[] = [
  {height: 500, width: '85%', alignSelf: 'center'},
  {height: 48, columnCount: 2},
  {height: 54},
];

export const ResultCardScreen: FC<RouteProps<'ResultCard'>> = ({
  route: {params},
  navigation,
}) => {
  const {t} = useTranslation();
  const {pillId, attemptId} = params;
  const attemptQuery = useAttemptQuery(attemptId);
  const card = attemptQuery.data?.card;

  return (
    <AreaTheme pillId={pillId}>
      <Screen
        header={<ScreenHeader title={t('result.title')} dismissal="close" />}
        hasTallFooter
        footer={card && <CardActions pillId={pillId} card={card} />}
        contentStyle={styles.content}>
        {card ? (
          <>
            <StoryPreview>
              <ResultStory pillId={pillId} card={card} />
            </StoryPreview>
            <View style={styles.links}>
              <Button
                label={t('result.openExplanation')}
                appearance="link"
                onPress={() => navigation.navigate('Explanation', params)}
              />
              <AiSourceLabel
                source={card.source}
                contentKind="card"
                contentId={card.id}
              />
            </View>
          </>
        ) : (
          <QueryFallback query={attemptQuery} skeletonRows={SKELETON_ROWS} />
        )}
      </Screen>
    </AreaTheme>
  );
};
