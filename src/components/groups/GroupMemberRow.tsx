import type { GroupMembership } from '@clubroom/domain';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberSummary } from '../../hooks/members/useMemberSummary';
import { useMemberId } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatDate, formatMonthYear } from '../../utils/formatDate';
import { Tag } from '../common/Tag';
import { InactiveTag } from '../members/InactiveTag';
import { MemberRow } from '../members/MemberRow';

export interface GroupMemberRowProps extends Omit<ComponentProps<typeof MemberRow>, 'memberId'> {
  membership: GroupMembership;
}

/** Opens the member's profile unless `onPress` is given. */
export function GroupMemberRow({ membership, ...rowProps }: GroupMemberRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { memberId, role, title, status, joinedAt, banReason: reason } = membership;
  const isInactive = useMemberSummary(memberId).status === 'inactive';
  const sinceKey = useMemberId() === memberId ? 'ownSince' : 'since';
  return (
    <MemberRow
      memberId={memberId}
      subtitle={
        status === 'banned'
          ? t('groups.members.bannedOn', {
              date: formatDate(joinedAt),
              reason,
              context: reason ? 'reason' : undefined,
            })
          : (title ?? t(`groups.members.${sinceKey}`, { date: formatMonthYear(joinedAt) }))
      }
      tags={
        <>
          {role !== 'member' && <Tag label={t(`groups.roles.${role}.tag`)} />}
          {isInactive && <InactiveTag />}
        </>
      }
      onPress={() => navigation.navigate('MemberProfile', { memberId })}
      {...rowProps}
    />
  );
}
