import { isGroupAdmin, isGroupMember, type Group } from '@clubroom/domain';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroup } from '../../hooks/groups/useGroup';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSession } from '../../reducers/session.reducer';
import { showToast } from '../../utils/toast';
import { AsyncContent } from '../common/AsyncContent';
import { Screen } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';

/** Returns true while the member is an admin of `groupId`, and closes the screen otherwise. */
function useGroupAdminGuard(groupId: string): boolean {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  const isAdmin = isGroupAdmin(account, groupId);
  const isMember = isGroupMember(account, groupId);
  // A push can open the screen at launch, while the cached account still lacks a new role.
  const isAccountStale = useAppSelector((state) => selectSession(state).account?.isStale ?? true);

  useEffect(() => {
    if (isAdmin || isAccountStale) return;
    if (isMember) showToast(t('groups.departure.stepDown.done'));
    navigation.goBack();
  }, [isAdmin, isAccountStale, isMember, navigation, t]);

  return isAdmin;
}

interface GroupAdminScreenProps {
  groupId: string;
  title: string;
  children: (group: Group) => ReactNode;
}

/** A screen for the admins of `groupId`. It closes when the member stops being one. */
export function GroupAdminScreen({
  groupId,
  title,
  children,
}: GroupAdminScreenProps): ReactElement {
  const group = useGroup(groupId);
  const isAdmin = useGroupAdminGuard(groupId);
  return (
    <Screen title={title} subtitle={group.value?.name} background="surface">
      {isAdmin ? <AsyncContent result={group}>{children}</AsyncContent> : <Skeleton />}
    </Screen>
  );
}
