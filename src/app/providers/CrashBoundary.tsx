import type {FC, PropsWithChildren} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {useSessionManager} from '../../features/session';
import {Button, defineStyles, spacing, StateMessage} from '../../shared/ui';

const CrashMessage: FC<FallbackProps> = ({resetErrorBoundary}) => {
  const {t} = useTranslation();
  const styles = useCrashStyles();
  const {getStatus, restoreSession} = useSessionManager();

  // Cached responses are the only stored data that is not validated on read, and can be fetched again.
  const handleRestart = async (): Promise<void> => {
    const status = getStatus();
    if (status.phase === 'signedIn') {
      await Promise.allSettled([
        status.session.records.closeAndClear('queries'),
      ]);
    }
    await restoreSession();
    resetErrorBoundary();
  };

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <StateMessage
          illustration="error"
          title={t('common.crash.title')}
          message={t('common.crash.message')}>
          <Button
            label={t('common.crash.restart')}
            onPress={() => void handleRestart()}
          />
        </StateMessage>
      </ScrollView>
    </SafeAreaView>
  );
};

export const CrashBoundary: FC<PropsWithChildren> = ({children}) => (
  <ErrorBoundary FallbackComponent={CrashMessage}>{children}</ErrorBoundary>
);

const useCrashStyles = defineStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flexGrow: 1, padding: spacing.gutter},
}));
