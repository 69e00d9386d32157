import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo, type FC, type PropsWithChildren} from 'react';

import {useTheme} from '../../shared/ui';

export const ThemedNavigationContainer: FC<PropsWithChildren> = ({
  children,
}) => {
  const {isDark, colors} = useTheme();

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...DefaultTheme.colors,
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.outline,
      },
    }),
    [isDark, colors],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      {children}
    </NavigationContainer>
  );
};
