import {useState, type FC} from 'react';

import {useBookQuery} from '../../entities/book';
import {PaywallRedirect, useAccess} from '../../entities/entitlement';
import type {RouteProps} from '../../shared/routes';
import {
  darkTheme,
  lightTheme,
  QueryFallback,
  Screen,
  ScreenHeader,
  ThemeContext,
  useTheme,
  type SkeletonRow,
} from '../../shared/ui';
import {AppearanceSheet} from './components/AppearanceSheet';
import {Reader} from './components/Reader';
import {useReaderPreferences} from './hooks/useReaderPreferences';

const SKELETON_ROWS = Array<SkeletonRow>(14).fill({height: 18});

export const ReaderScreen: FC<RouteProps<'Reader'>> = ({route: {params}}) => {
  const systemTheme = useTheme();
  const {hasBook} = useAccess();
  const bookQuery = useBookQuery();
  const [preferences, savePreferences] = useReaderPreferences();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!hasBook) {
    return (
      <PaywallRedirect
        offer={{kind: 'book'}}
        destination={{name: 'Reader', params}}
      />
    );
  }
  if (!bookQuery.data) {
    return (
      <Screen header={<ScreenHeader />}>
        <QueryFallback query={bookQuery} skeletonRows={SKELETON_ROWS} />
      </Screen>
    );
  }
  if (!preferences) {
    return null;
  }
  const themes = {system: systemTheme, light: lightTheme, dark: darkTheme};
  return (
    <ThemeContext value={themes[preferences.pageTheme]}>
      <Reader
        book={bookQuery.data}
        initialSectionId={params.sectionId}
        shouldListen={params.shouldListen ?? false}
        fontSize={preferences.fontSize}
        onOpenAppearance={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AppearanceSheet
          preferences={preferences}
          onChange={savePreferences}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ThemeContext>
  );
};
