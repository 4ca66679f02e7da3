import {
  collections,
  DomainError,
  EMAIL_UNDO_PERIOD_DAYS,
  formatEmail,
  type EmailChange,
} from '@clubroom/domain';
import { FieldPath, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/https';
import { readAccountAndMember } from '../../admin/readAccountAndMember';
import { writeAuditEntry } from '../../audit/writeAuditEntry';
import type { FunctionsContext } from '../../core/FunctionsContext';
import { hashToDocumentId } from '../../core/hashToDocumentId';
import { readUnstartedDeletionRequest } from '../../deletion/deletionRequests';
import { html, type Html } from '../../sharing/html';
import type { Page } from '../../sharing/renderPage';
import { planSessionRevocation, revokeRefreshTokens } from '../sessions';
import { findEmailChanges, planEmailWrite } from './accountEmail';

/** The link's secret follows it. */
export const UNDO_PATH_PREFIX = '/undo-email-change/';

async function readChange(
  firestore: Firestore,
  transaction: Transaction,
  secret: string,
): Promise<EmailChange> {
  const changeId = hashToDocumentId(secret);
  const [change] = await findEmailChanges(firestore, transaction, FieldPath.documentId(), changeId);
  if (change === undefined) throw new DomainError('link_expired');
  return change;
}

/**
 * Assumes that an intruder made the change, so it also ends all sessions and passkeys, the undo
 * links of later changes, and a deletion request that was made since.
 */
async function undoChange(context: FunctionsContext, secret: string): Promise<EmailChange> {
  const { firestore } = context;
  const undoneChange = await firestore.runTransaction(async (transaction) => {
    const change = await readChange(firestore, transaction, secret);
    const { memberId, oldEmail, changedAt } = change;
    const { account } = await readAccountAndMember(firestore, transaction, memberId);
    const [writeEmail, writeRevocation, changes, deletionRequest] = await Promise.all([
      planEmailWrite(firestore, transaction, account, oldEmail),
      planSessionRevocation(firestore, transaction, [memberId], { shouldRemovePasskeys: true }),
      findEmailChanges(firestore, transaction, 'memberId', memberId),
      readUnstartedDeletionRequest(firestore, transaction, memberId),
    ]);

    writeEmail();
    writeRevocation();
    for (const { reference } of changes.filter((other) => other.changedAt >= changedAt)) {
      transaction.delete(reference);
    }
    if (deletionRequest && deletionRequest.deletionRequestedAt >= changedAt) {
      transaction.delete(firestore.doc(collections.deletionRequests.getDocumentPath(memberId)));
    }
    writeAuditEntry(context, transaction, {
      groupId: null,
      actorId: memberId,
      action: 'email_change_undone',
      targetId: memberId,
    });
    return change;
  });
  await revokeRefreshTokens(context, undoneChange.memberId);
  return undoneChange;
}

function createPage(title: string, content: Html): Page {
  return {
    title,
    body: html`<h1>${title}</h1>
      ${content}`,
  };
}

function createConfirmationPage({ oldEmail, newEmail }: EmailChange): Page {
  return createPage(
    'Undo the change of address?',
    html`<p>
        Your account was changed to <strong>${formatEmail(newEmail)}</strong>. Undoing it takes you
        back to <strong>${formatEmail(oldEmail)}</strong>.
      </p>
      <p class="secondary">
        To keep anyone else out, every phone and tablet is signed out and your passkeys are removed.
      </p>
      <form method="post"><button>Undo the change</button></form>`,
  );
}

function createResultPage({ oldEmail }: EmailChange): Page {
  return createPage(
    'Your address is back',
    html`<p>Open Clubroom and sign in with <strong>${formatEmail(oldEmail)}</strong>.</p>`,
  );
}

function createFailurePage({ code }: DomainError): Page {
  const reason =
    code === 'email_in_use'
      ? 'Your earlier address is on the member list again. Ask us to remove it, then try once more.'
      : `This link works once, for ${EMAIL_UNDO_PERIOD_DAYS} days. If you can’t sign in with your earlier address, write to us.`;
  return createPage('This change can’t be undone here', html`<p class="secondary">${reason}</p>`);
}

/** Mail scanners fetch the link, so only the POST of its form acts. */
export async function serveUndoPage(context: FunctionsContext, request: Request): Promise<Page> {
  const { firestore } = context;
  const secret = request.path.slice(UNDO_PATH_PREFIX.length);
  try {
    if (request.method === 'POST') return createResultPage(await undoChange(context, secret));
    const change = await firestore.runTransaction(
      (transaction) => readChange(firestore, transaction, secret),
      { readOnly: true },
    );
    return createConfirmationPage(change);
  } catch (error) {
    if (error instanceof DomainError) return createFailurePage(error);
    throw error;
  }
}
