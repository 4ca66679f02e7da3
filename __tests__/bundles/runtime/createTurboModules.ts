import { createStub } from './createStub';
import { WINDOW, type NativeHost } from './Device';

type Callback = (...args: unknown[]) => void;
type RequestBody = { string?: string };

/** Modules that must exist, and whose results the app does not need. */
const NO_OP_MODULE_NAMES = [
  'AccessibilityInfo',
  'AccessibilityManager',
  'ActionSheetManager',
  'AlertManager',
  'Appearance',
  'Clipboard',
  'DevMenu',
  'DevSettings',
  'DeviceEventManager',
  'FileReaderModule',
  'ImageLoader',
  'KeyboardController',
  'KeyboardObserver',
  'ModalManager',
  'NativeAnimatedModule',
  'NativeAnimatedTurboModule',
  'NativeIdleCallbacksCxx',
  'NativeReactNativeFeatureFlagsCxx',
  'RNCWebViewModule',
  'RNGestureHandlerModule',
  'RNSModule',
  'SettingsManager',
  'StatusBarManager',
  'ToastAndroid',
  'Vibration',
  'WebSocketModule',
];

function createModule(methods: object = {}, constants: object = {}) {
  return createStub({ ...constants, getConstants: () => constants, ...methods });
}

function createAsyncStorageModule({ asyncStorage }: NativeHost) {
  return createModule({
    getAllKeys: (callback: Callback) => callback(null, [...asyncStorage.keys()]),
    multiGet: (keys: string[], callback: Callback) =>
      callback(
        null,
        keys.map((key) => [key, asyncStorage.get(key) ?? null]),
      ),
    multiSet(entries: [string, string][], callback: Callback) {
      for (const [key, value] of entries) asyncStorage.set(key, value);
      callback(null);
    },
    multiRemove(keys: string[], callback: Callback) {
      for (const key of keys) asyncStorage.delete(key);
      callback(null);
    },
  });
}

/** Serves `XMLHttpRequest`. */
function createNetworkingModule({ platform, sendRequest, emitEvent }: NativeHost) {
  let lastRequestId = 0;

  function startRequest(
    method: string,
    url: string,
    requestId: number,
    _headers: unknown,
    data?: RequestBody,
  ) {
    sendRequest({ method, url: new URL(url), body: data?.string ?? '' }).then(
      (body) => {
        emitEvent('didReceiveNetworkResponse', [requestId, 200, {}, url]);
        emitEvent('didReceiveNetworkData', [requestId, body]);
        emitEvent('didCompleteNetworkResponse', [requestId, null]);
      },
      (error) => emitEvent('didCompleteNetworkResponse', [requestId, String(error)]),
    );
  }

  function startIosRequest(
    { method, url, data }: { method: string; url: string; data?: RequestBody },
    reportRequestId: Callback,
  ) {
    reportRequestId(++lastRequestId);
    startRequest(method, url, lastRequestId, {}, data);
  }

  return createModule({ sendRequest: platform === 'ios' ? startIosRequest : startRequest });
}

/** Returns the globals of React Native's native modules. An unlisted method does nothing. */
export function createTurboModules(host: NativeHost, uiManager: object) {
  const linkingModule = createModule({ getInitialURL: async () => host.launchUrl });
  const insets = { top: 47, right: 0, bottom: 34, left: 0 };
  const modules = {
    ...Object.fromEntries(NO_OP_MODULE_NAMES.map((name) => [name, createModule()])),
    AppState: createModule({}, { initialAppState: 'active' }),
    DeviceInfo: createModule({}, { Dimensions: { window: WINDOW, screen: WINDOW } }),
    ExceptionsManager: createModule({
      reportException: ({ message }: { message: string }) => host.reportError(message),
    }),
    IntentAndroid: linkingModule,
    LinkingManager: linkingModule,
    NativeDOMCxx: uiManager,
    NativeMicrotasksCxx: createModule({
      queueMicrotask: (task: Callback) => queueMicrotask(() => host.runTask(task)),
    }),
    Networking: createNetworkingModule(host),
    PlatformConstants: createModule(
      {},
      { reactNativeVersion: { major: 0, minor: 86, patch: 0 }, Version: 36, osVersion: '26.0' },
    ),
    RNCAsyncStorage: createAsyncStorageModule(host),
    RNCNetInfo: createModule({
      getCurrentState: async () => ({
        type: host.isOnline ? 'wifi' : 'none',
        isConnected: host.isOnline,
      }),
    }),
    RNCSafeAreaContext: createModule(
      {},
      { initialWindowMetrics: { insets, frame: { x: 0, y: 0, ...WINDOW } } },
    ),
    SourceCode: createModule({}, { scriptURL: 'file:///app/main.jsbundle' }),
    ReanimatedModule: createModule({ installTurboModule: () => true }),
  };

  return {
    nativeModuleProxy: modules,
    // Worklets never run: there is no UI runtime, and a shared value keeps its initial value.
    __workletsModuleProxy: createStub(
      {},
      (name) => () => (name.startsWith('create') ? host.copyToRealm({}) : undefined),
    ),
    __reanimatedModuleProxy: createStub({
      getStaticFeatureFlag: (name: string) => name === 'USE_SYNCHRONIZABLE_FOR_MUTABLES',
    }),
  };
}
