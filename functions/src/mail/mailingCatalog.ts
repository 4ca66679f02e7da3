import type { MailingType } from '@clubroom/domain';
import { invitationMailing, invitationReminderMailing } from '../invitations/invitationMailings';
import { renewalReminderMailing } from '../lifecycle/renewalReminders';
import type { MailingDefinition } from './MailingDefinition';

export const mailingCatalog: { [TType in MailingType]: MailingDefinition<TType> } = {
  invitation: invitationMailing,
  invitationReminder: invitationReminderMailing,
  renewalReminder: renewalReminderMailing,
};
