import { compact } from 'es-toolkit/array/compact';
import { xor } from 'es-toolkit/array/xor';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RosterEntryRow } from '../../../components/admin/RosterEntryRow';
import { AppList } from '../../../components/common/AppList';
import { EmptyState } from '../../../components/common/EmptyState';
import { Notice } from '../../../components/common/Notice';
import { SelectionMark } from '../../../components/common/SelectionMark';
import { createStyles } from '../../../theme';
import type { RosterPerson } from '../../../types/RosterPerson';
import { formatRosterField } from '../../../utils/admin/formatRosterFields';
import { formatDate } from '../../../utils/formatDate';
import type { RenewalStatus } from './useRenewals';

interface RenewalListProps {
  status: RenewalStatus;
  people: RosterPerson[];
  header: ReactNode;
  selectedIds: ReadonlySet<string>;
  onSelectionChange: (selectedIds: ReadonlySet<string>) => void;
  onRefresh: () => void;
}

export function RenewalList({
  status,
  people,
  header,
  selectedIds,
  onSelectionChange,
  onRefresh,
}: RenewalListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isAllSelected = people.every(({ id }) => selectedIds.has(id));

  function renderItem({ item: person }: { item: RosterPerson }): ReactElement {
    const { id, memberUntil, remindedAt } = person;
    const isChecked = selectedIds.has(id);
    return (
      <RosterEntryRow
        person={person}
        hasStatusTag={false}
        subtitle={compact([
          memberUntil &&
            t('lifecycle.renewals.until', { date: formatRosterField(person, 'memberUntil') }),
          remindedAt && t('lifecycle.renewals.reminded', { date: formatDate(remindedAt) }),
          person.isAddressRefused && t('admin.invitations.joined.statuses.refused'),
        ]).join('\n')}
        role="checkbox"
        aria-checked={isChecked}
        trailing={<SelectionMark shape="square" isChecked={isChecked} />}
        onPress={() => onSelectionChange(new Set(xor([...selectedIds], [id])))}
      />
    );
  }

  return (
    <AppList
      data={people}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      refreshing={false}
      onRefresh={onRefresh}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          {header}
          {people.length > 0 && (
            <Notice
              message={t(`lifecycle.renewals.${status}.hint`)}
              style={styles.hint}
              action={{
                label: t(`lifecycle.renewals.${isAllSelected ? 'selectNone' : 'selectAll'}`),
                onPress: () =>
                  onSelectionChange(new Set(isAllSelected ? [] : people.map(({ id }) => id))),
              }}
            />
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="checkmark-circle-outline"
          title={t(`lifecycle.renewals.${status}.empty`)}
          message={t('lifecycle.renewals.emptyHint')}
        />
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hint: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
}));
