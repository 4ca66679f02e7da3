import {
  accountSchema,
  CALENDAR_SUBSCRIPTION_PATH_PREFIX,
  collections,
  DAY_MS,
  eventSchema,
  groupSchema,
  HOUR_MS,
  SECOND_MS,
  type Account,
  type Brand,
  type OrganizationEvent,
} from '@clubroom/domain';
import { sortBy } from 'es-toolkit';
import type { Response } from 'express';
import type { Firestore } from 'firebase-admin/firestore';
import { reserveRateLimit } from '../core/consumeRateLimit';
import {
  parseDocument,
  parseDocuments,
  readByFieldValues,
  readDocuments,
  toTimestamp,
} from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { createEventCalendar } from '../sharing/createEventCalendar';

export const MAX_CALENDAR_FETCHES_PER_HOUR = 30;
const MAX_EVENT_COUNT = 1000;
const HISTORY_MS = 30 * DAY_MS;
const REFRESH_INTERVAL_MS = 6 * HOUR_MS;
const FILE_NAME_PATTERN = /^([\da-f]{40})\.ics$/;

/** Returns null unless `path` holds the current secret of an active member. */
async function readSubscriber(firestore: Firestore, path: string): Promise<Account | null> {
  const secret = FILE_NAME_PATTERN.exec(path.slice(CALENDAR_SUBSCRIPTION_PATH_PREFIX.length))?.[1];
  if (secret === undefined) return null;
  const subscriptions = firestore.collection(collections.calendarSubscriptions.getPath());
  const [subscription] = (await subscriptions.where('secret', '==', secret).get()).docs;
  if (subscription === undefined) return null;
  const snapshot = await firestore.doc(collections.accounts.getDocumentPath(subscription.id)).get();
  const account = parseDocument(snapshot, accountSchema);
  return account?.status === 'active' ? account : null;
}

/** Omits hidden groups, because a calendar's provider stores what it fetches. */
async function readSubscribedEvents(
  firestore: Firestore,
  account: Account,
): Promise<OrganizationEvent[]> {
  const groupPaths = account.groupIds.map((id) => collections.groups.getDocumentPath(id));
  const groupIds = (await readDocuments(firestore, groupPaths, groupSchema))
    .filter(({ visibility }) => visibility !== 'hidden')
    .map(({ id }) => id);
  const query = firestore
    .collection(collections.events.getPath())
    .where('cancelledAt', '==', null)
    .where('endsAt', '>=', toTimestamp(Date.now() - HISTORY_MS))
    .orderBy('endsAt')
    .limit(MAX_EVENT_COUNT);
  const [organizationEvents, groupEvents] = await Promise.all([
    query.where('groupId', '==', null).get(),
    readByFieldValues(query, 'groupId', groupIds),
  ]);
  const events = parseDocuments([...organizationEvents.docs, ...groupEvents], eventSchema);
  return sortBy(events, ['endsAt']).slice(0, MAX_EVENT_COUNT);
}

/**
 * A revoked or unknown secret gets an empty calendar: after an error status, a calendar app would
 * keep showing its last copy.
 */
export async function serveCalendarSubscription(
  { firestore, getConfig }: FunctionsContext,
  brand: Brand,
  path: string,
  response: Response,
): Promise<Response> {
  const sendCalendar = (name: string, events: OrganizationEvent[]): Response =>
    response
      .type('ics')
      .send(
        createEventCalendar(getConfig(), events, { name, ttl: REFRESH_INTERVAL_MS / SECOND_MS }),
      );

  const account = await readSubscriber(firestore, path);
  if (account === null) return sendCalendar(`${brand.name} (disconnected)`, []);
  const retryAfterMs = await firestore.runTransaction((transaction) =>
    reserveRateLimit(firestore, transaction, {
      key: `calendarFetches_${account.id}`,
      maxAmountPerHour: MAX_CALENDAR_FETCHES_PER_HOUR,
      amount: 1,
    }),
  );
  if (retryAfterMs !== null)
    return response.set('Retry-After', String(Math.ceil(retryAfterMs / SECOND_MS))).sendStatus(429);
  return sendCalendar(brand.name, await readSubscribedEvents(firestore, account));
}
