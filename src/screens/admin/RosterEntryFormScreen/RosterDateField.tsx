import { getMaxMemberSinceYear, MIN_MEMBER_SINCE_YEAR, type RosterFields } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { DatePickerSheet } from '../../../components/events/DatePickerSheet';
import { PickerField } from '../../../components/events/PickerField';
import { formatRosterDate } from '../../../utils/admin/formatRosterFields';

interface RosterDateFieldProps {
  control: Control<RosterFields>;
  name: 'memberSince' | 'memberUntil';
}

export function RosterDateField({ control, name }: RosterDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const label = t(`admin.roster.fields.${name}`);
  return (
    <PickerField
      icon="calendar-outline"
      label={label}
      value={value === null ? t('admin.roster.notSet') : formatRosterDate(value)}
      onPress={() => setIsPickerVisible(true)}
    >
      <AppText variant="caption" color="textSecondary">
        {t(`admin.roster.form.${name}Hint`)}
      </AppText>
      <DatePickerSheet
        isVisible={isPickerVisible}
        title={label}
        value={value}
        minDate={`${MIN_MEMBER_SINCE_YEAR}-01-01`}
        maxDate={name === 'memberSince' ? `${getMaxMemberSinceYear()}-12-31` : undefined}
        onSelect={onChange}
        onClear={() => onChange(null)}
        onClose={() => setIsPickerVisible(false)}
      />
    </PickerField>
  );
}
