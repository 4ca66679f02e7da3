import { collections, DomainError, memberSchema } from '@clubroom/domain';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import { readBrand } from '../brand/readBrand';
import { renderMail } from '../brand/renderMail';
import type { CallableHandler } from '../core/CallableHandler';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { deriveDocumentId } from '../core/deriveDocumentId';
import { parseDocument } from '../core/documents';
import { hashToDocumentId } from '../core/hashToDocumentId';
import { logMailFailure } from '../core/logMailFailure';
import { enqueueMailing } from '../mail/enqueueMailing';
import { createInvitationContent } from './invitationMailings';

/** A test bypasses the queue, so it uses the reserve for sign-in mail. */
const MAX_TEST_MAILS_PER_HOUR = 10;

export const sendInvitations: CallableHandler<'sendInvitations'> = async (
  context,
  { input: { type, message, entryIds, idempotencyKey }, caller: { id: actorId } },
) => {
  const { firestore } = context;
  const id = deriveDocumentId(actorId, idempotencyKey);
  await firestore.runTransaction(async (transaction) => {
    const stored = await transaction.get(firestore.doc(collections.mailings.getDocumentPath(id)));
    if (stored.exists) return;
    enqueueMailing(context, transaction, { id, type, parameters: { message }, actorId, entryIds });
    const action = type === 'invitation' ? 'invitations_sent' : 'invitation_reminders_sent';
    writeAuditEntry(context, transaction, { groupId: null, actorId, action, targetId: null });
  });
};

export const sendTestInvitation: CallableHandler<'sendTestInvitation'> = async (
  context,
  { input, caller: { id, email } },
) => {
  await consumeRateLimit(context, `testMails_${hashToDocumentId(id)}`, MAX_TEST_MAILS_PER_HOUR);
  const config = context.getConfig();
  const [brand, memberSnapshot] = await Promise.all([
    readBrand(context),
    context.firestore.doc(collections.members.getDocumentPath(id)).get(),
  ]);
  const name = parseDocument(memberSnapshot, memberSchema)?.displayName ?? null;
  const { subject, blocks } = createInvitationContent(config, brand, input, { name, email });
  const mail = renderMail(config, brand, { to: email, subject: `Test: ${subject}`, blocks });
  await context.mailSender.send(mail).catch((cause: unknown) => {
    logMailFailure('a test invitation', email, cause);
    throw new DomainError('mail_unavailable');
  });
};
