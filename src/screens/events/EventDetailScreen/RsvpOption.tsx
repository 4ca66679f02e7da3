import type { RsvpStatus } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../../components/common/AppPressable';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { formatCount } from '../../../utils/formatNumber';
import { useStyles } from './styles';

const ICONS = { going: 'checkmark-circle', maybe: 'help-circle', no: 'close-circle' } as const;

interface RsvpOptionProps {
  status: RsvpStatus;
  count: number;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function RsvpOption({
  status,
  count,
  isSelected,
  disabled,
  onPress,
}: RsvpOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`events.rsvp.statuses.${status}`);
  const formattedCount = formatCount(count);
  const unselectedColor = disabled ? 'textSecondary' : 'primaryText';
  const color = isSelected ? 'onPrimary' : unselectedColor;
  return (
    <AppPressable
      role="radio"
      aria-label={t('events.rsvp.option', { label, formattedCount })}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.option,
        isSelected && (disabled ? styles.lockedOption : styles.selectedOption),
      ]}
    >
      <View style={styles.optionCount}>
        <Icon
          name={isSelected ? ICONS[status] : `${ICONS[status]}-outline`}
          size="md"
          color={color}
        />
        <AppText variant="headline" color={color}>
          {formattedCount}
        </AppText>
      </View>
      <AppText variant="small" weight="semibold" color={color} isCentered>
        {label}
      </AppText>
    </AppPressable>
  );
}
