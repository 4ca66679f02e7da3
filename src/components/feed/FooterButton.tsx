import type { ReactElement } from 'react';
import { createStyles, type ColorName } from '../../theme';
import type { IconName } from '../../types/icon';
import { AppPressable, type AppPressableProps } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface FooterButtonProps extends Pick<
  AppPressableProps,
  'aria-label' | 'onPress' | 'onLongPress'
> {
  icon: IconName;
  label: string;
  color?: ColorName;
}

/** An action below a post or comment. */
export function FooterButton({
  icon,
  label,
  color = 'textSecondary',
  ...pressableProps
}: FooterButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable {...pressableProps} style={styles.button}>
      <Icon name={icon} size="md" color={color} />
      <AppText variant="small" color={color}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
}));
