import { isGroupAdmin, LEADER_ROLES, ROLE_ACTIONS, type Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionBar } from '../../../components/common/ActionBar';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { useBulkMemberAction } from '../../../hooks/groups/useBulkMemberAction';
import { MEMBER_ACTION_ICONS } from '../../../hooks/groups/useMemberActions';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { useAccount } from '../../../hooks/useAccount';
import { useDialogs } from '../../../hooks/useDialogs';
import { formatNameList } from '../../../utils/groups/formatNameList';
import { showErrorToast } from '../../../utils/toast';
import { useStyles } from './styles';

interface MemberSelectionBarProps {
  group: Group;
  memberIds: string[];
  /** Not called after a failure, which keeps the selection. */
  onClose: () => void;
}

export function MemberSelectionBar({
  group,
  memberIds,
  onClose,
}: MemberSelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { confirm, showActionSheet } = useDialogs();
  const getMember = useMemberLookup();
  const isAdmin = isGroupAdmin(useAccount(), group.id);
  const { progressText, runBulkAction } = useBulkMemberAction(group.id);
  const count = memberIds.length;
  const countText = t('groups.members.selection.count', { count });
  const buttonProps = {
    isCompact: true,
    requiresConnection: true,
    disabled: count === 0 || progressText !== null,
    style: styles.button,
  };

  function chooseRole(): void {
    showActionSheet({
      title: countText,
      actions: [...LEADER_ROLES, 'member' as const].map((role) => ({
        label: t(`groups.members.selection.roles.${role}`, { count }),
        description: role === 'member' ? undefined : t(`groups.roles.${role}.description`),
        icon: MEMBER_ACTION_ICONS[ROLE_ACTIONS[role]],
        requiresConnection: true,
        onPress: () => runBulkAction(ROLE_ACTIONS[role], memberIds).then(onClose, showErrorToast),
      })),
    });
  }

  async function removeMembers(): Promise<void> {
    const names = formatNameList(memberIds.map((id) => getMember(id).displayName));
    const isConfirmed = await confirm({
      title: t('groups.members.selection.removeTitle', { count, name: group.name }),
      message: t('groups.members.selection.removeMessage', { names }),
      confirmLabel: t('groups.members.selection.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await runBulkAction('remove', memberIds).then(onClose, showErrorToast);
  }

  return (
    <ActionBar>
      <View style={styles.buttons}>
        <View style={styles.selectionCount}>
          <IconButton icon="close" label={t('groups.members.selection.cancel')} onPress={onClose} />
          <AppText role="status" variant="small" weight="semibold" style={styles.shrinkable}>
            {progressText ?? countText}
          </AppText>
        </View>
        <View style={[styles.buttons, styles.button, styles.shrinkable]}>
          {isAdmin && (
            <Button
              {...buttonProps}
              label={t('groups.members.selection.changeRole')}
              variant="secondary"
              onPress={chooseRole}
            />
          )}
          <Button
            {...buttonProps}
            label={t('groups.members.selection.remove')}
            variant="dangerText"
            onPress={removeMembers}
          />
        </View>
      </View>
    </ActionBar>
  );
}
