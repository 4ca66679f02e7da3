import { noop } from 'es-toolkit';
import vm from 'node:vm';

const FRAME_DURATION_MS = 16;

/** What V8 has and the Hermes of React Native 0.86 lacks. A new context has no Node or web API. */
const MISSING_APIS = [
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'Map.groupBy',
  'Object.groupBy',
  'RegExp.escape',
  'Intl.DateTimeFormat.prototype.formatRange',
  'Intl.DateTimeFormat.prototype.formatRangeToParts',
  'Intl.NumberFormat.prototype.formatRange',
  'Intl.NumberFormat.prototype.formatToParts',
  'globalThis.Atomics',
  'globalThis.Iterator',
  'globalThis.SharedArrayBuffer',
  'globalThis.WebAssembly',
  'globalThis.console',
];

const REMOVAL_SCRIPT = `{
  ${MISSING_APIS.map((api) => `delete ${api};`).join('')}
  const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;
  globalThis.Intl = { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales };
  const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
  for (const name of Object.getOwnPropertyNames(iteratorPrototype)) delete iteratorPrototype[name];
}`;

/** Creates a JavaScript realm with the built-ins and timers that an app's bundle finds on a phone. */
export function createHermesContext(reportError: (error: unknown) => void) {
  const timers = new Map<number, NodeJS.Timeout>();
  let lastTimerId = 0;
  let isStopped = false;

  /** Runs `task` as native code would: not after `stopTasks`, and without propagating its error. */
  function runTask(task: () => void) {
    if (isStopped) return;
    try {
      task();
    } catch (error) {
      reportError(error);
    }
  }

  function wrapTimer(startTimer: (task: () => void, delayMs: number) => NodeJS.Timeout) {
    return (callback: (...args: unknown[]) => void, delayMs = 0, ...args: unknown[]) => {
      const task = () => runTask(() => callback(...args));
      if (!isStopped) timers.set(++lastTimerId, startTimer(task, delayMs));
      return lastTimerId;
    };
  }

  const startTimeout = wrapTimer(setTimeout);
  const clearTimer = (timerId: number) => clearTimeout(timers.get(timerId));
  const context = vm.createContext({
    // Jest fails the running test on an unhandled rejection.
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker: noop },
    TextEncoder,
    atob,
    btoa,
    nativePerformanceNow: () => performance.now(),
    setTimeout: startTimeout,
    setInterval: wrapTimer(setInterval),
    clearTimeout: clearTimer,
    clearInterval: clearTimer,
    requestAnimationFrame: (callback: (timeMs: number) => void) =>
      startTimeout(() => callback(performance.now()), FRAME_DURATION_MS),
    cancelAnimationFrame: clearTimer,
  });
  vm.runInContext(REMOVAL_SCRIPT, context);

  // Worklets accept only objects that have the realm's own prototypes.
  const parseJson = vm.runInContext('JSON.parse', context);
  const copyToRealm = (value: object): object => parseJson(JSON.stringify(value));

  function stopTasks() {
    isStopped = true;
    timers.forEach((timer) => clearTimeout(timer));
  }

  return { context, copyToRealm, runTask, stopTasks };
}
