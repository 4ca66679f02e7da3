import { createCallable } from '../core/createCallable';
import type { FunctionExports } from '../core/FunctionExports';
import type { FunctionsContext } from '../core/FunctionsContext';
import { createDownloadUrls } from './createDownloadUrls';
import { createUploadUrl } from './createUploadUrl';
import { deleteUploads } from './deleteUploads';

export function createMediaFunctions(context: FunctionsContext): FunctionExports {
  return {
    createUploadUrl: createCallable(context, 'createUploadUrl', createUploadUrl),
    createDownloadUrls: createCallable(context, 'createDownloadUrls', createDownloadUrls),
    deleteUploads: createCallable(context, 'deleteUploads', deleteUploads),
  };
}
