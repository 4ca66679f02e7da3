import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/common/Chip';
import { useMyGroups } from '../../../hooks/groups/useMyGroups';
import { useBrand } from '../../../hooks/useBrand';
import { useDialogs } from '../../../hooks/useDialogs';
import type { EventCalendar } from './useEventCalendar';

export function EventFilterChip({
  filter,
  setFilter,
}: Pick<EventCalendar, 'filter' | 'setFilter'>): ReactElement | null {
  const { t } = useTranslation();
  const { showActionSheet } = useDialogs();
  const { value: groups = [] } = useMyGroups();
  const allOwnersOption = { id: undefined, name: t('events.list.filter.all') };
  const owners = [allOwnersOption, { id: null, name: useBrand().name }, ...groups];
  const selectedOwner = owners.find(({ id }) => id === filter?.groupId) ?? allOwnersOption;
  if (groups.length === 0) return null;

  const showOwners = (): void =>
    showActionSheet({
      title: t('events.list.filter.title'),
      actions: owners.map(({ id, name }) => ({
        label: name,
        isSelected: id === selectedOwner.id,
        onPress: () => setFilter(id === undefined ? undefined : { groupId: id }),
      })),
    });

  return (
    <Chip
      label={selectedOwner.name}
      aria-label={t('events.list.filter.label', { name: selectedOwner.name })}
      trailingIcon="chevron-down"
      isTinted={filter !== undefined}
      onPress={showOwners}
    />
  );
}
