import type {TFunction} from 'i18next';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {
  getCurrentCapsuleSummary,
  ToyCapsule,
  type ToyCapsuleState,
} from '../../../entities/capsule';
import {formatLongDate} from '../../../entities/daily';
import {useIsCapsuleDone} from '../../../features/capsule-completion';
import type {CapsuleSummary, Home} from '../../../shared/api';
import {useCurrentTime} from '../../../shared/lib/useCurrentTime';
import {useRootNavigation} from '../../../shared/routes';
import {
  darkTheme,
  defineStyles,
  palette,
  radii,
  ScalePressable,
  spacing,
  Text,
  ThemeContext,
  useIsCompactWindow,
  useIsTextLarge,
} from '../../../shared/ui';

interface CapsuleTileProps {
  home: Home;
}

const PICTURE_WIDTH_RATIO = 0.26;

const PICTURE_STATES: Record<CapsuleSummary['state'], ToyCapsuleState> = {
  available: 'closed',
  opened: 'open',
  locked: 'locked',
};

function describeQuota(
  t: TFunction,
  {state, remainingCount, nextFreeDate}: CapsuleSummary,
): string {
  if (nextFreeDate !== null) {
    const date = formatLongDate(nextFreeDate);
    return state === 'locked'
      ? t('daily.capsule.tile.lockedUntil', {date})
      : t('daily.capsule.tile.nextFree', {date});
  }
  if (remainingCount !== null) {
    return t('daily.capsule.tile.remaining', {remainingCount});
  }
  return t(
    `daily.capsule.tile.${state === 'opened' ? 'reopenHint' : 'openHint'}`,
  );
}

export const CapsuleTile: FC<CapsuleTileProps> = ({home}) => {
  const {t} = useTranslation();
  const styles = useCapsuleTileStyles();
  const navigation = useRootNavigation();
  const {width} = useWindowDimensions();
  const isCompact = useIsCompactWindow();
  const isTextLarge = useIsTextLarge();
  const summary = getCurrentCapsuleSummary(home, useCurrentTime());
  const isDone = useIsCapsuleDone(summary.today?.id);

  const caption = t('daily.capsule.today');
  const title = t(`daily.capsule.tile.${isDone ? 'done' : summary.state}`);
  const quota = describeQuota(t, summary);

  return (
    <ScalePressable
      aria-label={`${caption}, ${title}, ${quota}`}
      onPress={() => navigation.navigate('Capsule')}
      style={styles.tile}>
      <ThemeContext value={darkTheme}>
        <View style={styles.texts}>
          <Text variant="caption" style={styles.caption}>
            {caption}
          </Text>
          <Text variant={isCompact ? 'subtitle' : 'title'}>{title}</Text>
          <Text variant="small" color="secondaryText">
            {quota}
          </Text>
        </View>
      </ThemeContext>
      {!isTextLarge && (
        <ToyCapsule
          size={Math.round(width * PICTURE_WIDTH_RATIO)}
          state={PICTURE_STATES[summary.state]}
        />
      )}
    </ScalePressable>
  );
};

const useCapsuleTileStyles = defineStyles(({colors}) => ({
  tile: {
    minHeight: 132,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    paddingLeft: spacing.gutter,
    borderRadius: radii.tile,
    backgroundColor: colors.inkSurface,
  },
  texts: {flex: 1, gap: spacing.xxs},
  caption: {color: palette.accent},
}));
