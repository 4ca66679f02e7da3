import { MAX_WAVEFORM_LEVEL } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, useTheme, type ColorName } from '../../../theme';

const BAR_WIDTH = 3;
const BAR_PITCH = 5;
/** About that of a bubble, so that the first frame needs no measurement. */
const INITIAL_WIDTH = 120;

/** Measures the view that receives `onLayout`, and returns the number of bars that fit in it. */
export function useWaveformLayout(): { width: number; barCount: number } & Pick<
  ViewProps,
  'onLayout'
> {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  return {
    width,
    barCount: Math.floor(width / BAR_PITCH),
    onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width),
  };
}

interface WaveformProps {
  levels: readonly number[];
  /** The number of leading bars that have `color`. The others have `remainderColor`. */
  playedCount?: number;
  color: ColorName;
  remainderColor?: ColorName;
}

export function Waveform({
  levels,
  playedCount = levels.length,
  color,
  remainderColor = color,
}: WaveformProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.waveform}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index >= playedCount && styles.remainder,
            {
              height: `${(100 * level) / MAX_WAVEFORM_LEVEL}%`,
              backgroundColor: colors[index < playedCount ? color : remainderColor],
            },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ iconSizes, opacities, radii }) => ({
  waveform: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: iconSizes.lg,
    overflow: 'hidden',
  },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: radii.pill },
  remainder: { opacity: opacities.pressed },
}));
