import { randomBytes } from 'node:crypto';
import {
  collections,
  DomainError,
  EMAIL_UNDO_PERIOD_DAYS,
  formatEmail,
  LINK_SECRET_BYTE_COUNT,
  type Account,
  type EmailChange,
} from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../../audit/writeAuditEntry';
import { readBrand } from '../../brand/readBrand';
import { renderMail } from '../../brand/renderMail';
import type { CallableHandler } from '../../core/CallableHandler';
import { consumeRateLimit } from '../../core/consumeRateLimit';
import type { FunctionsContext } from '../../core/FunctionsContext';
import { hashToDocumentId } from '../../core/hashToDocumentId';
import { logMailFailure } from '../../core/logMailFailure';
import { classifyMailFailure } from '../../mail/classifyMailFailure';
import { redeemCredential } from '../emailCodes/redeemCredential';
import { sendEmailCode } from '../emailCodes/sendEmailCode';
import { assertNoRevocationSince } from '../sessions';
import { planEmailWrite } from './accountEmail';
import { UNDO_PATH_PREFIX } from './undoEmailChange';

const MAX_CODE_REQUESTS_PER_HOUR = 10;

/** Does not check whether `email` is free, which would reveal who is on the roster. */
export const requestEmailChange: CallableHandler<'requestEmailChange'> = async (
  context,
  { input: { email }, caller, ipAddress },
) => {
  if (email === caller.email) throw new DomainError('email_unchanged');
  const rateLimitKey = `emailChanges_${hashToDocumentId(caller.id)}`;
  await consumeRateLimit(context, rateLimitKey, MAX_CODE_REQUESTS_PER_HOUR);
  await sendEmailCode(context, { email, purpose: 'emailChange', ipAddress, isEligible: true });
};

/** A closed mailbox is the usual reason for a change, so a refusal does not prevent it. */
async function sendUndoLink(
  context: FunctionsContext,
  { oldEmail, newEmail }: Omit<EmailChange, 'changedAt'>,
  secret: string,
): Promise<void> {
  const config = context.getConfig();
  const mail = renderMail(config, await readBrand(context), {
    to: oldEmail,
    subject: 'Your Clubroom e-mail address was changed',
    blocks: [
      `You now sign in to Clubroom with ${formatEmail(newEmail)}. If you made this change, there is nothing more to do.`,
      `If it wasn’t you, undo it within ${EMAIL_UNDO_PERIOD_DAYS} days:`,
      { label: 'Undo the change', url: config.linkBaseUrl + UNDO_PATH_PREFIX + secret },
    ],
  });
  await context.mailSender.send(mail).catch((cause: unknown) => {
    logMailFailure('an undo link', oldEmail, cause);
    if (classifyMailFailure(cause) === 'outage') throw new DomainError('mail_unavailable');
  });
}

/** Stores and mails the undo link first, so that no interruption leaves a change without one. */
async function changeEmail(
  context: FunctionsContext,
  caller: Account,
  newEmail: string,
): Promise<void> {
  const { firestore } = context;
  const change = { memberId: caller.id, oldEmail: caller.email, newEmail };
  const secret = randomBytes(LINK_SECRET_BYTE_COUNT).toString('hex');
  await firestore.runTransaction(async (transaction) => {
    await planEmailWrite(firestore, transaction, caller, newEmail);
    transaction.create(
      firestore.doc(collections.emailChanges.getDocumentPath(hashToDocumentId(secret))),
      { ...change, changedAt: FieldValue.serverTimestamp() },
    );
  });
  await sendUndoLink(context, change, secret);

  await firestore.runTransaction(async (transaction) => {
    await assertNoRevocationSince(firestore, transaction, caller);
    const writeEmail = await planEmailWrite(firestore, transaction, caller, newEmail);
    writeEmail();
    writeAuditEntry(context, transaction, {
      groupId: null,
      actorId: caller.id,
      action: 'email_changed',
      targetId: caller.id,
    });
  });
}

export const confirmEmailChange: CallableHandler<'confirmEmailChange'> = async (
  context,
  { input, caller },
) => {
  if (input.email === caller.email) return;
  await redeemCredential(context.firestore, 'emailChange', input, (email) =>
    changeEmail(context, caller, email),
  );
};
