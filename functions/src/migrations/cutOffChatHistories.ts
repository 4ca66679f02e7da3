import {
  accountSchema,
  auditEntrySchema,
  collections,
  getChatHistoryStart,
  groupMembershipSchema,
  groupSchema,
  groupVisibilitySchema,
  isVisibilityWidened,
  type Group,
  type GroupVisibility,
  type PreviewCutoff,
} from '@clubroom/domain';
import { compact } from 'es-toolkit';
import {
  FieldPath,
  FieldValue,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import { createCutoffUpdate } from '../chats/previewCutoff';
import { parseDocument, parseDocuments, toTimestamp } from '../core/documents';
import { queryMemberships } from '../groups/membershipQueries';
import type { MigrationStep } from './runMigration';

/**
 * Returns the times at which `group` was widened, in ascending order. The log omits the initial
 * visibility, so it counts as hidden unless a join or `visibilityWidenedAt` shows otherwise.
 */
async function readWideningTimes(snapshot: DocumentSnapshot, group: Group): Promise<number[]> {
  const { docs } = await snapshot.ref.firestore
    .collection(collections.auditEntries.getPath())
    .where('groupId', '==', group.id)
    .orderBy('createdAt', 'desc')
    .get();
  const changes: { createdAt: number; isWidened: boolean }[] = [];
  // Only version 1.0.0 stores no `cover`. A later one applies its own widenings, so a first change
  // to `request`, which may have narrowed the group, is not counted for it.
  let visibility: GroupVisibility = snapshot.get('cover') === undefined ? 'hidden' : 'request';
  for (const { action, createdAt } of parseDocuments(docs, auditEntrySchema).reverse()) {
    if (action === 'member_joined' && changes.length === 0) visibility = 'public';
    const to = groupVisibilitySchema.options.find((option) => action === `group_made_${option}`);
    if (to === undefined) continue;
    changes.push({ createdAt, isWidened: isVisibilityWidened(visibility, to) });
    visibility = to;
  }
  const earlierWidenings = changes.slice(0, -1).filter(({ isWidened }) => isWidened);
  return compact([
    ...earlierWidenings.map(({ createdAt }) => createdAt),
    group.visibilityWidenedAt,
  ]);
}

/** Returns the history start of each member who joined after a widening, in order of joining. */
async function readCutoffs(
  firestore: Firestore,
  groupId: string,
  wideningTimes: number[],
): Promise<PreviewCutoff[]> {
  const { docs } = await queryMemberships({ firestore }, groupId, 'active')
    .orderBy('joinedAt')
    .get();
  return parseDocuments(docs, groupMembershipSchema).flatMap(({ memberId, joinedAt }) => {
    const startAt = wideningTimes.findLast((widenedAt) => widenedAt <= joinedAt);
    return startAt === undefined ? [] : [{ memberId, startAt }];
  });
}

export const cutOffChatHistories: MigrationStep = {
  description: 'Limit the chat of widened groups to those who were members then',
  createQuery: (firestore) => firestore.collection(collections.groups.getPath()),
  migrateDocument: async (snapshot, batch) => {
    const { firestore } = snapshot.ref;
    const group = parseDocument(snapshot, groupSchema);
    if (group === null) return false;
    const wideningTimes = await readWideningTimes(snapshot, group);
    const lastWidenedAt = wideningTimes.at(-1);
    if (lastWidenedAt === undefined) return false;

    let isChanged = group.chatHistoryStartAt !== lastWidenedAt;
    if (isChanged) {
      batch.update(snapshot.ref, {
        chatHistoryStartAt: toTimestamp(lastWidenedAt),
        updatedAt: FieldValue.serverTimestamp(),
      });
    }

    const cutoffs = await readCutoffs(firestore, group.id, wideningTimes);
    await Promise.all(
      cutoffs.map(async ({ memberId, startAt }) => {
        const reference = firestore.doc(collections.accounts.getDocumentPath(memberId));
        const account = parseDocument(await reference.get(), accountSchema);
        if (account === null || (getChatHistoryStart(account, group.id) ?? 0) >= startAt) return;
        batch.update(reference, new FieldPath('chatHistoryStarts', group.id), toTimestamp(startAt));
        isChanged = true;
      }),
    );

    const latestCutoff = cutoffs.at(-1);
    const channel = await firestore.doc(collections.channels.getDocumentPath(group.id)).get();
    const channelUpdate = latestCutoff && createCutoffUpdate(channel, latestCutoff);
    if (!channelUpdate) return isChanged;
    batch.update(channel.ref, channelUpdate, { lastUpdateTime: channel.updateTime });
    return true;
  },
};
