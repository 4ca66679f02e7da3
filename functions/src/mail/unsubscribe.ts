import {
  collections,
  type EmailKind,
  type EmailPreferences,
  type MailingType,
  type RosterEntry,
} from '@clubroom/domain';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { FunctionsContext } from '../core/FunctionsContext';
import { html } from '../sharing/html';
import { createMailLinkUrl } from './mailLinks';
import type { MailLinkHandler } from './serveMailLink';

/** The mailings that the admin's switch and a person's preferences control. */
const SUBSCRIPTIONS = {
  news: { name: 'news by e-mail', kinds: ['news'] },
  eventCreated: { name: 'e-mails about new events', kinds: ['events'] },
  unreadDigest: { name: 'e-mails about unread messages', kinds: ['directMessages', 'mentions'] },
  weeklyDigest: { name: 'the weekly summary', kinds: ['weeklySummary'] },
} satisfies Partial<Record<MailingType, { name: string; kinds: EmailKind[] }>>;

type SubscriptionType = keyof typeof SUBSCRIPTIONS;

export function isSubscriptionType(type: string): type is SubscriptionType {
  return Object.hasOwn(SUBSCRIPTIONS, type);
}

export function isSubscribed(preferences: EmailPreferences, type: SubscriptionType): boolean {
  return SUBSCRIPTIONS[type].kinds.some((kind) => preferences[kind]);
}

/** The link never expires, so that the oldest mail in a mailbox can still unsubscribe. */
export async function createUnsubscribeLink(
  context: FunctionsContext,
  entry: RosterEntry,
  type: SubscriptionType,
): Promise<{ label: string; url: string }> {
  const url = await createMailLinkUrl(context, {
    purpose: 'unsubscribe',
    targetId: type,
    entry,
    expiresAt: Number.MAX_SAFE_INTEGER,
  });
  return { label: `Unsubscribe from ${SUBSCRIPTIONS[type].name}`, url };
}

/** Reads the entry again, because a first sign-in moves its preferences to the member's settings. */
function disableSubscription(
  firestore: Firestore,
  entryId: string,
  type: SubscriptionType,
): Promise<void> {
  const reference = firestore.doc(collections.rosterEntries.getDocumentPath(entryId));
  const emailPreferences = Object.fromEntries(
    SUBSCRIPTIONS[type].kinds.map((kind) => [kind, false]),
  );
  return firestore.runTransaction(async (transaction) => {
    const memberId: unknown = (await transaction.get(reference)).get('memberId');
    if (typeof memberId === 'string') {
      const settingsPath = collections.memberSettings.getDocumentPath(memberId);
      transaction.set(firestore.doc(settingsPath), { emailPreferences }, { merge: true });
    } else if (memberId === null) {
      const updatedAt = FieldValue.serverTimestamp();
      transaction.set(reference, { emailPreferences, updatedAt }, { merge: true });
    }
  });
}

export const unsubscribeHandler: MailLinkHandler = {
  createConfirmationPage: ({ brand, targetId: type }) => {
    if (!isSubscriptionType(type)) return null;
    const title = `Unsubscribe from ${SUBSCRIPTIONS[type].name}?`;
    const body = html`<h1>${title}</h1>
      <p class="secondary">Other e-mails from ${brand.name}, such as official notices, continue.</p>
      <form method="post"><button>Unsubscribe</button></form>`;
    return { title, body };
  },
  performAction: async ({ context, brand, entry, targetId: type }) => {
    if (!isSubscriptionType(type)) return null;
    await disableSubscription(context.firestore, entry.id, type);
    const title = 'You’re unsubscribed';
    const body = html`<h1>${title}</h1>
      <p>${brand.name} will no longer send you ${SUBSCRIPTIONS[type].name}.</p>
      <p class="secondary">
        To change this, open the app and go to Profile, then Notification settings.
      </p>`;
    return { title, body };
  },
};
