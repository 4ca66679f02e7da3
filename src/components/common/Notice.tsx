import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, useTheme, type TintName } from '../../theme';
import type { IconName } from '../../types/icon';
import { useAnnouncement } from './AlertText';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface NoticeProps extends Pick<ViewProps, 'role' | 'style'> {
  message: string;
  icon?: IconName;
  tint?: TintName;
  action?: { label: string; onPress: () => unknown };
}

/** A tinted box with one message and at most one action. */
export function Notice({
  message,
  icon = 'information-circle-outline',
  tint = 'brand',
  action,
  role,
  style,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const { tints, isLargeText } = useTheme();
  const { background, foreground } = tints[tint];
  useAnnouncement(role === 'alert' ? message : null);

  return (
    <View role={role} style={[styles.notice, { backgroundColor: background }, style]}>
      {!isLargeText && <Icon name={icon} size="md" tint={tint} />}
      <AppText variant="small" style={[styles.message, { color: foreground }]}>
        {message}
      </AppText>
      {action && (
        <AppPressable onPress={() => void action.onPress()} style={styles.action}>
          <AppText variant="small" weight="bold" style={{ color: foreground }}>
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ isLargeText, radii, spacing }) => ({
  notice: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'flex-end' : 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  message: isLargeText
    ? { alignSelf: 'stretch', paddingVertical: spacing.sm }
    : { flex: 1, paddingVertical: spacing.md },
  action: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: isLargeText ? spacing.sm : 0,
  },
}));
