import {
  CALENDAR_SUBSCRIPTION_PATH_PREFIX,
  DELETION_PAGE_PATH,
  LOGO_PATH_PREFIX,
  parseJoinLink,
  parseSignInLink,
  PUBLIC_SETTINGS_PATH,
  type Brand,
  type OrganizationEvent,
  type Post,
  type PublicSettings,
} from '@clubroom/domain';
import type { Response } from 'express';
import type { Firestore } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/https';
import { createSignInPage } from '../auth/createSignInPage';
import { serveUndoPage, UNDO_PATH_PREFIX } from '../auth/emailChange/undoEmailChange';
import { readBrand } from '../brand/readBrand';
import { serveLogo } from '../brand/serveLogo';
import { isVisibleToAllMembers } from '../content/isVisibleToAllMembers';
import { readPost } from '../content/readPost';
import type { FunctionsConfig, FunctionsContext } from '../core/FunctionsContext';
import { serveDeletionPage } from '../deletion/serveDeletionPage';
import { serveCalendarSubscription } from '../events/serveCalendarSubscription';
import { readEvent } from '../events/readEvent';
import { createJoinPage } from '../invitations/createJoinPage';
import { MAIL_LINK_PATH_PREFIX } from '../mail/mailLinks';
import { serveMailLink } from '../mail/serveMailLink';
import { createAssociationFiles } from './associationFiles';
import { createEventCalendar } from './createEventCalendar';
import { PAGE_HEADERS, renderPage, type Page } from './renderPage';
import {
  createEventPage,
  createGroupInvitationPage,
  createMembersOnlyPage,
  createPostPage,
} from './sharePages';
import { getStoreUrls } from './storeLinks';

/** Hosting's CDN serves most launches, and a device always revalidates. */
const PUBLIC_SETTINGS_HEADERS = {
  'access-control-allow-origin': '*',
  'cache-control': 'public, max-age=0, s-maxage=60',
};
const CONTENT_PATH_PATTERN = /^\/(posts|events|invitations)\/([\da-f-]{36})\/?$/;
/** Outside `/events/`, so that a phone downloads the file instead of opening the app. */
const CALENDAR_PATH_PATTERN = /^\/calendar\/([\da-f-]{36})\.ics$/;

/** Returns the post only if its author allows a preview, and it is news or its group is public now. */
async function readPublicPost(firestore: Firestore, postId: string): Promise<Post | null> {
  const post = await readPost({ firestore }, postId);
  if (!post?.isPublicPreviewEnabled || post.deletedAt !== null) return null;
  return (await isVisibleToAllMembers(firestore, post.groupId)) ? post : null;
}

/** Like `readPublicPost`. The result lacks the fields that only members may see. */
async function readPublicEvent(
  firestore: Firestore,
  eventId: string,
): Promise<OrganizationEvent | null> {
  const event = await readEvent(firestore, eventId);
  if (!event?.isPublicPreviewEnabled) return null;
  if (!(await isVisibleToAllMembers(firestore, event.groupId))) return null;
  return { ...event, onlineUrl: '', attachments: [] };
}

function createPublicSettings(config: FunctionsConfig, brand: Brand): PublicSettings {
  return {
    brand,
    minimumAppVersion: config.minimumAppVersion,
    storeUrls: getStoreUrls(config),
  };
}

async function readSharedPage(
  { firestore }: FunctionsContext,
  brand: Brand,
  path: string,
): Promise<Page | null> {
  const [, collection, id] = CONTENT_PATH_PATTERN.exec(path) ?? [];
  if (id === undefined) return null;
  if (collection === 'invitations') return createGroupInvitationPage(brand.name, path);
  if (collection === 'posts') {
    const post = await readPublicPost(firestore, id);
    return post && createPostPage(brand.name, post);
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
  if (path.startsWith(LOGO_PATH_PREFIX))
    return serveLogo(context, path, response.set(PAGE_HEADERS));
  const brand = await readBrand(context);
  if (path === PUBLIC_SETTINGS_PATH)
    return response.set(PUBLIC_SETTINGS_HEADERS).json(createPublicSettings(config, brand));

  response.set(PAGE_HEADERS);
  if (path.replace(/\/$/, '') === DELETION_PAGE_PATH) {
    const { status, page } = await serveDeletionPage(context, request);
    return response.status(status).send(renderPage(config, brand, page));
  }
  if (path.startsWith(MAIL_LINK_PATH_PREFIX)) {
    const { status, page } = await serveMailLink(context, brand, request);
    return response.status(status).send(renderPage(config, brand, page));
  }
  if (path.startsWith(CALENDAR_SUBSCRIPTION_PATH_PREFIX))
    return serveCalendarSubscription(context, brand, path, response);
  if (path.startsWith(UNDO_PATH_PREFIX))
    return response.send(renderPage(config, brand, await serveUndoPage(context, request)));
  const invitedEmail = parseJoinLink(request.url);
  if (invitedEmail !== null)
    return response.send(
      renderPage(config, brand, createJoinPage(config, brand.name, invitedEmail)),
    );
  const linkSecret = parseSignInLink(path);
  if (linkSecret !== null)
    return response.send(renderPage(config, brand, await createSignInPage(context, linkSecret)));

  const eventId = CALENDAR_PATH_PATTERN.exec(path)?.[1];
  const event = eventId && (await readPublicEvent(context.firestore, eventId));
  if (event) return response.attachment('event.ics').send(createEventCalendar(config, [event]));

  const page =
    (await readSharedPage(context, brand, path)) ?? createMembersOnlyPage(brand.name, path);
  return response.send(renderPage(config, brand, { ...page, url: config.linkBaseUrl + path }));
}
