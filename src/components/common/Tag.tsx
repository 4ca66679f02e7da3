import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, MAX_BAR_FONT_SCALE, useTheme, type TintName } from '../../theme';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface TagProps {
  label: string;
  tint?: TintName;
  icon?: IconName;
}

export function Tag({ label, tint = 'neutral', icon }: TagProps): ReactElement {
  const styles = useStyles();
  const { background, foreground } = useTheme().tints[tint];
  return (
    <View style={[styles.tag, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size="xs" tint={tint} />}
      <AppText
        variant="caption"
        weight="semibold"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={{ color: foreground }}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
}));
