import type { PushDevice, PushTarget } from '@clubroom/domain';
import { noop } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { PushService } from '../../src/services/push/PushService';

/** One device. Like expo-notifications, it reports its token after every `register` call. */
export function createTestPushService() {
  let token: string = randomUUID();
  let tokenListener: (device: PushDevice) => void = noop;
  let receiveListener: (target: PushTarget) => boolean = () => false;

  function emitToken(): PushDevice {
    const device = { token, platform: 'ios' } as const;
    tokenListener(device);
    return device;
  }

  const service: PushService = {
    register: async () => emitToken(),
    unregister: async () => undefined,
    dismiss: async () => undefined,
    dismissAll: async () => undefined,
    setBadgeCount: async () => undefined,
    onOpen: () => noop,
    onTokenChange: (listener) => {
      tokenListener = listener;
      return () => (tokenListener = noop);
    },
    onReceive: (listener) => {
      receiveListener = listener;
      return () => (receiveListener = () => false);
    },
  };

  return {
    ...service,
    getToken: () => token,
    isPushShown: (target: PushTarget) => receiveListener(target),
    rotateToken: () => {
      token = randomUUID();
      emitToken();
    },
  };
}
