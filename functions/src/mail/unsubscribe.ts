import { collections, emailKindSchema, type EmailKind, type RosterEntry } from '@clubroom/domain';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { FunctionsContext } from '../core/FunctionsContext';
import { html } from '../sharing/html';
import { createMailLinkUrl } from './mailLinks';
import type { MailLinkHandler } from './serveMailLink';

const KIND_NAMES: Record<EmailKind, string> = {
  news: 'news by e-mail',
  events: 'e-mails about new events',
  unreadMessages: 'e-mails about unread messages',
  weeklySummary: 'the weekly summary',
};

/** The link never expires, so that the oldest mail in a mailbox can still unsubscribe. */
export async function createUnsubscribeLink(
  context: FunctionsContext,
  entry: RosterEntry,
  kind: EmailKind,
): Promise<{ label: string; url: string }> {
  const url = await createMailLinkUrl(context, {
    purpose: 'unsubscribe',
    targetId: kind,
    entry,
    expiresAt: Number.MAX_SAFE_INTEGER,
  });
  return { label: `Unsubscribe from ${KIND_NAMES[kind]}`, url };
}

/** Reads the entry again, because a first sign-in moves its preferences to the member's settings. */
function disableEmailKind(firestore: Firestore, entryId: string, kind: EmailKind): Promise<void> {
  const reference = firestore.doc(collections.rosterEntries.getDocumentPath(entryId));
  return firestore.runTransaction(async (transaction) => {
    const memberId: unknown = (await transaction.get(reference)).get('memberId');
    if (typeof memberId === 'string') {
      transaction.set(
        firestore.doc(collections.memberSettings.getDocumentPath(memberId)),
        { emailPreferences: { [kind]: false } },
        { merge: true },
      );
    } else if (memberId === null) {
      transaction.update(reference, {
        [`emailPreferences.${kind}`]: false,
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
  });
}

export const unsubscribeHandler: MailLinkHandler = {
  createConfirmationPage: ({ brand, targetId }) => {
    const title = `Unsubscribe from ${KIND_NAMES[emailKindSchema.parse(targetId)]}?`;
    const body = html`<h1>${title}</h1>
      <p class="secondary">Other e-mails from ${brand.name}, such as official notices, continue.</p>
      <form method="post"><button>Unsubscribe</button></form>`;
    return { title, body };
  },
  performAction: async ({ context, brand, entry, targetId }) => {
    const kind = emailKindSchema.parse(targetId);
    await disableEmailKind(context.firestore, entry.id, kind);
    const title = 'You’re unsubscribed';
    const body = html`<h1>${title}</h1>
      <p>${brand.name} will no longer send you ${KIND_NAMES[kind]}.</p>
      <p class="secondary">To change this, open the app and go to Profile, then Notifications.</p>`;
    return { title, body };
  },
};
