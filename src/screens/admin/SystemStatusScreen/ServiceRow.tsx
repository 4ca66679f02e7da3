import type { ServiceHealth } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Tag } from '../../../components/common/Tag';
import { createStyles } from '../../../theme';
import { formatDateTime } from '../../../utils/formatDate';

const TAG_PROPS = {
  working: { tint: 'green', icon: 'checkmark-circle' },
  failing: { tint: 'red', icon: 'alert-circle' },
  overdue: { tint: 'amber', icon: 'time' },
  unused: { tint: 'neutral' },
} as const;

interface ServiceRowProps {
  service: ServiceHealth;
  /** What members notice while the service fails. */
  failureEffect?: string;
}

export function ServiceRow({ service, failureEffect }: ServiceRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, state } = service;
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <AppText weight="semibold" style={styles.name}>
          {t(`admin.systemStatus.names.${name}`)}
        </AppText>
        <Tag label={t(`admin.systemStatus.states.${state}`)} {...TAG_PROPS[state]} />
      </View>
      {state === 'failing' && failureEffect !== undefined && (
        <AppText variant="small" color="danger">
          {failureEffect}
        </AppText>
      )}
      {(['succeededAt', 'failedAt'] as const).map((field) => {
        const epochMs = service[field];
        return (
          epochMs !== null && (
            <AppText key={field} variant="small" color="textSecondary">
              {t(`admin.systemStatus.${field}`, { time: formatDateTime(epochMs) })}
            </AppText>
          )
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ isLargeText, spacing }) => ({
  row: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  name: { flexShrink: 1 },
}));
