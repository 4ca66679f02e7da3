import { BULK_TIMEOUT_SECONDS, getDispatcherName, isCallableName } from '@clubroom/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall, onRequest, type CallableOptions } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import path from 'node:path';
import { callableHandlers } from './callableHandlers';
import { dispatchCallable } from './core/dispatchCallable';
import type { FunctionsContext, FunctionsServices } from './core/FunctionsContext';
import { runDueJobs } from './core/runDueJobs';
import { createTriggers, type FunctionExports } from './createTriggers';
import { monitorServices } from './health/monitorServices';
import { scheduledJobs } from './scheduledJobs';
import { servePublicPage } from './sharing/servePublicPage';

/** Serves the callables that `getDispatcherName` assigns to `dispatcherName`. */
function createDispatcher(
  context: FunctionsContext,
  dispatcherName: ReturnType<typeof getDispatcherName>,
  options: CallableOptions,
): FunctionExports {
  return {
    [dispatcherName]: onCall<unknown>(options, (request) => {
      // In the path, so that request logs and metrics distinguish the callables.
      const name = path.posix.basename(request.rawRequest.path);
      if (!isCallableName(name) || getDispatcherName(name) !== dispatcherName) {
        throw new HttpsError('unimplemented', `callable not found: name=${name}`);
      }
      return dispatchCallable(context, callableHandlers, name, request);
    }),
  };
}

/** Builds every Cloud Function on the `services` that the entry point passes. */
export function createFunctions(services: FunctionsServices): FunctionExports {
  const app = initializeApp();
  const firestore = getFirestore(app);
  const context: FunctionsContext = {
    ...monitorServices(firestore, services),
    auth: getAuth(app),
    firestore,
  };
  return {
    ...createDispatcher(context, 'call', { timeoutSeconds: 540 }),
    // One call per instance, because concurrent reads of a full roster would exhaust its memory.
    ...createDispatcher(context, 'callBulk', {
      timeoutSeconds: BULK_TIMEOUT_SECONDS,
      memory: '1GiB',
      concurrency: 1,
    }),
    servePublicPage: onRequest(async (request, response) => {
      await servePublicPage(context, request, response);
    }),
    // The timeout is shorter than the interval, so two runs never overlap.
    runScheduledJobs: onSchedule(
      { schedule: 'every 10 minutes', timeoutSeconds: 540, memory: '1GiB' },
      () => runDueJobs(context, scheduledJobs, Date.now()),
    ),
    ...createTriggers(context),
  };
}
