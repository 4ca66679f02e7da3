import { isGroupAdmin, isGroupMember } from '@clubroom/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { selectSession } from '../../reducers/session.reducer';
import { showToast } from '../../utils/toast';
import { useAccount } from '../useAccount';
import { useAppNavigation } from '../useAppNavigation';
import { useAppSelector } from '../useAppStore';

/** Returns true while the member is an admin of `groupId`, and closes the screen otherwise. */
export function useGroupAdminGuard(groupId: string): boolean {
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
