import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, useTheme, type AvatarSize, type ColorName } from '../../theme';
import { MemberAvatar } from './MemberAvatar';

const OVERLAP_RATIO = 0.2;

interface AvatarStackProps {
  memberIds: readonly string[];
  maxCount?: number;
  size?: AvatarSize;
  /** The colour behind the stack, which outlines each avatar. */
  background?: ColorName;
}

/** Decorative: the text beside it gives the count or the names. */
export function AvatarStack({
  memberIds,
  maxCount = 3,
  size = 'xs',
  background = 'surface',
}: AvatarStackProps): ReactElement | null {
  const styles = useStyles();
  const { avatarSizes, borderWidths, colors } = useTheme();
  if (memberIds.length === 0) return null;
  const overlap = avatarSizes[size] * OVERLAP_RATIO + 2 * borderWidths.thick;
  return (
    <View aria-hidden style={styles.stack}>
      {memberIds.slice(0, maxCount).map((memberId, index) => (
        <View
          key={memberId}
          style={[
            styles.outline,
            { backgroundColor: colors[background], marginLeft: index === 0 ? 0 : -overlap },
          ]}
        >
          <MemberAvatar memberId={memberId} size={size} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ borderWidths, radii }) => ({
  stack: { flexDirection: 'row', margin: -borderWidths.thick },
  outline: { padding: borderWidths.thick, borderRadius: radii.pill },
}));
