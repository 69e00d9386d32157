import {useMemo} from 'react';
import type {TextStyle, ViewStyle} from 'react-native';

import {useTheme, type Theme} from './theme';

/** Returns a hook that evaluates `getStyles` for the enclosing theme. */
export function defineStyles<
  const Styles extends Record<string, ViewStyle | TextStyle>,
>(getStyles: (theme: Theme) => Styles): () => Styles {
  return function useDefinedStyles(): Styles {
    const theme = useTheme();
    return useMemo(() => getStyles(theme), [theme]);
  };
}
