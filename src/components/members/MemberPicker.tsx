import type { IndexedMember } from '@clubroom/domain';
import { xor } from 'es-toolkit/array/xor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectoryStatus } from '../../hooks/members/useDirectoryStatus';
import { useMemberSearch, type MemberSearchOptions } from '../../hooks/members/useMemberSearch';
import { useSearchListProps } from '../../hooks/search/useSearchListProps';
import { formatJoinDate } from '../../utils/members/formatJoinDate';
import { AppList } from '../common/AppList';
import { AsyncContent } from '../common/AsyncContent';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { SearchField } from '../common/SearchField';
import { MemberRow } from './MemberRow';
import { SelectedMemberChips } from './SelectedMemberChips';

interface SingleChoiceProps {
  onSelect: (memberId: string) => void;
  selectedIds?: undefined;
  onSelectionChange?: undefined;
}

interface MultipleChoiceProps {
  onSelect?: undefined;
  selectedIds: readonly string[];
  onSelectionChange: (memberIds: string[]) => void;
}

type MemberPickerProps = MemberSearchOptions & (SingleChoiceProps | MultipleChoiceProps);

/** A searchable list of members, which fills a screen or a full-height sheet. */
export function MemberPicker({
  onSelect,
  selectedIds,
  onSelectionChange,
  ...searchOptions
}: MemberPickerProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const members = useMemberSearch(query, searchOptions);
  const directoryStatus = useDirectoryStatus();
  const listProps = useSearchListProps<IndexedMember>(query);
  const chooseMember = onSelect ?? ((id: string) => onSelectionChange(xor(selectedIds, [id])));

  function renderMember({ item: member }: { item: IndexedMember }): ReactElement {
    const isChecked = selectedIds?.includes(member.id);
    return (
      <MemberRow
        memberId={member.id}
        query={query}
        subtitle={formatJoinDate(member)}
        role={selectedIds ? 'checkbox' : 'button'}
        aria-checked={isChecked}
        trailing={
          selectedIds && (
            <Icon
              name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
              color={isChecked ? 'primaryText' : 'borderStrong'}
            />
          )
        }
        onPress={() => chooseMember(member.id)}
      />
    );
  }

  return (
    <>
      <SearchField label={t('members.searchLabel')} value={query} onChangeText={setQuery} />
      {!!selectedIds?.length && (
        <SelectedMemberChips memberIds={selectedIds} onRemove={chooseMember} />
      )}
      <AsyncContent
        result={{ ...directoryStatus, value: members }}
        empty={
          query.trim() === '' ? (
            <EmptyState icon="people-outline" title={t('members.picker.empty')} />
          ) : (
            <EmptyState
              icon="search"
              title={t('members.noMatches')}
              message={t('members.noMatchesHint')}
            />
          )
        }
      >
        {(data) => (
          <AppList
            {...listProps}
            data={data}
            keyExtractor={({ id }) => id}
            renderItem={renderMember}
          />
        )}
      </AsyncContent>
    </>
  );
}
