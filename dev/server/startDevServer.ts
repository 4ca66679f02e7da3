import cors from 'cors';
import express from 'express';
import { endpoints } from '../endpoints/nodeEndpoints';
import { startInbox } from '../mail/startInbox';
import { createObjectStoreRouter } from '../media/createObjectStoreRouter';
import { createPushRouter } from '../push/createPushRouter';
import { createHostingRouter } from './createHostingRouter';
import { startHttpServer, type StopFunction } from './listen';

/** Starts the process-wide state that browsers, function workers and tests share. */
export async function startDevServer(): Promise<StopFunction> {
  const inbox = await startInbox();
  const app = express()
    .use(cors({ origin: [endpoints.appUrl, `http://${endpoints.host}:${endpoints.ports.app}`] }))
    .use('/inbox', inbox.router)
    .use('/push', createPushRouter())
    .use('/media', createObjectStoreRouter())
    .use(createHostingRouter());
  const stopHttpServer = await startHttpServer(app, endpoints.ports.devServer);
  return async () => {
    await Promise.all([stopHttpServer(), inbox.stop()]);
  };
}
