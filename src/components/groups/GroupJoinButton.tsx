import type { Group, JoinApplication } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { membershipsApi } from '../../api/memberships.api';
import { useServices } from '../../hooks/useServices';
import { showErrorToast, showToast } from '../../utils/toast';
import { Button } from '../common/Button';
import { JoinSheet } from './JoinSheet';

interface GroupJoinButtonProps {
  group: Group;
  /** For a list: a small secondary button, whose accessible label names the group. */
  isCompact?: boolean;
}

/** Joins a public group without rules at once, and opens the `JoinSheet` of any other. */
export function GroupJoinButton({ group, isCompact }: GroupJoinButtonProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [sendJoin, { isLoading }] = membershipsApi.useJoinGroupMutation();
  const { id: groupId, name } = group;
  const action = group.visibility === 'public' ? 'join' : 'ask';

  async function joinGroup(application?: JoinApplication): Promise<void> {
    const { isMember } = await sendJoin({ groupId, ...application }).unwrap();
    haptics.play('send');
    setIsSheetVisible(false);
    showToast(t(isMember ? 'groups.join.joined' : 'groups.join.requested', { name }));
  }

  return (
    <>
      <Button
        label={t(isCompact ? `groups.join.short.${action}` : `groups.join.${action}`)}
        aria-label={isCompact ? t(`groups.join.named.${action}`, { name }) : undefined}
        variant={isCompact ? 'secondary' : 'primary'}
        isCompact={isCompact}
        isLoading={isLoading}
        requiresConnection
        onPress={() =>
          action === 'join' && group.rules.length === 0
            ? joinGroup().catch(showErrorToast)
            : setIsSheetVisible(true)
        }
      />
      <JoinSheet
        group={group}
        action={action}
        isVisible={isSheetVisible}
        onSubmit={joinGroup}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
