import type { ConnectivityService } from '../../src/services/ConnectivityService';

export const browserConnectivity: ConnectivityService = {
  onChange: (listener) => {
    const controller = new AbortController();
    const reportState = (): void => {
      listener(navigator.onLine);
    };
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    if (!navigator.onLine) reportState();
    return () => {
      controller.abort();
    };
  },
};
