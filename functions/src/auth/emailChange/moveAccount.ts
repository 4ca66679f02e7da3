import { DomainError, formatEmail, type Account } from '@clubroom/domain';
import { readAccountAndMember } from '../../admin/readAccountAndMember';
import { writeAuditEntry } from '../../audit/writeAuditEntry';
import { readBrand } from '../../brand/readBrand';
import { renderMail } from '../../brand/renderMail';
import type { CallableHandler } from '../../core/CallableHandler';
import type { FunctionsContext } from '../../core/FunctionsContext';
import { logMailFailure } from '../../core/logMailFailure';
import { planSessionRevocation, revokeRefreshTokens } from '../sessions';
import { findEmailChanges, planEmailWrite } from './accountEmail';
import { revokePrivateAccess } from './revokePrivateAccess';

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
    'Anyone you had blocked still can’t message you, but is no longer listed. To lift such a block, block them again and then unblock them.',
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

  await revokePrivateAccess(context, memberId);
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
