import { SIGN_IN_PATH_PREFIX } from '@clubroom/domain';
import cors from 'cors';
import express, { Router, type RequestHandler } from 'express';
import { request as sendHttpRequest } from 'node:http';
import firebaseConfig from '../../firebase.json';
import { endpoints } from '../endpoints/nodeEndpoints';
import { startInbox } from '../mail/startInbox';
import { createObjectStoreRouter } from '../media/createObjectStoreRouter';
import { createPreviewRouter, PREVIEW_PATH } from '../preview/createPreviewRouter';
import { createPushRouter } from '../push/createPushRouter';
import { startHttpServer, type StopFunction } from './listen';

/**
 * Stands in for a phone's app links. Browsers send `sec-fetch-dest` over HTTP only to loopback,
 * so a phone on the network still gets the public page.
 */
const openInBrowserPreview: RequestHandler = (request, response, next) => {
  if (request.get('sec-fetch-dest') === 'document')
    response.redirect(endpoints.appUrl + request.originalUrl);
  else next();
};

/** Applies the Hosting rewrites of firebase.json to the Functions emulator. */
function createHostingRouter(): Router {
  const router = Router();
  for (const rewrite of firebaseConfig.hosting.rewrites) {
    router.use(rewrite.source.replace(/\/?\*\*$/, '') || '/', (request, response, next) => {
      const url = `${endpoints.functionsUrl}/${rewrite.function.functionId}${request.originalUrl}`;
      const { method, headers } = request;
      const upstreamRequest = sendHttpRequest(
        url,
        { method, headers, agent: false },
        (upstream) => {
          upstream.pipe(response.writeHead(upstream.statusCode ?? 502, upstream.headers));
        },
      );
      request.pipe(upstreamRequest).on('error', next);
    });
  }
  return router;
}

/** Starts the process-wide state that browsers, function workers and tests share. */
export async function startDevServer(): Promise<StopFunction> {
  const inbox = await startInbox();
  const app = express()
    .use(cors({ origin: [endpoints.appUrl, `http://${endpoints.host}:${endpoints.ports.app}`] }))
    .use(PREVIEW_PATH, createPreviewRouter())
    .use('/inbox', inbox.router)
    .use('/push', createPushRouter())
    .use('/media', createObjectStoreRouter())
    .use(SIGN_IN_PATH_PREFIX, openInBrowserPreview)
    .use(createHostingRouter());
  const stopHttpServer = await startHttpServer(app, endpoints.ports.devServer);
  return async () => {
    await Promise.all([stopHttpServer(), inbox.stop()]);
  };
}
