import type { GroupMembership } from '@clubroom/domain';
import type { ReactElement, ReactNode } from 'react';
import type { MembershipList } from '../../hooks/groups/useMemberships';
import { AppList } from '../common/AppList';
import { AsyncContent } from '../common/AsyncContent';

interface MembershipFlatListProps {
  list: MembershipList;
  empty: ReactNode;
  header?: ReactElement | null;
  renderRow: (membership: GroupMembership) => ReactElement;
}

/** Requests or bans, without sections, extended as the admin scrolls. */
export function MembershipFlatList({
  list,
  empty,
  header,
  renderRow,
}: MembershipFlatListProps): ReactElement {
  return (
    <AsyncContent result={list} empty={empty}>
      {(memberships) => (
        <AppList
          data={memberships}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => renderRow(item)}
          ListHeaderComponent={header}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={list.loadMore}
        />
      )}
    </AsyncContent>
  );
}
