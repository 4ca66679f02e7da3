import { createSearchIndex, formatEmail, type ImportGroup } from '@clubroom/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppList } from '../../../../components/common/AppList';
import { Avatar } from '../../../../components/common/Avatar';
import { ListRow } from '../../../../components/common/ListRow';
import { Notice } from '../../../../components/common/Notice';
import { SearchField } from '../../../../components/common/SearchField';
import { SelectionMark } from '../../../../components/common/SelectionMark';
import { useSearchListProps } from '../../../../hooks/search/useSearchListProps';
import { useStyles } from '../styles';
import { useRowAdmins, type ImportedPerson } from './useGroupOptions';

/** Chooses admins of a new group among the people whom the file puts into it. */
export function RowAdminPicker({ group }: { group: ImportGroup }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const listProps = useSearchListProps<ImportedPerson>(query);
  const { admins, toggleAdmin } = useRowAdmins(group);
  const searchIndex = useMemo(
    () => createSearchIndex(group.people, ({ name, email }) => [name, email].join(' ')),
    [group.people],
  );

  function renderPerson({ item: person }: { item: ImportedPerson }): ReactElement {
    const isChecked = admins.includes(person);
    const email = formatEmail(person.email);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        leading={<Avatar id={email} name={person.name ?? ''} />}
        title={person.name ?? email}
        subtitle={person.name && email}
        trailing={<SelectionMark shape="circle" isChecked={isChecked} />}
        onPress={() => toggleAdmin(person)}
      />
    );
  }

  return (
    <>
      <SearchField label={t('members.searchLabel')} value={query} onChangeText={setQuery} />
      <AppList
        {...listProps}
        data={searchIndex.search(query)}
        keyExtractor={({ email }) => email}
        renderItem={renderPerson}
        ListHeaderComponent={
          <Notice message={t('assignments.step.rowAdminsHint')} style={styles.listHeader} />
        }
        ListEmptyComponent={<ListRow title={null} subtitle={t('members.noMatches')} />}
      />
    </>
  );
}
