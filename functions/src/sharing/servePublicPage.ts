import { DELETION_PAGE_PATH, parseSignInLink, PUBLIC_SETTINGS_PATH } from '@clubroom/domain';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import { createSignInPage } from '../auth/createSignInPage';
import type { FunctionsContext } from '../core/FunctionsContext';
import { serveDeletionPage } from '../deletion/serveDeletionPage';
import { createAssociationFiles } from './associationFiles';
import { createEventCalendar } from './createEventCalendar';
import { createPublicSettings } from './createPublicSettings';
import { readPublicEvent, readPublicPost } from './readPublicContent';
import { PAGE_HEADERS, renderPage, type Page } from './renderPage';
import { createEventPage, createMembersOnlyPage, createPostPage } from './sharePages';

/** Hosting's CDN serves most launches, and a device always revalidates. */
const PUBLIC_SETTINGS_HEADERS = {
  'access-control-allow-origin': '*',
  'cache-control': 'public, max-age=0, s-maxage=60',
};
const CONTENT_PATH_PATTERN = /^\/(posts|events)\/([\da-f-]{36})\/?$/;
/** Outside `/events/`, so that a phone downloads the file instead of opening the app. */
const CALENDAR_PATH_PATTERN = /^\/calendar\/([\da-f-]{36})\.ics$/;

async function readSharedPage(
  { firestore, getConfig }: FunctionsContext,
  path: string,
): Promise<Page | null> {
  const [, collection, id] = CONTENT_PATH_PATTERN.exec(path) ?? [];
  if (id === undefined) return null;
  if (collection === 'posts') {
    const post = await readPublicPost(firestore, id);
    return post && createPostPage(getConfig(), post);
  }
  const event = await readPublicEvent(firestore, id);
  return event && createEventPage(event);
}

/** Handles every request to the link domain. */
export async function servePublicPage(
  context: FunctionsContext,
  request: Request,
  response: Response,
): Promise<Response> {
  const { path } = request;
  const config = context.getConfig();
  const associationFile = createAssociationFiles(config).get(path);
  if (associationFile) return response.json(associationFile);
  if (path === PUBLIC_SETTINGS_PATH)
    return response.set(PUBLIC_SETTINGS_HEADERS).json(createPublicSettings(config));

  response.set(PAGE_HEADERS);
  if (path.replace(/\/$/, '') === DELETION_PAGE_PATH) {
    const { status, page } = await serveDeletionPage(context, request);
    return response.status(status).send(renderPage(config, page));
  }
  const linkSecret = parseSignInLink(path);
  if (linkSecret !== null)
    return response.send(renderPage(config, await createSignInPage(context, linkSecret)));

  const eventId = CALENDAR_PATH_PATTERN.exec(path)?.[1];
  const event = eventId && (await readPublicEvent(context.firestore, eventId));
  if (event) return response.attachment('event.ics').send(createEventCalendar(config, event));

  const page = (await readSharedPage(context, path)) ?? createMembersOnlyPage(config, path);
  return response.send(renderPage(config, { ...page, url: config.linkBaseUrl + path }));
}
