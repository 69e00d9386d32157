import NetInfo from '@react-native-community/netinfo';

import type {NetworkMonitor} from '../services';

export function createNetworkMonitor(): NetworkMonitor {
  // The default configuration polls a Google host to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    // An unknown state (null) counts as online, so that requests are attempted.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
