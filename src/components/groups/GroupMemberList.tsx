import type { Group, GroupMembership } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroupMemberList, type MemberListFilter } from '../../hooks/groups/useGroupMemberList';
import { useSearchListProps } from '../../hooks/search/useSearchListProps';
import type { MemberListItem } from '../../utils/groups/buildMemberListItems';
import { AppList } from '../common/AppList';
import { AsyncContent } from '../common/AsyncContent';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { SectionHeading } from '../common/SectionHeading';
import { Skeleton } from '../common/Skeleton';
import { GroupMemberRow, type GroupMemberRowProps } from './GroupMemberRow';

interface GroupMemberListProps {
  group: Group;
  filter?: MemberListFilter;
  /** For a picker: lists only the candidates, without section headings. */
  isCandidate?: (membership: GroupMembership) => boolean;
  /** Scrolls with the list, and stays during a search and above an empty list. */
  toolbar?: ReactElement;
  /** Replaces a list that is empty without a search. */
  empty?: ReactElement;
  /** Scrolls with the list, and is hidden during a search. */
  header?: ReactElement;
  getRowProps?: (membership: GroupMembership) => Partial<GroupMemberRowProps>;
}

/** The members of `group` that match `query`, admins first. */
export function GroupMemberResults({
  group,
  query,
  filter,
  isCandidate,
  toolbar,
  empty,
  header,
  getRowProps,
}: GroupMemberListProps & { query: string }): ReactElement {
  const { t } = useTranslation();
  const list = useGroupMemberList(group, query, filter);
  const value = isCandidate
    ? list.value?.filter((item) => typeof item !== 'string' && isCandidate(item))
    : list.value;
  const listProps = useSearchListProps<MemberListItem>(query);
  return (
    <>
      {!value?.length && toolbar}
      <AsyncContent
        result={{ ...list, value }}
        empty={
          query === '' && empty ? (
            empty
          ) : (
            <EmptyState
              icon="search"
              title={t('groups.members.noMatchesTitle')}
              message={t('groups.members.noMatchesMessage')}
            />
          )
        }
      >
        {(items) => (
          <AppList
            {...listProps}
            data={items}
            keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
            getItemType={(item) => typeof item}
            renderItem={({ item }) =>
              typeof item === 'string' ? (
                <SectionHeading title={t(`groups.members.sections.${item}`)} />
              ) : (
                <GroupMemberRow membership={item} query={query} {...getRowProps?.(item)} />
              )
            }
            ListHeaderComponent={
              <>
                {toolbar}
                {query === '' && header}
              </>
            }
            ListFooterComponent={
              <>
                {list.hasMore && !list.error && <Skeleton count={1} />}
                {list.isTruncated && (
                  <ListRow icon="search" title={t('groups.members.truncated')} />
                )}
              </>
            }
            onEndReached={list.loadMore}
            onEndReachedThreshold={1}
          />
        )}
      </AsyncContent>
    </>
  );
}

/** The members of `group` beneath a search across the whole group. */
export function GroupMemberList(props: GroupMemberListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const label = t('groups.members.search', { count: props.group.memberCount });
  return (
    <>
      <SearchField label={label} value={query} onChangeText={setQuery} />
      <GroupMemberResults {...props} query={query} />
    </>
  );
}
