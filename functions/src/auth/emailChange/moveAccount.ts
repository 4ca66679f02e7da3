import {
  collections,
  DomainError,
  formatEmail,
  getChannelKind,
  groupMembershipSchema,
  groupSchema,
  type Account,
} from '@clubroom/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { readAccountAndMember } from '../../admin/readAccountAndMember';
import { writeAuditEntry } from '../../audit/writeAuditEntry';
import { readBrand } from '../../brand/readBrand';
import { renderMail } from '../../brand/renderMail';
import { leaveAllChats } from '../../chats/multiChatCallables';
import { createCutoffUpdate } from '../../chats/previewCutoff';
import type { CallableHandler } from '../../core/CallableHandler';
import { parseDocument, parseDocuments, toTimestamp } from '../../core/documents';
import type { FunctionsContext } from '../../core/FunctionsContext';
import { logMailFailure } from '../../core/logMailFailure';
import { retryOnConflict } from '../../core/retryOnConflict';
import { runAdminSuccession } from '../../groups/adminSuccession';
import { planSessionRevocation, revokeRefreshTokens } from '../sessions';
import { findEmailChanges, planEmailWrite } from './accountEmail';

/** Also deletes pending requests, whose approval would admit the new address. Bans remain. */
async function leaveNonPublicGroups(context: FunctionsContext, memberId: string): Promise<void> {
  const { firestore } = context;
  const { groupMemberships, groups } = collections;
  const { docs } = await firestore
    .collection(groupMemberships.getPath())
    .where('memberId', '==', memberId)
    .get();
  for (const { groupId, status } of parseDocuments(docs, groupMembershipSchema)) {
    if (status === 'pending') {
      await firestore.doc(groupMemberships.getDocumentPath(groupId, memberId)).delete();
    } else if (status === 'active') {
      const snapshot = await firestore.doc(groups.getDocumentPath(groupId)).get();
      const isPublic = parseDocument(snapshot, groupSchema)?.visibility === 'public';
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

/** Sets the history start of each direct and group chat of `memberId` to `startAt`. */
async function cutOffChats(firestore: Firestore, memberId: string, startAt: number): Promise<void> {
  const directChannelIds = await listDirectChannelIds(firestore, memberId);
  const channelIds = await firestore.runTransaction(async (transaction) => {
    const { account } = await readAccountAndMember(firestore, transaction, memberId);
    const ids = [...directChannelIds, ...account.groupIds];
    transaction.update(firestore.doc(collections.accounts.getDocumentPath(memberId)), {
      ...Object.fromEntries(ids.map((id) => [`chatHistoryStarts.${id}`, toTimestamp(startAt)])),
      movedAt: toTimestamp(startAt),
    });
    return ids;
  });
  await Promise.all(
    channelIds.map((channelId) =>
      retryOnConflict(async () => {
        const channel = await firestore.doc(collections.channels.getDocumentPath(channelId)).get();
        const update = createCutoffUpdate(channel, { memberId, startAt });
        if (update) await channel.ref.update(update, { lastUpdateTime: channel.updateTime });
      }),
    ),
  );
}

async function sendMoveNotices(
  context: FunctionsContext,
  { email: oldEmail }: Account,
  newEmail: string,
): Promise<void> {
  const config = context.getConfig();
  const brand = await readBrand(context);
  const subject = 'Your Clubroom account has a new e-mail address';
  const blocks = [
    `An admin of ${brand.name} moved your Clubroom account to ${formatEmail(newEmail)}. Sign in with that address from now on.`,
    'To protect what is private, the account no longer has its earlier chats, or the groups that aren’t public. Their admins can add you again.',
    `If you didn’t ask for this, write to ${config.supportEmail}.`,
  ];
  for (const to of [oldEmail, newEmail]) {
    await context.mailSender
      .send(renderMail(config, brand, { to, subject, blocks }))
      .catch((cause: unknown) => logMailFailure('a move notice', to, cause));
  }
}

/**
 * The admin may control the new mailbox, so the account loses its private content before it gets
 * the address. After an interruption it still has the old one, and the call can be repeated.
 */
export const moveAccount: CallableHandler<'moveAccount'> = async (
  context,
  { input: { memberId, email }, caller },
) => {
  const { firestore } = context;
  if (memberId === caller.id) throw new DomainError('permission_denied', 'memberId is the caller');
  const account = await firestore.runTransaction(
    async (transaction) => {
      const stored = await readAccountAndMember(firestore, transaction, memberId);
      await planEmailWrite(firestore, transaction, stored.account, email);
      return stored.account;
    },
    { readOnly: true },
  );
  if (account.endReason === 'deceased') throw new DomainError('account_not_active');
  if (account.email === email) {
    // A move whose response was lost is complete.
    if (account.movedAt !== null) return;
    throw new DomainError('email_unchanged');
  }

  await leaveNonPublicGroups(context, memberId);
  await leaveAllChats(context, memberId);
  await cutOffChats(firestore, memberId, Date.now());
  await firestore.runTransaction(async (transaction) => {
    const [writeEmail, writeRevocation, changes] = await Promise.all([
      planEmailWrite(firestore, transaction, account, email),
      planSessionRevocation(firestore, transaction, [memberId], { shouldRemovePasskeys: true }),
      findEmailChanges(firestore, transaction, 'memberId', memberId),
    ]);
    writeEmail();
    writeRevocation();
    for (const { reference } of changes) transaction.delete(reference);
    writeAuditEntry(context, transaction, {
      groupId: null,
      actorId: caller.id,
      action: 'account_moved',
      targetId: memberId,
    });
  });
  await revokeRefreshTokens(context, memberId);
  await sendMoveNotices(context, account, email);
};
