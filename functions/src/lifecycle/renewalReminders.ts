import { randomUUID } from 'node:crypto';
import {
  collections,
  getMembershipStatus,
  isRenewalReminderDue,
  mailDeliverySchema,
  type RosterEntry,
} from '@clubroom/domain';
import { compact } from 'es-toolkit';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import moment from 'moment';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableHandler } from '../core/CallableHandler';
import { readDocuments, toTimestamp } from '../core/documents';
import { enqueueMailing } from '../mail/enqueueMailing';
import type { MailingDefinition } from '../mail/MailingDefinition';

/** A reminder can stay queued for longer than the day in which `remindedAt` prevents another. */
async function omitQueuedEntries(
  firestore: Firestore,
  entries: RosterEntry[],
): Promise<RosterEntry[]> {
  const { docs } = await firestore
    .collection(collections.mailings.getPath())
    .where('counts.pending', '>', 0)
    .select('type')
    .get();
  const paths = docs
    .filter((mailing) => mailing.get('type') === 'renewalReminder')
    .flatMap((mailing) =>
      entries.map(({ id }) => collections.mailDeliveries.getDocumentPath(mailing.id, id)),
    );
  const queuedIds = new Set(
    (await readDocuments(firestore, paths, mailDeliverySchema))
      .filter(({ status }) => status === 'pending')
      .map(({ entryId }) => entryId),
  );
  return entries.filter(({ id }) => !queuedIds.has(id));
}

export const renewalReminderMailing: MailingDefinition<'renewalReminder'> = {
  isRecipient: (entry) => isRenewalReminderDue(entry, Date.now()),
  filterRecipients: omitQueuedEntries,
  createContent: ({ brand, entry, parameters }) => {
    const status = getMembershipStatus(entry, Date.now());
    if (status !== 'due' && status !== 'overdue') return null;
    const date = moment(entry.memberUntil).format('D MMMM YYYY');
    return {
      subject: `Time to renew your ${brand.name} membership`,
      blocks: compact([
        entry.name === null ? 'Hello,' : `Hello ${entry.name},`,
        `Our records show that your membership ${status === 'due' ? 'runs' : 'ran'} until ${date}.`,
        parameters.message,
        'If you have already renewed, thank you. You can ignore this e-mail.',
      ]),
    };
  },
  createEntryUpdate: (_entry, status) => ({
    remindedAt:
      status === 'pending' || status === 'sent' ? toTimestamp(Date.now()) : FieldValue.delete(),
  }),
};

/** A repeated call finds every recipient reminded, and mails nobody. */
export const sendRenewalReminders: CallableHandler<'sendRenewalReminders'> = async (
  context,
  { input: { entryIds, message }, caller: { id: actorId } },
) => {
  const batch = context.firestore.batch();
  const mailing = { id: randomUUID(), parameters: { message }, actorId, entryIds };
  enqueueMailing(context, batch, { ...mailing, type: 'renewalReminder' });
  const action = 'renewal_reminders_sent';
  writeAuditEntry(context, batch, { groupId: null, actorId, action, targetId: null });
  await batch.commit();
};
