import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import type { FunctionsContext } from '../core/FunctionsContext';
import { getIpAddress } from '../core/getIpAddress';
import { PAGE_HEADERS, renderPage } from '../sharing/renderPage';
import { createEmailPage } from './deletionPages';
import { submitDeletionForm } from './submitDeletionForm';

/** Creates the public page on which a member requests deletion without the app. */
export function createDeletionPageFunction(context: FunctionsContext): HttpsFunction {
  return onRequest(async (request, response) => {
    const { status, page } =
      request.method === 'POST'
        ? await submitDeletionForm(context, request.body, getIpAddress(request))
        : { status: 200, page: createEmailPage('', null) };
    response.status(status).set(PAGE_HEADERS).send(renderPage(context.getConfig(), page));
  });
}
