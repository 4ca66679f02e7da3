import {
  BULK_TIMEOUT_SECONDS,
  collections,
  DAY_MS,
  deletionRequestSchema,
  DomainError,
  getDeletionDueAt,
  HOUR_MS,
  SECOND_MS,
  type DeletionRequest,
} from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { readAccountAndMember } from '../admin/readAccountAndMember';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import { readBrand } from '../brand/readBrand';
import { renderMail } from '../brand/renderMail';
import { parseDocument, toTimestamp } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { logMailFailure } from '../core/logMailFailure';
import { DELETION_STEPS, type DeletionSubject } from './deletionSteps';

/** Leaves the schedule a day of retries before a request is overdue. */
const FINAL_PERIOD_MS = DAY_MS + HOUR_MS;
/** No run outlasts the timeout of its function. */
const LOCK_DURATION_MS = BULK_TIMEOUT_SECONDS * SECOND_MS;

async function sendDeletionConfirmation(
  context: FunctionsContext,
  { email, isDeceased, shouldDeleteContent }: DeletionSubject,
): Promise<void> {
  if (isDeceased) return;
  const config = context.getConfig();
  const brand = await readBrand(context);
  const blocks = [
    `As you asked, your Clubroom account at ${brand.name} has been deleted, together with your profile, photo, group memberships and settings.`,
    shouldDeleteContent
      ? 'Your posts, comments and messages have been deleted too.'
      : 'Your posts, comments and messages remain and now show “Former member”.',
    `This is the last e-mail that Clubroom sends you. If you have a question, write to ${config.supportEmail}.`,
  ];
  const subject = 'Your Clubroom data has been deleted';
  await context.mailSender.send(renderMail(config, brand, { to: email, subject, blocks }));
}

/** Returns true if `request` is due within `FINAL_PERIOD_MS`. */
export function isDeletionDue(request: DeletionRequest, nowMs: number): boolean {
  return getDeletionDueAt(request) - nowMs <= FINAL_PERIOD_MS;
}

/**
 * Ends the member's access, so that no write races with the deletion steps, and prevents cancelling.
 * Throws `deletion_started` while another run holds the request's lock.
 */
function startDeletion(
  { firestore }: FunctionsContext,
  memberId: string,
): Promise<DeletionSubject> {
  const requestReference = firestore.doc(collections.deletionRequests.getDocumentPath(memberId));
  return firestore.runTransaction(async (transaction) => {
    const request = parseDocument(await transaction.get(requestReference), deletionRequestSchema);
    if (!request)
      throw new DomainError('not_found', `deletion request not found: memberId=${memberId}`);
    if ((request.lockedUntil ?? 0) > Date.now())
      throw new DomainError('deletion_started', `deletion is running: memberId=${memberId}`);
    const { account } = await readAccountAndMember(firestore, transaction, memberId);
    transaction.update(firestore.doc(collections.accounts.getDocumentPath(memberId)), {
      status: 'suspended',
      accessChangedAt: FieldValue.serverTimestamp(),
    });
    transaction.update(requestReference, {
      startedAt: FieldValue.serverTimestamp(),
      lockedUntil: toTimestamp(Date.now() + LOCK_DURATION_MS),
    });
    return { ...request, email: account.email, isDeceased: account.endReason === 'deceased' };
  });
}

async function deleteDataAndConfirm(
  context: FunctionsContext,
  subject: DeletionSubject,
): Promise<void> {
  for (const runStep of DELETION_STEPS) await runStep(context, subject);
  try {
    await sendDeletionConfirmation(context, subject);
  } catch (error) {
    logMailFailure(`the deletion confirmation of member ${subject.id}`, subject.email, error);
    // A closed mailbox must not keep its address stored past the due date.
    if (!isDeletionDue(subject, Date.now())) throw new DomainError('confirmation_undelivered');
  }
}

/**
 * Carries out the request of `memberId`. The request and the account, which holds the address for
 * the confirmation, are deleted last, so the call can be repeated after a failure at any step.
 */
export async function deleteMember(
  context: FunctionsContext,
  actorId: string | null,
  memberId: string,
): Promise<void> {
  const { firestore } = context;
  const subject = await startDeletion(context, memberId);
  const requestReference = firestore.doc(collections.deletionRequests.getDocumentPath(memberId));
  try {
    await deleteDataAndConfirm(context, subject);
  } catch (error) {
    await requestReference.update({ lockedUntil: FieldValue.delete() });
    throw error;
  }

  const batch = firestore.batch();
  batch.delete(requestReference);
  batch.delete(firestore.doc(collections.accounts.getDocumentPath(memberId)));
  const action = 'member_deleted';
  writeAuditEntry(context, batch, { groupId: null, actorId, action, targetId: memberId });
  await batch.commit();
}
