import type { Group } from '@clubroom/domain';
import type { ReactElement, ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsRouteSelected } from '../../hooks/useIsRouteSelected';
import { formatGroupSummary } from '../../utils/groups/groupTexts';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { HighlightedText } from '../search/HighlightedText';
import { GroupAvatar } from './GroupAvatar';

interface GroupRowProps {
  group: Group;
  /** Highlights its matches. */
  query?: string;
  hasDescription?: boolean;
  trailing?: ReactNode;
}

/** Opens the group's page. */
export function GroupRow({
  group,
  query = '',
  hasDescription,
  trailing,
}: GroupRowProps): ReactElement {
  const navigation = useAppNavigation();
  const params = { groupId: group.id };
  return (
    <ListRow
      leading={<GroupAvatar group={group} />}
      title={
        <AppText weight="semibold" numberOfLines={1}>
          <HighlightedText text={group.name} query={query} />
        </AppText>
      }
      subtitle={
        <>
          <AppText variant="small" color="textSecondary">
            {formatGroupSummary(group)}
          </AppText>
          {hasDescription && group.description !== '' && (
            <AppText variant="small" numberOfLines={2}>
              <HighlightedText text={group.description} query={query} />
            </AppText>
          )}
        </>
      }
      trailing={trailing}
      isSelected={useIsRouteSelected('Group', params)}
      onPress={() => navigation.navigate('Group', params)}
    />
  );
}
