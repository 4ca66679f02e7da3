import type { Group, GroupMembership } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberLookup } from '../../hooks/members/useMemberLookup';
import { createStyles } from '../../theme';
import { showErrorToast } from '../../utils/toast';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { GroupMemberList } from './GroupMemberList';

interface RoleCandidateListProps {
  group: Group;
  isCandidate: (membership: GroupMembership) => boolean;
  hint: string;
  disabled: boolean;
  onSelect: (membership: GroupMembership) => Promise<void>;
}

/** A picker for the members of `group` who can receive a role. */
export function RoleCandidateList({
  group,
  isCandidate,
  hint,
  disabled,
  onSelect,
}: RoleCandidateListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getMember = useMemberLookup();
  return (
    <GroupMemberList
      group={group}
      isCandidate={isCandidate}
      header={<Notice message={hint} style={styles.hint} />}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('groups.roles.noCandidatesTitle')}
          message={t('groups.roles.noCandidatesMessage')}
        />
      }
      getRowProps={(membership) => ({
        disabled: disabled || getMember(membership.memberId).status === 'inactive',
        onPress: () => void onSelect(membership).catch(showErrorToast),
      })}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hint: { marginHorizontal: spacing.lg, marginTop: spacing.xs },
}));
