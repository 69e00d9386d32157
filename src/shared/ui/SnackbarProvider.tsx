import {useCallback, useState, type FC, type PropsWithChildren} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createRequiredContext} from '../lib/createRequiredContext';
import {radii, sizes, spacing} from './theme';

const [SnackbarContext, useShowSnackbar] =
  createRequiredContext<(message: string) => void>('SnackbarContext');

export {useShowSnackbar};

const DISPLAY_DURATION_MS = 3500;

/** Shows messages below the header, where they never cover a screen's primary action. */
export const SnackbarProvider: FC<PropsWithChildren> = ({children}) => {
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<string | null>(null);

  const showSnackbar = useCallback((nextMessage: string): void => {
    setMessage(nextMessage);
    AccessibilityInfo.announceForAccessibility(nextMessage);
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {message !== null && (
        <Snackbar
          key={message}
          visible
          duration={DISPLAY_DURATION_MS}
          onDismiss={() => setMessage(null)}
          wrapperStyle={{top: insets.top + sizes.touchTarget}}
          style={styles.snackbar}>
          {message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
};

const styles = StyleSheet.create({
  snackbar: {borderRadius: radii.row, marginHorizontal: spacing.gutter},
});
