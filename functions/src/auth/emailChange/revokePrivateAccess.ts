import {
  collections,
  getChannelKind,
  groupMembershipSchema,
  type PreviewCutoff,
} from '@clubroom/domain';
import { difference } from 'es-toolkit';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { readAccountAndMember } from '../../admin/readAccountAndMember';
import { leaveAllChats } from '../../chats/multiChatCallables';
import { createCutoffUpdate } from '../../chats/previewCutoff';
import { deleteDocumentsByField } from '../../collections/deleteDocuments';
import { parseDocuments, toTimestamp } from '../../core/documents';
import { drainQuery } from '../../core/drainQuery';
import type { FunctionsContext } from '../../core/FunctionsContext';
import { retryOnConflict } from '../../core/retryOnConflict';
import { runAdminSuccession } from '../../groups/adminSuccession';
import { readGroup } from '../../groups/groupQueries';

/** Also deletes pending requests, whose approval would admit the new address. Bans remain. */
async function leaveNonPublicGroups(context: FunctionsContext, memberId: string): Promise<void> {
  const { firestore } = context;
  const { groupMemberships } = collections;
  const { docs } = await firestore
    .collection(groupMemberships.getPath())
    .where('memberId', '==', memberId)
    .get();
  for (const { groupId, status } of parseDocuments(docs, groupMembershipSchema)) {
    if (status === 'pending') {
      await firestore.doc(groupMemberships.getDocumentPath(groupId, memberId)).delete();
    } else if (status === 'active') {
      const isPublic = (await readGroup(firestore, groupId))?.visibility === 'public';
      if (!isPublic) await runAdminSuccession(context, groupId, memberId);
    }
  }
}

async function listDirectChannelIds(firestore: Firestore, memberId: string): Promise<string[]> {
  const { docs } = await firestore
    .collection(collections.channels.getPath())
    .where('memberIds', 'array-contains', memberId)
    .select()
    .get();
  return docs.map(({ id }) => id).filter((id) => getChannelKind(id) === 'direct');
}

/** Sets the history start of every chat of `memberId` to `startAt`, and returns their group ids. */
function writeHistoryStarts(
  firestore: Firestore,
  memberId: string,
  startAt: number,
): Promise<string[]> {
  return firestore.runTransaction(async (transaction) => {
    const { account } = await readAccountAndMember(firestore, transaction, memberId);
    const { groupIds, sanctionNotices, groupPauses } = account;
    const movedAt = toTimestamp(startAt);
    const formerGroupIds = difference(Object.keys(groupPauses), groupIds);
    transaction.update(firestore.doc(collections.accounts.getDocumentPath(memberId)), {
      movedAt,
      ...Object.fromEntries(groupIds.map((id) => [`chatHistoryStarts.${id}`, movedAt])),
      // These quote the moderators of a group, and a notice names it.
      ...Object.fromEntries(formerGroupIds.map((id) => [`groupPauses.${id}.reason`, ''])),
      sanctionNotices: sanctionNotices.filter(({ groupId }) => groupIds.includes(groupId)),
    });
    return groupIds;
  });
}

/** Hides the preview. A direct chat also leaves the member's list, until its next message. */
async function cutOffChannel(
  firestore: Firestore,
  channelId: string,
  cutoff: PreviewCutoff,
): Promise<void> {
  const reference = firestore.doc(collections.channels.getDocumentPath(channelId));
  const isDirect = getChannelKind(channelId) === 'direct';
  if (isDirect) {
    const states = reference.collection(collections.participantStates.id);
    await drainQuery(states, (batch, { ref }) => batch.delete(ref));
  }
  await retryOnConflict(async () => {
    const channel = await reference.get();
    const update = createCutoffUpdate(channel, cutoff);
    if (update === null) return;
    await reference.update(
      { ...update, ...(isDirect && { memberIds: FieldValue.arrayRemove(cutoff.memberId) }) },
      { lastUpdateTime: channel.updateTime },
    );
  });
}

/** Ends the access of `memberId` to private content, and to whom they chatted with. Repeatable. */
export async function revokePrivateAccess(
  context: FunctionsContext,
  memberId: string,
): Promise<void> {
  const { firestore } = context;
  await leaveNonPublicGroups(context, memberId);
  await leaveAllChats(context, memberId);
  const startAt = Date.now();
  const groupIds = await writeHistoryStarts(firestore, memberId, startAt);
  const channelIds = [...groupIds, ...(await listDirectChannelIds(firestore, memberId))];
  await Promise.all(channelIds.map((id) => cutOffChannel(firestore, id, { memberId, startAt })));
  for (const collection of [collections.chatPrefs, collections.inboxEntries])
    await deleteDocumentsByField(context, collection, 'memberId', memberId);
}
