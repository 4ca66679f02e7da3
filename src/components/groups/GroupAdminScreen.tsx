import type { Group } from '@clubroom/domain';
import type { ReactElement, ReactNode } from 'react';
import { useGroup } from '../../hooks/groups/useGroup';
import { useGroupAdminGuard } from '../../hooks/groups/useGroupAdminGuard';
import { AsyncContent } from '../common/AsyncContent';
import { Screen } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';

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
