import {useMemo, type FC, type PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import {mapToMaterialTheme} from './materialTheme';
import {darkTheme, lightTheme, ThemeContext} from './theme';

export const SystemTheme: FC<PropsWithChildren> = ({children}) => {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const materialTheme = useMemo(() => mapToMaterialTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={materialTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
};
