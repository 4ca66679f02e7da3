import {
  collections,
  eventSchema,
  getNotificationLevel,
  getShareUrl,
  groupSchema,
  HOUR_MS,
  postSchema,
  WEEK_MS,
  type MailingParameters,
} from '@clubroom/domain';
import { compact, countBy, sortBy, uniqBy } from 'es-toolkit';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { MailBlock } from '../brand/renderMail';
import { readResolvedPost } from '../content/readPost';
import { parseDocuments, readDocuments, toTimestamp } from '../core/documents';
import { getIntervalStart, type ScheduledJob } from '../core/runDueJobs';
import { formatEventSchedule } from '../events/formatEventSchedule';
import type { MailingDefinition, MailingInput } from '../mail/MailingDefinition';
import { isMailEnabled } from '../mail/mailSettings';
import { enqueueDigest } from './enqueueDigest';
import { createOpenAppButton, getNewsTitle, isMailableEvent } from './mailedContent';

/** The epoch was a Thursday. */
const SCHEDULE = { intervalMs: WEEK_MS, offsetMs: 14 * HOUR_MS };
const EVENT_HORIZON_MS = 2 * WEEK_MS;
const MAX_SECTION_LENGTH = 5;

type Input = MailingInput<'weeklyDigest'>;

/** A launch refreshes an ID token older than an hour, so the app records no activity of its own. */
async function listInactiveMemberIds(auth: Auth, sinceMs: number): Promise<string[]> {
  const memberIds: string[] = [];
  let pageToken: string | undefined;
  do {
    const page = await auth.listUsers(undefined, pageToken);
    for (const { uid, metadata } of page.users) {
      const { lastRefreshTime } = metadata;
      if (!lastRefreshTime || Date.parse(lastRefreshTime) < sinceMs) memberIds.push(uid);
    }
    pageToken = page.pageToken;
  } while (pageToken !== undefined);
  return memberIds;
}

/** Finds the week's content once for all recipients. */
async function readActivity(
  firestore: Firestore,
  nowMs: number,
): Promise<MailingParameters<'weeklyDigest'>> {
  const [postResult, eventResult] = await Promise.all([
    firestore
      .collection(collections.posts.getPath())
      .where('createdAt', '>', toTimestamp(nowMs - WEEK_MS))
      .orderBy('createdAt', 'desc')
      .get(),
    firestore
      .collection(collections.events.getPath())
      .where('startsAt', '>', toTimestamp(nowMs))
      .where('startsAt', '<', toTimestamp(nowMs + EVENT_HORIZON_MS))
      .get(),
  ]);
  const posts = parseDocuments(postResult.docs, postSchema).filter(
    ({ deletedAt }) => deletedAt === null,
  );
  const news = posts.filter(({ groupId }) => groupId === null);
  const events = uniqBy(
    parseDocuments(eventResult.docs, eventSchema).filter(isMailableEvent),
    ({ id, series }) => series?.id ?? id,
  );
  return {
    postIds: news.slice(0, MAX_SECTION_LENGTH).map(({ id }) => id),
    eventIds: events.slice(0, MAX_SECTION_LENGTH).map(({ id }) => id),
    postCountsByGroupId: countBy(
      compact(posts.map(({ groupId }) => groupId)),
      (groupId) => groupId,
    ),
  };
}

export const weeklyDigestJob: ScheduledJob = {
  ...SCHEDULE,
  run: async ({ auth, firestore }) => {
    if (!(await isMailEnabled(firestore))) return;
    const nowMs = Date.now();
    const parameters = await readActivity(firestore, nowMs);
    if (Object.values(parameters).every((section) => Object.keys(section).length === 0)) return;
    await enqueueDigest(firestore, {
      type: 'weeklyDigest',
      intervalStartMs: getIntervalStart(SCHEDULE, nowMs),
      parameters,
      memberIds: await listInactiveMemberIds(auth, nowMs - WEEK_MS),
    });
  },
};

async function createNewsRows({ context, parameters }: Input): Promise<MailBlock[]> {
  return compact(await Promise.all(parameters.postIds.map((id) => readResolvedPost(context, id))))
    .filter(({ deletedAt }) => deletedAt === null)
    .map((post) => ({
      term: getNewsTitle(post),
      url: getShareUrl(context.getConfig().linkBaseUrl, 'posts', post.id),
    }));
}

async function createEventRows({ context, parameters }: Input): Promise<MailBlock[]> {
  const paths = parameters.eventIds.map((id) => collections.events.getDocumentPath(id));
  return (await readDocuments(context.firestore, paths, eventSchema))
    .filter(isMailableEvent)
    .map((event) => ({
      term: event.title,
      description: formatEventSchedule(event),
      url: getShareUrl(context.getConfig().linkBaseUrl, 'events', event.id),
    }));
}

async function createGroupRows({
  context,
  parameters,
  account,
  settings,
}: Input): Promise<MailBlock[]> {
  const getPostCount = (groupId: string): number => parameters.postCountsByGroupId[groupId] ?? 0;
  const paths = (account?.groupIds ?? [])
    .filter((id) => getPostCount(id) > 0)
    .map((id) => collections.groups.getDocumentPath(id));
  const groups = (await readDocuments(context.firestore, paths, groupSchema)).filter(
    (group) =>
      group.visibility !== 'hidden' &&
      ['everything', 'posts'].includes(
        getNotificationLevel(settings.groupNotificationLevels, group),
      ),
  );
  return sortBy(groups, [({ id }) => -getPostCount(id)])
    .slice(0, MAX_SECTION_LENGTH)
    .map(({ id, name }) => ({
      term: name,
      description: getPostCount(id) === 1 ? '1 new post' : `${getPostCount(id)} new posts`,
      url: getShareUrl(context.getConfig().linkBaseUrl, 'groups', id),
    }));
}

function createSection(heading: string, rows: MailBlock[]): MailBlock[] {
  return rows.length > 0 ? [{ heading }, ...rows] : [];
}

export const weeklyDigestMailing: MailingDefinition<'weeklyDigest'> = {
  isRecipient: ({ memberId }) => memberId !== null,
  createContent: async (input) => {
    const [newsRows, eventRows, groupRows] = await Promise.all([
      createNewsRows(input),
      createEventRows(input),
      createGroupRows(input),
    ]);
    const sections = [
      ...createSection('News', newsRows),
      ...createSection('Upcoming events', eventRows),
      ...createSection('In your groups', groupRows),
    ];
    if (sections.length === 0) return null;
    const title = `Your week at ${input.brand.name}`;
    return { subject: title, blocks: [{ title }, ...sections, createOpenAppButton(input)] };
  },
};
