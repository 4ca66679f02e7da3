import { blockSchema, chatPrefSchema, collections, MAX_IN_FILTER_SIZE } from '@clubroom/domain';
import { chunk, uniq, without } from 'es-toolkit';
import { Timestamp, type Firestore, type Query } from 'firebase-admin/firestore';
import { parseDocuments } from '../core/documents';
import { recipientSchema, type Recipient } from './deviceTokens';
import type { PushRequest } from './PushRequest';

const TOKEN_PAGE_SIZE = 2000;

function createTokenQueries(firestore: Firestore, { audience, actorId }: PushRequest): Query[] {
  const tokens = firestore
    .collection(collections.deviceTokens.getPath())
    .select(...recipientSchema.keyof().options);
  if (audience === 'everyone') return [tokens];
  if ('groupId' in audience) return [tokens.where('groupIds', 'array-contains', audience.groupId)];
  return chunk(without(uniq(audience.memberIds), actorId), MAX_IN_FILTER_SIZE).map((memberIds) =>
    tokens.where('memberId', 'in', memberIds),
  );
}

/** Reads in pages: a snapshot takes far more memory than its parsed fields. */
async function readTokens(query: Query): Promise<Recipient[]> {
  const recipients: Recipient[] = [];
  let pageQuery = query.limit(TOKEN_PAGE_SIZE);
  for (;;) {
    const { docs } = await pageQuery.get();
    recipients.push(...parseDocuments(docs, recipientSchema));
    if (docs.length < TOKEN_PAGE_SIZE) return recipients;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

async function readBlockerIds(firestore: Firestore, actorId: string): Promise<string[]> {
  const { docs } = await firestore
    .collection(collections.blocks.getPath())
    .where('blockedMemberId', '==', actorId)
    .get();
  return parseDocuments(docs, blockSchema).map(({ memberId }) => memberId);
}

async function readMutedMemberIds(firestore: Firestore, channelId: string): Promise<string[]> {
  const { docs } = await firestore
    .collection(collections.chatPrefs.getPath())
    .where('channelId', '==', channelId)
    .where('mutedUntil', '>', Timestamp.now())
    .get();
  return parseDocuments(docs, chatPrefSchema).map(({ memberId }) => memberId);
}

/** Returns the audience's devices, less one query for blocks and one for mutes. */
export async function readRecipients(
  firestore: Firestore,
  request: PushRequest,
): Promise<Recipient[]> {
  const { kind, actorId, target } = request;
  const tokens = await Promise.all(createTokenQueries(firestore, request).map(readTokens));
  const candidates = tokens
    .flat()
    .filter((token) => token.memberId !== actorId && token.notificationPreferences[kind]);
  if (candidates.length === 0) return [];
  const exclusions = await Promise.all([
    actorId === null ? [] : readBlockerIds(firestore, actorId),
    target.type === 'channel' ? readMutedMemberIds(firestore, target.id) : [],
  ]);
  const excludedMemberIds = new Set(exclusions.flat());
  return candidates.filter(({ memberId }) => !excludedMemberIds.has(memberId));
}
