import { BULK_TIMEOUT_SECONDS } from '@clubroom/domain';
import { onSchedule } from 'firebase-functions/scheduler';
import { createCallable } from '../core/createCallable';
import type { FunctionExports } from '../core/FunctionExports';
import type { FunctionsContext } from '../core/FunctionsContext';
import { createDownloadUrls } from './createDownloadUrls';
import { createUploadUrl } from './createUploadUrl';
import { deleteUploads } from './deleteUploads';
import { sweepUploads } from './sweepUploads';

export function createMediaFunctions(context: FunctionsContext): FunctionExports {
  return {
    createUploadUrl: createCallable(context, 'createUploadUrl', createUploadUrl),
    createDownloadUrls: createCallable(context, 'createDownloadUrls', createDownloadUrls),
    deleteUploads: createCallable(context, 'deleteUploads', deleteUploads),
    sweepUploads: onSchedule(
      { schedule: 'every day 03:00', timeZone: 'UTC', timeoutSeconds: BULK_TIMEOUT_SECONDS },
      () => sweepUploads(context),
    ),
  };
}
