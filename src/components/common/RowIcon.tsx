import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';

/** An icon with the size of an avatar, for a row among rows with avatars. */
export function RowIcon({ name }: { name: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Icon name={name} size="md" color="primaryText" />
    </View>
  );
}

const useStyles = createStyles(({ avatarSizes, colors, radii }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: avatarSizes.md,
    height: avatarSizes.md,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
}));
