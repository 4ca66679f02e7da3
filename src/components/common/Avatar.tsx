import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { createStyles, useTheme, type AvatarSize, type TintName } from '../../theme';
import { Icon } from './Icon';

const AVATAR_TINTS = ['blue', 'green', 'amber', 'pink', 'violet'] as const;
const INITIALS_SIZE_RATIO = 0.36;
const SQUARE_RADIUS_RATIO = 0.27;
/** Modifier letters, such as the ʻokina, look like punctuation. */
const LETTER_OR_DIGIT_PATTERN = /(?!\p{Lm})[\p{L}\p{N}]/u;
const ARABIC_LETTER_PATTERN = /\p{Script=Arabic}/u;
const ZERO_WIDTH_NON_JOINER = '\u200C';

interface AvatarProps {
  /** Selects the tint. */
  id: string;
  /** Without letters in the name, the avatar shows an icon. */
  name: string;
  size?: AvatarSize;
  shape?: 'round' | 'square';
  /** An image, which covers the initials once it has loaded. */
  children?: ReactNode;
}

function getTintName(id: string): TintName {
  const checksum = sumBy(Array.from(id), (character) => character.charCodeAt(0));
  return AVATAR_TINTS[checksum % AVATAR_TINTS.length] ?? 'neutral';
}

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .split(' ')
    .flatMap((word) => word.match(LETTER_OR_DIGIT_PATTERN) ?? []);
  // Adjacent Arabic letters would join into a word.
  const separator = ARABIC_LETTER_PATTERN.test(first) ? ZERO_WIDTH_NON_JOINER : '';
  return `${first}${separator}${others.at(-1) ?? ''}`.toUpperCase();
}

export function Avatar({
  id,
  name,
  size = 'md',
  shape = 'round',
  children,
}: AvatarProps): ReactElement {
  const styles = useStyles();
  const { avatarSizes, tints } = useTheme();
  const initials = getInitials(name);
  const { background, foreground } = tints[initials ? getTintName(id) : 'neutral'];
  const width = avatarSizes[size];
  const borderRadius = shape === 'round' ? width : width * SQUARE_RADIUS_RATIO;

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width, height: width, borderRadius, backgroundColor: background }]}
    >
      {initials ? (
        <Text
          testID="initials"
          allowFontScaling={false}
          style={[styles.initials, { color: foreground, fontSize: width * INITIALS_SIZE_RATIO }]}
        >
          {initials}
        </Text>
      ) : (
        <Icon name={shape === 'round' ? 'person' : 'people'} size={size} tint="neutral" />
      )}
      {!!children && <View style={StyleSheet.absoluteFill}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ fonts }) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initials: { fontFamily: fonts.semibold },
}));
