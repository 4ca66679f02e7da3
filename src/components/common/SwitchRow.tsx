import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../theme';
import type { IconName } from '../../types/icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
  requiresConnection?: boolean;
}

export function SwitchRow({
  label,
  description,
  icon,
  disabled = false,
  requiresConnection = false,
  ...switchProps
}: SwitchRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isBlockedOffline = !useIsOnline() && requiresConnection;
  return (
    <ListRow
      title={label}
      subtitle={isBlockedOffline ? t('common.requiresConnection') : description}
      icon={icon}
      trailing={
        <Switch
          {...switchProps}
          aria-label={label}
          disabled={disabled || isBlockedOffline}
          thumbColor={colors.onPrimary}
          trackColor={{ false: colors.borderStrong, true: colors.primary }}
        />
      }
    />
  );
}
