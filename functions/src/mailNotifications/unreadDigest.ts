import {
  collections,
  DAY_MS,
  HOUR_MS,
  mailDeliverySchema,
  type DigestType,
} from '@clubroom/domain';
import { compact, pickBy, sortBy, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { parseDocuments, toTimestamp } from '../core/documents';
import { getIntervalStart, type ScheduledJob } from '../core/runDueJobs';
import type { MailingDefinition } from '../mail/MailingDefinition';
import { isMailEnabled } from '../mail/mailSettings';
import { readMembers } from '../members/readMembers';
import { enqueueDigest } from './enqueueDigest';
import { createOpenAppButton } from './mailedContent';
import { findUnreadMemberIds, readUnreadItems, type UnreadItem } from './readUnreadItems';

const TYPE = 'unreadDigest' satisfies DigestType;
const SCHEDULE = { intervalMs: DAY_MS, offsetMs: 16 * HOUR_MS };
/** A newer item causes no mail yet, because the member may be about to read it. */
const MIN_UNREAD_AGE_MS = HOUR_MS;
/** Less than a day, because the queue does not send at the same minute each day. */
const MIN_MAIL_INTERVAL_MS = 23 * HOUR_MS;
/** Also covers the items of a day whose mail was skipped. */
const LOOKBACK_MS = 2 * DAY_MS + MIN_UNREAD_AGE_MS;
const MAX_NAME_COUNT = 5;
const MAX_SUBJECT_NAME_COUNT = 2;

export const unreadDigestJob: ScheduledJob = {
  ...SCHEDULE,
  run: async ({ firestore }) => {
    if (!(await isMailEnabled(firestore))) return;
    const intervalStartMs = getIntervalStart(SCHEDULE, Date.now());
    const sinceMs = intervalStartMs - LOOKBACK_MS;
    const memberIds = await findUnreadMemberIds(firestore, sinceMs);
    await enqueueDigest(firestore, {
      type: TYPE,
      intervalStartMs,
      parameters: { sinceMs },
      memberIds,
    });
  },
};

/** Returns when `entryId` was last sent this digest, or 0 if that was before `sinceMs`. */
async function readLastSentAt(
  firestore: Firestore,
  entryId: string,
  sinceMs: number,
): Promise<number> {
  const { docs } = await firestore
    .collection(collections.mailDeliveries.getPath())
    .where('entryId', '==', entryId)
    .where('updatedAt', '>', toTimestamp(sinceMs))
    .get();
  const sentTimes = parseDocuments(docs, mailDeliverySchema)
    .filter(({ mailingId, status }) => status === 'sent' && mailingId.startsWith(TYPE))
    .map(({ updatedAt }) => updatedAt);
  return Math.max(0, ...sentTimes);
}

function formatNames(names: string[], maxCount: number): string {
  const otherCount = names.length - maxCount;
  const parts = otherCount > 1 ? [...names.slice(0, maxCount), `${otherCount} others`] : names;
  return new Intl.ListFormat('en-GB').format(parts);
}

export const unreadDigestMailing: MailingDefinition<typeof TYPE> = {
  isRecipient: ({ memberId }) => memberId !== null,
  createContent: async (input) => {
    const {
      context: { firestore },
      entry,
      account,
      settings,
      parameters: { sinceMs },
    } = input;
    const nowMs = Date.now();
    const lastSentAt = await readLastSentAt(firestore, entry.id, sinceMs);
    if (account?.status !== 'active' || nowMs - lastSentAt < MIN_MAIL_INTERVAL_MS) return null;

    const silencedGroups = pickBy(settings.groupNotificationLevels, (level) => level === 'nothing');
    const unreadItems = await readUnreadItems(
      firestore,
      account,
      Object.keys(silencedGroups),
      sinceMs,
    );
    const senderIds = uniq(
      sortBy(unreadItems, ['createdAt'])
        .reverse()
        .map(({ senderId }) => senderId),
    );
    const senders = await readMembers(firestore, firestore, senderIds);
    const items = unreadItems.filter(
      ({ kind, senderId }) =>
        settings.emailPreferences[kind] &&
        senders.some(({ id, status }) => id === senderId && status === 'active'),
    );
    const isDue = items.some(
      ({ createdAt }) => createdAt > lastSentAt && nowMs - createdAt >= MIN_UNREAD_AGE_MS,
    );
    if (!isDue) return null;

    const listNames = (kind: UnreadItem['kind']): string[] =>
      senders
        .filter(({ id }) => items.some((item) => item.kind === kind && item.senderId === id))
        .map(({ displayName }) => displayName);
    const messageNames = listNames('directMessages');
    const mentionNames = listNames('mentions');
    return {
      subject:
        messageNames.length > 0
          ? `${formatNames(messageNames, MAX_SUBJECT_NAME_COUNT)} wrote to you`
          : `${formatNames(mentionNames, MAX_SUBJECT_NAME_COUNT)} mentioned or answered you`,
      blocks: compact([
        { title: 'You have unread messages' },
        messageNames.length > 0 && {
          term: formatNames(messageNames, MAX_NAME_COUNT),
          description: 'wrote to you',
        },
        mentionNames.length > 0 && {
          term: formatNames(mentionNames, MAX_NAME_COUNT),
          description: 'mentioned or answered you',
        },
        createOpenAppButton(input),
        'You can read and answer them in the app. A reply to this e-mail does not reach the sender.',
      ]),
    };
  },
};
