import type {FC, PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {AttemptParams} from '../../../shared/routes';
import {
  defineStyles,
  radii,
  Screen,
  ScreenHeader,
  sizes,
  spacing,
  Text,
  useIsCompactWindow,
  useIsTextLarge,
} from '../../../shared/ui';
import {PillEmblem} from '../../pill';
import {useAttemptQuery} from '../model/attemptQueries';

interface ResultPageProps extends AttemptParams, PropsWithChildren {
  title: string;
  footer?: ReactNode;
}

/** A screen about one result, headed by its pill, set and card title. */
export const ResultPage: FC<ResultPageProps> = ({
  pillId,
  attemptId,
  title,
  footer,
  children,
}) => {
  const {t} = useTranslation();
  const isCompact = useIsCompactWindow();
  const isTextLarge = useIsTextLarge();
  const styles = useResultPageStyles();
  const insets = useSafeAreaInsets();
  const attempt = useAttemptQuery(attemptId).data;

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      backdrop={
        <View
          style={[styles.headerBackground, {height: insets.top + sizes.header}]}
        />
      }
      footer={footer}>
      <View style={[styles.headerBackground, styles.banner]}>
        <View style={styles.bannerTexts}>
          {attempt?.card && (
            <>
              <Text variant="caption" color="onContainer">
                {t('pill.resultCaption', {
                  pill: t(`pill.titles.${pillId}`),
                  setIndex: attempt.setIndex,
                })}
              </Text>
              <Text
                role="heading"
                variant={isCompact ? 'title' : 'display'}
                color="onContainer">
                {attempt.card.title}
              </Text>
            </>
          )}
        </View>
        {!isTextLarge && <PillEmblem pillId={pillId} size={56} />}
      </View>
      {children}
    </Screen>
  );
};

const useResultPageStyles = defineStyles(({colors}) => ({
  headerBackground: {backgroundColor: colors.container},
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: -spacing.gutter,
    padding: spacing.gutter,
    paddingTop: spacing.xxs,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  bannerTexts: {flex: 1},
}));
