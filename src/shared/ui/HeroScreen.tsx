import type {FC, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Screen, type ScreenProps} from './Screen';
import {defineStyles, palette, radii, sizes, spacing} from './theme';
import {VerticalGradient} from './VerticalGradient';

interface HeroScreenProps extends Pick<
  ScreenProps,
  'header' | 'footer' | 'hasTallFooter' | 'children'
> {
  picture: ReactNode;
  /** Points needed below the picture; the picture takes the rest of the window. */
  sheetHeight: number;
}

const MIN_PICTURE_HEIGHT = 160;

/** A screen whose content is a sheet that scrolls over a fixed picture. */
export const HeroScreen: FC<HeroScreenProps> = ({
  picture,
  sheetHeight,
  header,
  footer,
  hasTallFooter,
  children,
}) => {
  const styles = useHeroScreenStyles();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const pictureHeight = Math.max(
    height - sheetHeight - insets.bottom,
    MIN_PICTURE_HEIGHT + insets.top,
  );
  const sheetOffset = pictureHeight - insets.top - (header ? sizes.header : 0);

  return (
    <Screen
      header={header}
      footer={footer}
      hasTallFooter={hasTallFooter}
      statusBarStyle="light"
      contentStyle={[styles.content, {paddingTop: sheetOffset}]}
      backdrop={
        <View style={{height: pictureHeight + radii.sheet}}>
          {picture}
          <View style={[styles.statusBarScrim, {height: insets.top * 2}]}>
            <VerticalGradient
              topColor={palette.ink}
              bottomColor={palette.ink}
              bottomOpacity={0}
            />
          </View>
        </View>
      }>
      <View style={styles.sheet}>{children}</View>
    </Screen>
  );
};

const useHeroScreenStyles = defineStyles(({colors}) => ({
  content: {paddingHorizontal: 0, paddingBottom: 0},
  statusBarScrim: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 0,
    opacity: 0.45,
  },
  sheet: {
    flexGrow: 1,
    padding: spacing.gutter,
    paddingBottom: spacing.sm,
    gap: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
