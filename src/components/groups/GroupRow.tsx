import type { Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsRouteSelected } from '../../hooks/useIsRouteSelected';
import { formatGroupSummary } from '../../utils/groups/groupTexts';
import { ListRow } from '../common/ListRow';
import { GroupAvatar } from './GroupAvatar';

/** Opens the group's page. */
export function GroupRow({ group }: { group: Group }): ReactElement {
  const navigation = useAppNavigation();
  const params = { groupId: group.id };
  return (
    <ListRow
      leading={<GroupAvatar group={group} />}
      title={group.name}
      subtitle={formatGroupSummary(group)}
      isSelected={useIsRouteSelected('Group', params)}
      onPress={() => navigation.navigate('Group', params)}
    />
  );
}
