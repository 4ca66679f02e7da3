import express, { Router } from 'express';
import { addCleanup } from '../cli/runCommand';
import { endpoints } from '../endpoints/nodeEndpoints';
import { startHttpServer } from '../server/listen';

interface ServerOptions {
  extraRoutes?: Router;
  port?: number;
}

/** Serves the export in `bundleDirectory`, after `extraRoutes`, until the command ends. */
export async function serveWebApp(
  bundleDirectory: string,
  { extraRoutes = Router(), port = endpoints.ports.app }: ServerOptions = {},
): Promise<void> {
  const app = express()
    .use(extraRoutes)
    .use(express.static(bundleDirectory))
    .use((_request, response) => {
      response.sendFile('index.html', { root: bundleDirectory });
    });
  addCleanup(await startHttpServer(app, port));
}
