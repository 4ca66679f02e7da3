import { memoize } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { inspect } from 'node:util';
import vm from 'node:vm';
import { findBundlePath, type Platform } from '../../../config/appBundles';
import { waitUntil } from '../../support/waitUntil';
import { createExpoGlobal } from './createExpoGlobal';
import { createFabric, listNodes, type ViewNode } from './createFabric';
import { createHermesContext } from './createHermesContext';
import { createTurboModules } from './createTurboModules';
import type { Device, NativeHost, RequestHandler } from './Device';

interface LaunchOptions {
  /** Without a backend the device is offline. */
  backend?: RequestHandler;
  launchUrl?: string;
  /** Replaces the bundle of the device's platform. */
  source?: string;
}

const ERROR_LOG_LEVEL = 3;
/** The app logs a caught error as a warning, which is expected offline unless it has such a type. */
const PROGRAM_ERROR_PATTERN = /\b(Type|Reference|Syntax|Range)Error\b/;

const stopCallbacks: (() => void)[] = [];

export function stopApps() {
  stopCallbacks.splice(0).forEach((stopApp) => stopApp());
}

export function readBundle(platform: Platform) {
  const bundlePath = findBundlePath(platform);
  if (bundlePath === undefined) throw new Error(`no bundle for platform ${platform}`);
  return readFileSync(bundlePath, 'utf8');
}

const compileBundle = memoize(
  (platform: Platform) =>
    new vm.Script(readBundle(platform), { filename: findBundlePath(platform) }),
);

function joinTexts(nodes: ViewNode[]) {
  const textNodes = nodes.filter(({ viewName }) => viewName === 'RCTRawText');
  return textNodes.map(({ props }) => props.text).join('\n');
}

/** Starts the release bundle on `device`. Its context has no access to the network or the disk. */
export function launchApp(device: Device, { backend, launchUrl, source }: LaunchOptions = {}) {
  const errors: string[] = [];
  const reportError = (error: unknown) =>
    void errors.push(typeof error === 'string' ? error : inspect(error));
  const { context, copyToRealm, runTask, stopTasks } = createHermesContext(reportError);
  stopCallbacks.push(stopTasks);
  const callableModules = new Map<string, () => { emit: NativeHost['emitEvent'] }>();

  const host: NativeHost = {
    ...device,
    isOnline: backend !== undefined,
    launchUrl: launchUrl ?? null,
    copyToRealm,
    runTask,
    reportError,
    emitEvent: (eventName, payload) =>
      runTask(() => callableModules.get('RCTDeviceEventEmitter')?.().emit(eventName, payload)),
    async sendRequest(request) {
      await waitForNextTask();
      if (backend === undefined) throw new Error('The device is offline');
      return backend(request);
    },
  };

  const fabric = createFabric(host);
  Object.assign(context, createTurboModules(host, fabric.uiManager), {
    expo: createExpoGlobal(host),
    nativeFabricUIManager: fabric.uiManager,
    RN$Bridgeless: true,
    RN$registerCallableModule: callableModules.set.bind(callableModules),
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeLoggingHook(message: string, level: number) {
      if (level >= ERROR_LOG_LEVEL || PROGRAM_ERROR_PATTERN.test(message)) reportError(message);
    },
  });
  runTask(() => {
    (source ? new vm.Script(source) : compileBundle(device.platform)).runInContext(context);
    context.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
  });

  /** Waits for a visible node that matches, and rejects as soon as the app has reported an error. */
  async function findNode(description: string, isMatch: (node: ViewNode) => boolean) {
    const node = await waitUntil(() => {
      const match = fabric.listVisibleNodes().find(isMatch);
      if (match || errors.length > 0) return match;
      throw new Error(
        `No ${description} is visible. The screen shows:\n${joinTexts(fabric.listVisibleNodes())}`,
      );
    });
    if (!node || errors.length > 0) throw new Error(`The app reported:\n${errors.join('\n')}`);
    return node;
  }

  return {
    listAlerts: () =>
      fabric
        .listVisibleNodes()
        .filter(({ props }) => props.role === 'alert')
        .map((alert) => joinTexts(listNodes([alert]))),
    openUrl: (url: string) => host.emitEvent('url', { url }),

    async waitForTexts(...texts: string[]) {
      for (const text of texts) {
        await findNode(`text "${text}"`, ({ props }) =>
          String(props.text).replaceAll('\u00a0', ' ').includes(text),
        );
      }
    },

    async pressTab(label: string) {
      const tab = await findNode(
        `tab "${label}"`,
        ({ props }) => props.role === 'tab' && String(props.accessibilityLabel).startsWith(label),
      );
      fabric.dispatchEvent(tab, 'topClick');
    },

    async submitText(label: string, text: string) {
      const input = await findNode(
        `input "${label}"`,
        ({ viewName, props }) =>
          viewName.includes('TextInput') && props.accessibilityLabel === label,
      );
      fabric.dispatchEvent(input, 'topChange', { text, eventCount: 1 });
      await waitForNextTask();
      fabric.dispatchEvent(input, 'topSubmitEditing', { text });
    },
  };
}

export type RunningApp = ReturnType<typeof launchApp>;
