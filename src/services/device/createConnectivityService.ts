import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityService } from '../ConnectivityService';

export function createConnectivityService(): ConnectivityService {
  // The reachability check would call a third party's URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange: (listener) => {
      let previousNetwork: string | null = null;
      return NetInfo.addEventListener(({ isConnected, type }) => {
        if (isConnected === null) return;
        const network = isConnected ? type : 'offline';
        const isChange = previousNetwork === null ? !isConnected : network !== previousNetwork;
        previousNetwork = network;
        if (isChange) listener(isConnected);
      });
    },
  };
}
