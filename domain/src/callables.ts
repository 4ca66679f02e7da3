import type { z } from 'zod';
import { adminCallables } from './admin/adminCallables';
import { assignmentCallables } from './admin/rosterAssignments';
import { lifecycleCallables } from './admin/lifecycleCallables';
import { authCallables } from './auth/authCallables';
import { brandCallables } from './brand/appearance';
import type { CallableContract } from './callableContract';
import { chatCallables } from './chats/chatCallables';
import { dataExportCallables } from './collections/dataExport';
import { deletionCallables } from './deletion/deletionCallables';
import { calendarSubscriptionCallables } from './events/calendarSubscription';
import { eventCallables } from './events/eventCallables';
import { feedCallables } from './feed/feedCallables';
import { admissionCallables } from './groups/admissionCallables';
import { groupCallables } from './groups/groupCallables';
import { invitationMailCallables } from './mail/invitationCallables';
import { mailSettingsCallables } from './mail/mailSettings';
import { mediaCallables } from './media/mediaCallables';
import { memberCallables } from './members/memberCallables';
import { messageCallables } from './messages/messageCallables';
import { moderationCallables } from './moderation/moderationCallables';
import { newsCallables } from './news/newsCallables';
import { noticeCallables } from './notices/noticeCallables';
import { profileCallables } from './profiles/profileCallables';
import { pushCallables } from './push/pushCallables';
import { rsvpCallables } from './rsvps/rsvpCallables';

export const callableContracts = {
  ...adminCallables,
  ...admissionCallables,
  ...assignmentCallables,
  ...authCallables,
  ...brandCallables,
  ...chatCallables,
  ...dataExportCallables,
  ...deletionCallables,
  ...calendarSubscriptionCallables,
  ...eventCallables,
  ...feedCallables,
  ...groupCallables,
  ...lifecycleCallables,
  ...invitationMailCallables,
  ...mailSettingsCallables,
  ...mediaCallables,
  ...memberCallables,
  ...messageCallables,
  ...moderationCallables,
  ...newsCallables,
  ...noticeCallables,
  ...profileCallables,
  ...pushCallables,
  ...rsvpCallables,
};

type Contracts = typeof callableContracts;

export type CallableName = keyof Contracts;
export type CallableInput<TName extends CallableName> = z.input<Contracts[TName]['input']>;
export type ParsedCallableInput<TName extends CallableName> = z.output<Contracts[TName]['input']>;
export type CallableOutput<TName extends CallableName> = z.output<Contracts[TName]['output']>;

/** The largest roster import is 250 consecutive transactions, each of which may write every shard. */
export const BULK_TIMEOUT_SECONDS = 1800;

export function isCallableName(value: string): value is CallableName {
  return Object.hasOwn(callableContracts, value);
}

/** Returns the deployed function that serves the callable `name`, at `<function>/<name>`. */
export function getDispatcherName(name: CallableName): 'call' | 'callBulk' {
  const { isBulk }: CallableContract = callableContracts[name];
  return isBulk ? 'callBulk' : 'call';
}
