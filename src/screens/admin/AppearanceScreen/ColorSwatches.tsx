import { PRESET_BRAND_COLORS } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../../components/common/AppPressable';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { useStyles } from './styles';

interface ColorSwatchesProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorSwatches({ value, onChange }: ColorSwatchesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('admin.appearance.color');
  return (
    <View style={styles.field}>
      <AppText variant="small" weight="semibold">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {PRESET_BRAND_COLORS.map(({ name, color }) => (
          <AppPressable
            key={name}
            role="radio"
            aria-label={t(`admin.appearance.colors.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.swatchTarget}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === value && <Icon name="checkmark" color="onPrimary" />}
            </View>
          </AppPressable>
        ))}
      </View>
    </View>
  );
}
