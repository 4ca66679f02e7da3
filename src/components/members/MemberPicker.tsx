import type { DirectoryEntry } from '@clubroom/domain';
import { xor } from 'es-toolkit/array/xor';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDirectoryStatus } from '../../hooks/members/useDirectoryStatus';
import { useMemberSearch, type MemberSearchOptions } from '../../hooks/members/useMemberSearch';
import { useSearchListProps } from '../../hooks/search/useSearchListProps';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { createStyles } from '../../theme';
import { formatJoinDate } from '../../utils/members/formatJoinDate';
import { ActionBar } from '../common/ActionBar';
import { AppList } from '../common/AppList';
import { AsyncContent } from '../common/AsyncContent';
import { Button, type ButtonProps } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { SearchField } from '../common/SearchField';
import { InactiveTag } from './InactiveTag';
import { MemberRow } from './MemberRow';
import { SelectedMemberChips } from './SelectedMemberChips';

interface SingleChoiceProps {
  onSelect: (memberId: string) => void;
  selectedIds?: undefined;
  onSelectionChange?: undefined;
  submitButton?: undefined;
}

interface MultipleChoiceProps {
  onSelect?: undefined;
  selectedIds: readonly string[];
  onSelectionChange: (memberIds: string[]) => void;
  /** Below the list. In a low window it is beside the search field, and the chips are omitted. */
  submitButton?: ButtonProps | false;
}

interface CommonProps extends MemberSearchOptions {
  /** By member id, why a member cannot be chosen. Only a search lists these members. */
  unavailableReasons?: ReadonlyMap<string, string>;
  /** Scrolls with the list, and is hidden during a search. */
  header?: ReactElement;
}

/** A searchable list of members, which fills a screen or a full-height sheet. */
export function MemberPicker({
  onSelect,
  selectedIds,
  onSelectionChange,
  submitButton,
  unavailableReasons,
  header,
  ...searchOptions
}: CommonProps & (SingleChoiceProps | MultipleChoiceProps)): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompactHeight = useIsCompactHeight();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const matches = useMemberSearch(query, searchOptions);
  const members = useMemo(
    () =>
      isSearching || !unavailableReasons
        ? matches
        : matches.filter(({ id }) => !unavailableReasons.has(id)),
    [isSearching, matches, unavailableReasons],
  );
  const directoryStatus = useDirectoryStatus();
  const listProps = useSearchListProps<DirectoryEntry>(query);
  const chooseMember = onSelect ?? ((id: string) => onSelectionChange(xor(selectedIds, [id])));

  function renderMember({ item: member }: { item: DirectoryEntry }): ReactElement {
    const unavailableReason = unavailableReasons?.get(member.id);
    if (unavailableReason !== undefined) {
      return <MemberRow memberId={member.id} query={query} subtitle={unavailableReason} />;
    }
    return (
      <MemberRow
        memberId={member.id}
        query={query}
        subtitle={formatJoinDate(member)}
        tags={member.status === 'inactive' && <InactiveTag />}
        isChecked={selectedIds?.includes(member.id)}
        onPress={() => chooseMember(member.id)}
      />
    );
  }

  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          label={t('members.searchLabel')}
          value={query}
          onChangeText={setQuery}
          style={styles.searchField}
        />
        {isCompactHeight && submitButton && (
          <Button {...submitButton} isCompact style={styles.inlineButton} />
        )}
      </View>
      {!isCompactHeight && !!selectedIds?.length && (
        <SelectedMemberChips memberIds={selectedIds} onRemove={chooseMember} />
      )}
      <AsyncContent
        result={{ ...directoryStatus, value: members }}
        empty={
          isSearching ? (
            <EmptyState
              icon="search"
              title={t('members.noMatches')}
              message={t('members.noMatchesHint')}
            />
          ) : (
            <EmptyState icon="people-outline" title={t('members.picker.empty')} />
          )
        }
      >
        {(data) => (
          <AppList
            {...listProps}
            data={data}
            keyExtractor={({ id }) => id}
            renderItem={renderMember}
            ListHeaderComponent={isSearching ? null : header}
          />
        )}
      </AsyncContent>
      {!isCompactHeight && submitButton && (
        <ActionBar>
          <Button {...submitButton} />
        </ActionBar>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  searchRow: { flexDirection: 'row', alignItems: 'center' },
  searchField: { flex: 1 },
  inlineButton: { maxWidth: '50%', marginTop: spacing.xs, marginRight: spacing.lg },
}));
