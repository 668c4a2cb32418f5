import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connection } from '../../ports/device';

/** Watches for as long as the app runs, so an entry makes only one. */
export function createConnection(): Connection {
  const listeners = new Set<(connected: boolean) => void>();
  let connected = true;

  // The library's reachability check would poll a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    // Unknown counts as connected: trying costs less than not sending.
    const next = state.isConnected !== false;
    if (next !== connected) {
      connected = next;
      listeners.forEach(listener => listener(next));
    }
  });
  // iOS reports no change that happens in the background.
  AppState.addEventListener('change', status => {
    if (status === 'active') {
      void NetInfo.refresh();
    }
  });

  return {
    isConnected: () => connected,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
