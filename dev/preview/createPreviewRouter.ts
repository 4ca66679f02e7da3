import express, { Router } from 'express';
import path from 'node:path';
import { getAppUrl } from '../browser/appPage';
import { endpoints } from '../endpoints/nodeEndpoints';
import { TEST_LOGINS } from '../testLogins/testLogins';

export const PREVIEW_PATH = '/preview/';

/** On the app's host name, because browsers restrict the storage of a cross-site frame. */
export function getPreviewUrl(): string {
  const url = new URL(PREVIEW_PATH, endpoints.appUrl);
  url.port = String(endpoints.ports.devServer);
  return url.href;
}

/** Serves the page that shows the app on two phones beside the inbox. */
export function createPreviewRouter(): Router {
  const logins = Object.values(TEST_LOGINS).map((login) => ({
    label: `${login.displayName} · ${login.role}`,
    url: getAppUrl(login),
  }));
  return Router()
    .get('/logins.json', (_request, response) => response.json(logins))
    .use(express.static(path.join(__dirname, 'page')));
}
