import { randomUUID } from 'node:crypto';
import { getMembershipStatus, isRenewalReminderDue } from '@clubroom/domain';
import { compact } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import moment from 'moment';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableHandler } from '../core/CallableHandler';
import { toTimestamp } from '../core/documents';
import { enqueueMailing } from '../mail/enqueueMailing';
import type { MailingDefinition } from '../mail/MailingDefinition';

export const renewalReminderMailing: MailingDefinition<'renewalReminder'> = {
  isRecipient: (entry) => isRenewalReminderDue(entry, Date.now()),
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
