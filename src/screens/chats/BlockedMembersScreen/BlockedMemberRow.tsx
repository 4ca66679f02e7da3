import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberRow } from '../../../components/members/MemberRow';
import { useBlockAction } from '../../../hooks/chats/useBlockAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { MemberSummary } from '../../../types/MemberSummary';

export function BlockedMemberRow({ member }: { member: MemberSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { label, onPress } = useBlockAction(member.id);
  return (
    <MemberRow
      memberId={member.id}
      onPress={() => navigation.navigate('MemberProfile', { memberId: member.id })}
      button={{
        label,
        'aria-label': t('chats.blocks.unblockMember', { name: member.displayName }),
        requiresConnection: true,
        onPress,
      }}
    />
  );
}
