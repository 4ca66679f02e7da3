import { BULK_TIMEOUT_SECONDS } from '@clubroom/domain';
import { onSchedule } from 'firebase-functions/scheduler';
import { createCallable } from '../core/createCallable';
import type { FunctionExports } from '../core/FunctionExports';
import type { FunctionsContext } from '../core/FunctionsContext';
import { createDeletionPageFunction } from './createDeletionPageFunction';
import { deleteMember } from './deleteMember';
import { cancelDeletion, requestDeletion } from './deletionRequests';
import { getDeletionStatus } from './getDeletionStatus';
import { processDeletionRequests } from './processDeletionRequests';

export function createDeletionFunctions(context: FunctionsContext): FunctionExports {
  return {
    requestDeletion: createCallable(
      context,
      'requestDeletion',
      async (_context, { input, caller }) => {
        await requestDeletion(context, caller.id, input.shouldDeleteContent);
      },
    ),
    cancelDeletion: createCallable(context, 'cancelDeletion', (_context, { caller }) =>
      cancelDeletion(context, caller.id),
    ),
    completeDeletion: createCallable(
      context,
      'completeDeletion',
      (_context, { input, caller }) => deleteMember(context, caller.id, input.memberId),
      { timeoutSeconds: BULK_TIMEOUT_SECONDS },
    ),
    getDeletionStatus: createCallable(context, 'getDeletionStatus', getDeletionStatus),
    serveDeletionPage: createDeletionPageFunction(context),
    processDeletionRequests: onSchedule(
      {
        schedule: 'every day 09:00',
        timeZone: 'UTC',
        timeoutSeconds: BULK_TIMEOUT_SECONDS,
        retryCount: 5,
        minBackoffSeconds: 60,
      },
      () => processDeletionRequests(context),
    ),
  };
}
