import { resampleWaveform, SECOND_MS } from '@clubroom/domain';
import { clamp } from 'es-toolkit/math/clamp';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../../theme';
import { formatDuration } from '../../../utils/formatDate';
import { AppText } from '../../common/AppText';
import { useWaveformLayout, Waveform } from './Waveform';

const SEEK_STEP_MS = 5 * SECOND_MS;
/** Less than that of the swipe to reply, so that a drag on the waveform seeks. */
const DRAG_THRESHOLD = 6;
/** A longer press opens the message's menu. */
const MAX_TAP_DURATION_MS = 300;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface WaveformSliderProps {
  waveform: readonly number[];
  durationMs: number;
  positionMs: number;
  isOnPrimary: boolean;
  onSeek: (positionMs: number) => void;
}

/** Seeks on a tap or a drag. Beside it is the position, or the duration while at the start. */
export function WaveformSlider({
  waveform,
  durationMs,
  positionMs,
  isOnPrimary,
  onSeek,
}: WaveformSliderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, barCount, onLayout } = useWaveformLayout();
  const [draggedPositionMs, setDraggedPositionMs] = useState<number | null>(null);
  const shownPositionMs = clamp(draggedPositionMs ?? positionMs, 0, durationMs);
  const secondaryColor = isOnPrimary ? 'onPrimarySecondary' : 'textSecondary';
  const position = formatDuration(shownPositionMs);
  const duration = formatDuration(Math.max(durationMs, SECOND_MS));

  const toPositionMs = (x: number): number => clamp(x / width, 0, 1) * durationMs;
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(({ x }) => setDraggedPositionMs(toPositionMs(x)))
      .onEnd(({ x }) => onSeek(toPositionMs(x)))
      .onFinalize(() => setDraggedPositionMs(null)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDuration(MAX_TAP_DURATION_MS)
      .maxDistance(2 * DRAG_THRESHOLD)
      .onEnd(({ x }) => onSeek(toPositionMs(x))),
  );

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label={t('media.voice.position')}
          aria-valuemin={0}
          aria-valuemax={Math.ceil(durationMs / SECOND_MS)}
          aria-valuenow={Math.floor(shownPositionMs / SECOND_MS)}
          aria-valuetext={t('media.voice.positionValue', { position, duration })}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) => {
            const stepMs = actionName === 'increment' ? SEEK_STEP_MS : -SEEK_STEP_MS;
            onSeek(clamp(positionMs + stepMs, 0, durationMs));
          }}
          onLayout={onLayout}
          style={styles.slider}
        >
          <Waveform
            levels={resampleWaveform(waveform, barCount)}
            playedCount={Math.ceil((barCount * shownPositionMs) / Math.max(durationMs, 1))}
            color={isOnPrimary ? 'onPrimary' : 'primaryText'}
            remainderColor={secondaryColor}
          />
        </View>
      </GestureDetector>
      <AppText
        aria-hidden
        variant="small"
        color={secondaryColor}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.time}
      >
        {shownPositionMs > 0 ? position : duration}
      </AppText>
    </>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  slider: {
    flex: 1,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  time: { marginLeft: spacing.xs, fontVariant: ['tabular-nums'] },
}));
