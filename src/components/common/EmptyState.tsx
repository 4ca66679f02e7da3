import type { ReactElement } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { createStyles } from '../../theme';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';

interface EmptyStateProps extends Pick<ViewProps, 'role'> {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action, role }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  // In a short window the icon would push the action out of view.
  const hasIcon = !useIsCompactHeight() || !action;
  return (
    <ScrollView
      role={role}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      {hasIcon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size="xl" color="primaryText" />
        </View>
      )}
      <AppText variant="headline" isCentered style={styles.text}>
        {title}
      </AppText>
      {!!message && (
        <AppText variant="small" color="textSecondary" isCentered style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const useStyles = createStyles(({ avatarSizes, colors, radii, sizes, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: avatarSizes.lg,
    height: avatarSizes.lg,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  text: { maxWidth: sizes.promptMaxWidth },
  action: { marginTop: spacing.md },
}));
