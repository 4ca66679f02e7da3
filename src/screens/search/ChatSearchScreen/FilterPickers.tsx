import type { MessageSearchFilter } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { DatePickerSheet } from '../../../components/events/DatePickerSheet';
import { MemberPicker } from '../../../components/members/MemberPicker';
import { ChatPicker } from './ChatPicker';

export type FilterFieldName = 'senderId' | 'channelId' | 'firstDay' | 'lastDay';

export interface FilterProps {
  filter: MessageSearchFilter;
  onChange: (changes: Partial<MessageSearchFilter>) => void;
}

interface FilterPickersProps extends FilterProps {
  openField: FilterFieldName | null;
  onClose: () => void;
}

export function FilterPickers({
  filter,
  onChange,
  openField,
  onClose,
}: FilterPickersProps): ReactElement | null {
  const { t } = useTranslation();
  if (openField === null) return null;

  const sheetProps = { isVisible: true, title: t(`search.filters.${openField}`), onClose };
  const selectValue = (value: string): void => {
    onChange({ [openField]: value });
    onClose();
  };

  if (openField === 'firstDay' || openField === 'lastDay') {
    // The open field is unset, so only the other end of the range bounds the calendar.
    return (
      <DatePickerSheet
        {...sheetProps}
        value={null}
        minDate={filter.firstDay ?? undefined}
        maxDate={filter.lastDay ?? undefined}
        onSelect={selectValue}
      />
    );
  }
  return (
    <BottomSheet {...sheetProps} layout="fill">
      {openField === 'senderId' ? (
        <MemberPicker shouldIncludeInactive onSelect={selectValue} />
      ) : (
        <ChatPicker onSelect={selectValue} />
      )}
    </BottomSheet>
  );
}
