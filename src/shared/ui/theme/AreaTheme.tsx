import {useMemo, type FC, type PropsWithChildren} from 'react';

import type {PillId} from '../../api';
import {getDarkAreaColors, getLightAreaColors} from './colors';
import {areaTones} from './palette';
import {ThemeContext, useTheme} from './theme';

interface AreaThemeProps extends PropsWithChildren {
  pillId: PillId;
  /** Keeps the background and outline of the enclosing theme. */
  hasNeutralBackground?: boolean;
}

/** Maps the colour roles of its subtree to one life area's tones. */
export const AreaTheme: FC<AreaThemeProps> = ({
  pillId,
  hasNeutralBackground = false,
  children,
}) => {
  const {
    isDark,
    colors: {background, outline},
  } = useTheme();

  const theme = useMemo(() => {
    const getColors = isDark ? getDarkAreaColors : getLightAreaColors;
    const colors = getColors(areaTones[pillId]);
    return {
      isDark,
      colors: hasNeutralBackground ? {...colors, background, outline} : colors,
    };
  }, [isDark, pillId, hasNeutralBackground, background, outline]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
};
