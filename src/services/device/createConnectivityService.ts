import { SECOND_MS } from '@clubroom/domain';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { ConnectivityService } from '../ConnectivityService';

/** After this long in the background, the system may have closed the app's sockets. */
const SUSPENSION_THRESHOLD_MS = 10 * SECOND_MS;

function watchResumption(onResume: () => void): () => void {
  let backgroundedAtMs = Infinity;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') backgroundedAtMs = Date.now();
    if (state !== 'active') return;
    if (Date.now() - backgroundedAtMs >= SUSPENSION_THRESHOLD_MS) onResume();
    backgroundedAtMs = Infinity;
  });
  return () => subscription.remove();
}

export function createConnectivityService(): ConnectivityService {
  // The reachability check would call a third party's URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange: (listener) => {
      let previousNetwork: string | null = null;
      const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected, type }) => {
        if (isConnected === null) return;
        const network: string = isConnected ? type : 'offline';
        const isChange = previousNetwork === null ? !isConnected : network !== previousNetwork;
        previousNetwork = network;
        if (isChange) listener(isConnected);
      });
      const stopWatchingResumption = watchResumption(() => {
        if (previousNetwork !== 'offline') listener(true);
        // iOS reports no network change to a suspended app.
        void NetInfo.refresh();
      });
      return () => {
        stopWatchingNetwork();
        stopWatchingResumption();
      };
    },
  };
}
