import type {FC, PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Path, SvgXml} from 'react-native-svg';

import type {RainbowSlot} from '../../../shared/api';
import {
  darkTheme,
  defineStyles,
  lightTheme,
  Screen,
  ScreenHeader,
  sizes,
  spacing,
  ThemeContext,
  useTheme,
} from '../../../shared/ui';
import {drawSky} from '../lib/drawSky';

interface SkyScreenProps extends PropsWithChildren {
  slot: RainbowSlot;
  footer?: ReactNode;
}

const SKY_HEIGHT_RATIO = 0.35;
const MIN_SKY_HEIGHT = 216;
const WAVE_HEIGHT = 24;

/** A screen whose content scrolls over the sky of `slot`. */
export const SkyScreen: FC<SkyScreenProps> = ({slot, footer, children}) => {
  const {t} = useTranslation();
  const {isDark, colors} = useTheme();
  const styles = useSkyScreenStyles();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const skyHeight = Math.max(
    Math.round(height * SKY_HEIGHT_RATIO),
    MIN_SKY_HEIGHT,
  );
  const isSkyDark = isDark || slot === 'evening';

  return (
    <Screen
      statusBarStyle={isSkyDark ? 'light' : 'dark'}
      header={
        <ThemeContext value={isSkyDark ? darkTheme : lightTheme}>
          <ScreenHeader title={t('daily.rainbow.title')} />
        </ThemeContext>
      }
      backdrop={
        <SvgXml
          aria-hidden
          xml={drawSky(slot, isDark)}
          width="100%"
          height={skyHeight}
          preserveAspectRatio="xMidYMax slice"
        />
      }
      footer={footer}
      contentStyle={[
        styles.content,
        {paddingTop: skyHeight - insets.top - sizes.header - WAVE_HEIGHT},
      ]}>
      <Svg
        aria-hidden
        width="100%"
        height={WAVE_HEIGHT}
        viewBox="0 0 400 24"
        preserveAspectRatio="none">
        <Path d="M0 14Q90-6 200 10T400 12v12H0z" fill={colors.background} />
      </Svg>
      <View style={styles.sheet}>{children}</View>
    </Screen>
  );
};

const useSkyScreenStyles = defineStyles(({colors}) => ({
  content: {paddingHorizontal: 0, paddingBottom: 0, gap: 0},
  sheet: {
    flexGrow: 1,
    // Overlaps the wave, so that pixel rounding leaves no gap.
    marginTop: -1,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    gap: spacing.sm,
    backgroundColor: colors.background,
  },
}));
