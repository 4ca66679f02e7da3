import type { ReactElement } from 'react';
import { createStyles } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import type { IconAction } from '../common/IconButton';

export function PostFooterButton({
  icon,
  label,
  onPress,
}: Pick<IconAction, 'icon' | 'label' | 'onPress'>): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable onPress={onPress} style={styles.button}>
      <Icon name={icon} size="md" color="textSecondary" />
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
