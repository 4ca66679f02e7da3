import { getMaxMemberSinceYear, MIN_MEMBER_SINCE_YEAR, type RosterFields } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { DatePickerSheet } from '../../../components/events/DatePickerSheet';
import { PickerField } from '../../../components/events/PickerField';
import { formatMemberSince } from '../../../utils/admin/formatRosterFields';

export function MemberSinceField({ control }: { control: Control<RosterFields> }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'memberSince' }).field;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const label = t('admin.roster.fields.memberSince');
  return (
    <PickerField
      icon="calendar-outline"
      label={label}
      value={value === null ? t('admin.roster.notSet') : formatMemberSince(value)}
      onPress={() => setIsPickerVisible(true)}
    >
      <AppText variant="caption" color="textSecondary">
        {t('admin.roster.form.memberSinceHint')}
      </AppText>
      <DatePickerSheet
        isVisible={isPickerVisible}
        title={label}
        value={value}
        minDate={`${MIN_MEMBER_SINCE_YEAR}-01-01`}
        maxDate={`${getMaxMemberSinceYear()}-12-31`}
        onSelect={onChange}
        onClear={() => onChange(null)}
        onClose={() => setIsPickerVisible(false)}
      />
    </PickerField>
  );
}
