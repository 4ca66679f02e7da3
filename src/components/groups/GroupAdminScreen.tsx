import { getGroupRole, hasGroupRole, type Group, type GroupRole } from '@clubroom/domain';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroup } from '../../hooks/groups/useGroup';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLastDefined } from '../../hooks/useLastDefined';
import { selectSession } from '../../reducers/session.reducer';
import { showToast } from '../../utils/toast';
import { AsyncContent } from '../common/AsyncContent';
import { Screen } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';

/** Returns true while the member has `requiredRole`, and closes the screen otherwise. */
function useGroupRoleGuard(groupId: string, requiredRole: GroupRole): boolean {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  const hasRole = hasGroupRole(account, groupId, requiredRole);
  const role = getGroupRole(account, groupId);
  const formerRole = useLastDefined(hasRole ? role : undefined);
  const isMember = role !== undefined;
  // A push can open the screen at launch, while the cached account still lacks a new role.
  const isAccountStale = useAppSelector((state) => selectSession(state).account?.isStale ?? true);

  useEffect(() => {
    if (hasRole || isAccountStale) return;
    if (isMember) showToast(t('groups.departure.stepDown.done', { context: formerRole }));
    navigation.goBack();
  }, [formerRole, hasRole, isAccountStale, isMember, navigation, t]);

  return hasRole;
}

interface GroupAdminScreenProps {
  groupId: string;
  title: string;
  requiredRole?: GroupRole;
  background?: 'background' | 'surface';
  children: (group: Group) => ReactNode;
}

/** A screen for those who run `groupId`. It closes when the member loses `requiredRole`. */
export function GroupAdminScreen({
  groupId,
  title,
  requiredRole = 'admin',
  background = 'surface',
  children,
}: GroupAdminScreenProps): ReactElement {
  const group = useGroup(groupId);
  const hasRole = useGroupRoleGuard(groupId, requiredRole);
  return (
    <Screen title={title} subtitle={group.value?.name} background={background}>
      {hasRole ? <AsyncContent result={group}>{children}</AsyncContent> : <Skeleton />}
    </Screen>
  );
}
