import type { RosterColumn } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Chip } from '../../../components/common/Chip';
import { createStyles } from '../../../theme';
import { formatColumnHeading, formatColumnSamples, type ColumnUseOption } from './columnLabels';

interface ColumnRowProps {
  column: RosterColumn;
  columnIndex: number;
  /** Undefined for a profile field whose definition is not loaded. */
  option: ColumnUseOption | undefined;
  onPress: () => void;
}

export function ColumnRow({
  column,
  columnIndex,
  option,
  onPress,
}: ColumnRowProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!column.heading && column.values.every(({ label }) => label === '')) return null;
  const heading = formatColumnHeading(column, columnIndex);
  const samples = formatColumnSamples(column);
  const label = option?.label ?? t('admin.rosterImport.columns.profileField.label');
  const isOmitted = option?.value === 'omit';
  return (
    <View style={[styles.row, columnIndex > 0 && styles.divided]}>
      <View style={styles.texts}>
        <AppText weight="semibold" numberOfLines={2}>
          {heading}
        </AppText>
        <AppText variant="small" color="textSecondary" numberOfLines={1}>
          {isOmitted ? t('admin.rosterImport.columns.notSaved', { samples }) : samples}
        </AppText>
      </View>
      <View style={styles.use}>
        <Chip
          label={label}
          aria-label={t('admin.rosterImport.columns.useLabel', { heading, label })}
          trailingIcon="chevron-down"
          isTinted={!isOmitted}
          onPress={onPress}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ borderWidths, colors, isLargeText, spacing }) => ({
  row: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    columnGap: spacing.sm,
    marginHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  divided: { borderTopWidth: borderWidths.thin, borderColor: colors.border },
  texts: { flex: isLargeText ? undefined : 1, gap: spacing.xxs },
  use: { alignItems: 'flex-end', maxWidth: isLargeText ? '100%' : '60%' },
}));
