import { isGroupArchived, type Group, type GroupInvitation } from '@clubroom/domain';
import { i18n } from '../../i18n';
import type { GroupDeparture } from '../../types/GroupDeparture';
import { formatDate, formatTimeDistance } from '../formatDate';

/** "By request · 24 members". */
export function formatGroupSummary(
  group: Pick<Group, 'visibility' | 'memberCount' | 'archivedAt'>,
): string {
  return i18n.t('groups.summary', {
    visibility: i18n.t(
      isGroupArchived(group) ? 'groups.archived' : `groups.visibility.${group.visibility}.label`,
    ),
    count: group.memberCount,
  });
}

/** "Mei Tanaka (Chair)". */
export function formatLeaderName(name: string, title: string | null | undefined): string {
  return title ? i18n.t('groups.roles.nameWithTitle', { name, title }) : name;
}

/** "Expires in 6 days". */
export function formatInvitationExpiry({ expiresAt }: GroupInvitation, nowMs: number): string {
  const time = formatTimeDistance(expiresAt, nowMs);
  return i18n.t('groups.admission.invitations.expiry', { time });
}

/** Describes the existing content that a new member of the group can read. */
export function describeJoinHistory({ chatHistoryStartAt, isEarlierChatHidden }: Group): string {
  if (isEarlierChatHidden) return i18n.t('groups.joinHistory.hidden');
  return chatHistoryStartAt === undefined
    ? i18n.t('groups.joinHistory.whole')
    : i18n.t('groups.joinHistory.cutOff', { date: formatDate(chatHistoryStartAt) });
}

/** Describes the access that the member loses, and how it can be restored. */
export function describeDeparture(
  departure: GroupDeparture,
  { visibility, chatHistoryStartAt, isEarlierChatHidden }: Group,
): string {
  if (departure !== 'leave') return i18n.t('groups.departure.stepDown.message');
  const message = i18n.t(`groups.departure.leave.messages.${visibility}`);
  if (isEarlierChatHidden) return i18n.t('groups.departure.leave.wholeHistoryLoss', { message });
  if (chatHistoryStartAt === undefined) return message;
  const date = formatDate(chatHistoryStartAt);
  return i18n.t('groups.departure.leave.historyLoss', { message, date });
}
