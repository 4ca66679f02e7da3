import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles, useTheme } from '../../theme';
import type { IconName } from '../../types/icon';
import { AppSwitch } from './AppSwitch';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** Omitted with large text, like `icon`. */
  leading?: ReactNode;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
  requiresConnection?: boolean;
}

/** A tap anywhere on the row toggles it. Screen readers and keyboards reach only the switch. */
export function SwitchRow({
  label,
  description,
  icon,
  leading,
  disabled = false,
  requiresConnection = false,
  ...switchProps
}: SwitchRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isBlockedOffline = !useIsOnline() && requiresConnection;
  const isDisabled = disabled || isBlockedOffline;
  return (
    <ListRow
      title={label}
      subtitle={isBlockedOffline ? t('common.requiresConnection') : description}
      icon={icon}
      leading={!isLargeText && leading}
      role={undefined}
      accessible={false}
      tabIndex={-1}
      onPress={isDisabled ? undefined : () => switchProps.onValueChange(!switchProps.value)}
      action={
        <AppSwitch {...switchProps} label={label} disabled={isDisabled} style={styles.switch} />
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({ switch: { marginHorizontal: spacing.sm } }));
