import { getMaxMemberSinceYear, MIN_MEMBER_SINCE_YEAR, type RosterFields } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { DatePickerSheet } from '../../../components/events/DatePickerSheet';
import { PickerButton } from '../../../components/events/PickerButton';
import { formatMemberSince } from '../../../utils/admin/formatRosterFields';
import { useStyles } from './styles';

export function MemberSinceField({ control }: { control: Control<RosterFields> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, onChange } = useController({ control, name: 'memberSince' }).field;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const label = t('admin.roster.fields.memberSince');
  return (
    <View style={styles.field}>
      <AppText variant="small" weight="semibold">
        {label}
      </AppText>
      <PickerButton
        icon="calendar-outline"
        label={label}
        value={value === null ? t('admin.roster.notSet') : formatMemberSince(value)}
        onPress={() => setIsPickerVisible(true)}
      />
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
    </View>
  );
}
