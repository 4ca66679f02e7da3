import type { Cover } from '@clubroom/domain';
import { memo, useId, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { createStyles, useTheme } from '../../../theme';
import { MediaImage } from '../MediaImage';
import { createCoverPattern, PATTERN_HEIGHT, PATTERN_WIDTH } from './createCoverPattern';

interface CoverPictureProps extends Pick<
  ComponentProps<typeof MediaImage>,
  'documentPath' | 'localUri' | 'cachePolicy'
> {
  /** Selects the pattern that replaces a missing `cover`. */
  id: string;
  cover: Cover | null;
  isFullSize?: boolean;
}

const GeneratedCover = memo(function GeneratedCover({ id }: { id: string }): ReactElement {
  const { gradient, shapes } = createCoverPattern(id, useTheme().brandHues);
  const gradientId = useId();
  return (
    <Svg
      testID="generated-cover"
      width="100%"
      height="100%"
      viewBox={`0 0 ${PATTERN_WIDTH} ${PATTERN_HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Defs>
        <LinearGradient id={gradientId} x2={1} y2={1}>
          <Stop offset={0} stopColor={gradient[0]} />
          <Stop offset={1} stopColor={gradient[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={PATTERN_WIDTH} height={PATTERN_HEIGHT} fill={`url(#${gradientId})`} />
      {shapes.map(({ path, color, opacity }, index) => (
        <Path key={index} d={path} fill={color} fillOpacity={opacity} />
      ))}
    </Svg>
  );
});

/** A decorative picture that fills its parent. */
export function CoverPicture({
  id,
  cover,
  isFullSize,
  ...imageProps
}: CoverPictureProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      {cover || imageProps.localUri ? (
        <MediaImage
          {...imageProps}
          url={cover && (isFullSize ? cover.url : (cover.thumbnailUrl ?? cover.url))}
          thumbhash={cover?.thumbhash}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <GeneratedCover id={id} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { ...StyleSheet.absoluteFill, backgroundColor: colors.field, pointerEvents: 'none' },
}));
