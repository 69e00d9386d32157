import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import type {NetworkMonitor} from '../../shared/services';

/** Reports connectivity and foreground changes to TanStack Query, which the offline queue also follows. */
export function useDeviceSignals(network: NetworkMonitor): void {
  useEffect(
    () => network.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    [network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
