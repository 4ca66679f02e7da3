import { Router } from 'express';
import { request as sendHttpRequest } from 'node:http';
import firebaseConfig from '../../firebase.json';
import { endpoints } from '../endpoints/nodeEndpoints';

/** Applies the Hosting rewrites of firebase.json to the Functions emulator. */
export function createHostingRouter(): Router {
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
