import type { MailingType } from '@clubroom/domain';
import { invitationMailing, invitationReminderMailing } from '../invitations/invitationMailings';
import { renewalReminderMailing } from '../lifecycle/renewalReminders';
import { eventCreatedMailing, newsMailing } from '../mailNotifications/broadcastMailings';
import { unreadDigestMailing } from '../mailNotifications/unreadDigest';
import { weeklyDigestMailing } from '../mailNotifications/weeklyDigest';
import { noticeReminderMailing, officialNoticeMailing } from '../notices/noticeMailings';
import type { MailingDefinition } from './MailingDefinition';

export const mailingCatalog: { [TType in MailingType]: MailingDefinition<TType> } = {
  news: newsMailing,
  eventCreated: eventCreatedMailing,
  unreadDigest: unreadDigestMailing,
  weeklyDigest: weeklyDigestMailing,
  officialNotice: officialNoticeMailing,
  noticeReminder: noticeReminderMailing,
  invitation: invitationMailing,
  invitationReminder: invitationReminderMailing,
  renewalReminder: renewalReminderMailing,
};
