import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { formatTimezone, searchTimezones } from '../../../utils/events/timezones';
import { BottomSheet } from '../../common/BottomSheet';
import { EmptyState } from '../../common/EmptyState';
import { ListRow } from '../../common/ListRow';
import { SearchField } from '../../common/SearchField';
import { PickerField } from '../PickerField';

interface TimezoneFieldProps {
  value: string;
  /** Offsets are shown as they are at this instant. */
  startsAt: number;
  onChange: (timezone: string) => void;
}

function TimezoneList({ value, startsAt, onChange }: TimezoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField label={t('events.form.searchTimezones')} value={query} onChangeText={setQuery} />
      <FlatList
        data={searchTimezones(query, value)}
        keyExtractor={({ timezone }) => timezone}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon="globe-outline"
            title={t('events.form.noTimezoneTitle')}
            message={t('events.form.noTimezoneMessage')}
          />
        }
        renderItem={({ item: { timezone, city } }) => (
          <ListRow
            title={city}
            subtitle={formatTimezone(timezone, startsAt)}
            isSelected={timezone === value}
            onPress={() => onChange(timezone)}
          />
        )}
      />
    </>
  );
}

export function TimezoneField({ value, startsAt, onChange }: TimezoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('events.form.timezone');
  return (
    <PickerField
      icon="globe-outline"
      label={label}
      value={formatTimezone(value, startsAt)}
      onPress={() => setIsOpen(true)}
    >
      <BottomSheet isVisible={isOpen} title={label} layout="fill" onClose={() => setIsOpen(false)}>
        <TimezoneList
          value={value}
          startsAt={startsAt}
          onChange={(timezone) => {
            onChange(timezone);
            setIsOpen(false);
          }}
        />
      </BottomSheet>
    </PickerField>
  );
}
