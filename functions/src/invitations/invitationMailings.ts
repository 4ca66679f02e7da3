import {
  formatEmail,
  getJoinPath,
  MIN_REMINDER_INTERVAL_MS,
  type Account,
  type Brand,
  type InvitationMailType,
  type MailStatus,
  type RosterEntry,
} from '@clubroom/domain';
import { compact, keyBy } from 'es-toolkit';
import { FieldValue, type DocumentData, type Firestore } from 'firebase-admin/firestore';
import { readAccounts } from '../auth/findAccounts';
import { toTimestamp } from '../core/documents';
import type { FunctionsConfig } from '../core/FunctionsContext';
import type { MailingContent, MailingDefinition } from '../mail/MailingDefinition';
import { listStoreLinks } from '../sharing/storeLinks';

export function createInvitationContent(
  config: FunctionsConfig,
  brand: Brand,
  { type, message }: { type: InvitationMailType; message: string },
  { name, email }: Pick<RosterEntry, 'name' | 'email'>,
): MailingContent {
  return {
    subject: `${type === 'invitation' ? 'Your' : 'Reminder: your'} invitation to the ${brand.name} app`,
    blocks: compact([
      name === null ? 'Hello,' : `Hello ${name},`,
      message,
      { heading: '1. Install the Clubroom app on your phone' },
      { links: listStoreLinks(config) },
      { heading: '2. Open this link on your phone' },
      { label: `Join ${brand.name}`, url: config.linkBaseUrl + getJoinPath(email) },
      `It fills in your address, ${formatEmail(email)}. We then e-mail you a code to sign in, so there is no password to remember.`,
    ]),
  };
}

function createEntryUpdate(entry: RosterEntry, status: MailStatus): DocumentData | null {
  switch (status) {
    case 'pending':
      return { invitationStatus: 'queued' };
    case 'sent':
      return { invitationStatus: 'sent', invitedAt: toTimestamp(Date.now()) };
    case 'refused':
      return { invitationStatus: 'refused', invitedAt: FieldValue.delete() };
    case 'skipped':
      if (entry.invitationStatus !== 'queued') return null;
      return { invitationStatus: entry.invitedAt === undefined ? FieldValue.delete() : 'sent' };
  }
}

/** A person has joined once their profile setup is complete. */
function isUnjoined({ memberId }: RosterEntry, account: Account | null | undefined): boolean {
  return memberId === null || account?.status === 'onboarding';
}

async function omitJoinedEntries(
  firestore: Firestore,
  entries: RosterEntry[],
): Promise<RosterEntry[]> {
  const memberIds = compact(entries.map(({ memberId }) => memberId));
  const accountById = keyBy(await readAccounts(firestore, firestore, memberIds), ({ id }) => id);
  return entries.filter((entry) => isUnjoined(entry, accountById[entry.memberId ?? '']));
}

function defineInvitationMailing(
  type: InvitationMailType,
  isRecipient: MailingDefinition<InvitationMailType>['isRecipient'],
): MailingDefinition<InvitationMailType> {
  return {
    expectedCodeCount: 0.5,
    isRecipient,
    filterRecipients: omitJoinedEntries,
    createContent: ({ context, brand, parameters, entry, account }) =>
      isUnjoined(entry, account) && entry.invitationStatus === 'queued'
        ? createInvitationContent(context.getConfig(), brand, { ...parameters, type }, entry)
        : null,
    createEntryUpdate,
  };
}

export const invitationMailing = defineInvitationMailing(
  'invitation',
  ({ invitationStatus }, { entryIds }) =>
    entryIds === null ? invitationStatus === undefined : invitationStatus !== 'queued',
);

export function isReminderDue({ invitationStatus, invitedAt = 0 }: RosterEntry): boolean {
  return invitationStatus === 'sent' && invitedAt <= Date.now() - MIN_REMINDER_INTERVAL_MS;
}

export const invitationReminderMailing = defineInvitationMailing(
  'invitationReminder',
  isReminderDue,
);
