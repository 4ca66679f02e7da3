import { onRequest } from 'firebase-functions/https';
import type { FunctionExports } from '../core/FunctionExports';
import type { FunctionsContext } from '../core/FunctionsContext';
import { servePublicPage } from './servePublicPage';

export function createSharingFunctions(context: FunctionsContext): FunctionExports {
  return {
    servePublicPage: onRequest(async (request, response) => {
      await servePublicPage(context, request.path, response);
    }),
  };
}
