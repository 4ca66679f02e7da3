import { MAX_RECORDING_DURATION_SECONDS, SECOND_MS } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../../theme';
import { formatDuration } from '../../../utils/formatDate';
import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/IconButton';

interface CameraControlsProps {
  isReady: boolean;
  /** Null unless the camera is recording. */
  elapsedSeconds: number | null;
  onToggleRecording: () => void;
  onFlip: () => void;
}

export function CameraControls({
  isReady,
  elapsedSeconds,
  onToggleRecording,
  onFlip,
}: CameraControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isRecording = elapsedSeconds !== null;

  return (
    <>
      <View role="timer" style={[styles.timer, isRecording && styles.recordingTimer]}>
        <AppText
          variant="small"
          weight="semibold"
          color="onMedia"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.digits}
        >
          {t('media.recorder.timer', {
            elapsed: formatDuration((elapsedSeconds ?? 0) * SECOND_MS),
            limit: formatDuration(MAX_RECORDING_DURATION_SECONDS * SECOND_MS),
          })}
        </AppText>
      </View>
      <View style={[styles.controls, width > height ? styles.sideControls : styles.bottomControls]}>
        <View style={styles.spacer} />
        <AppPressable
          aria-label={t(isRecording ? 'media.recorder.stop' : 'media.recorder.start')}
          disabled={!isReady}
          onPress={onToggleRecording}
          style={[styles.shutter, !isReady && styles.disabled]}
        >
          <View style={[styles.recordMark, isRecording && styles.stopMark]} />
        </AppPressable>
        {/* Switching cameras would end the recording. */}
        <IconButton
          icon="camera-reverse-outline"
          label={t('media.recorder.flip')}
          color="onMedia"
          disabled={isRecording}
          onPress={onFlip}
          style={[styles.spacer, styles.flipButton]}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(
  ({ avatarSizes, colors, iconSizes, opacities, radii, sizes, spacing }) => ({
    timer: {
      alignSelf: 'center',
      marginTop: spacing.lg,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.scrim,
    },
    recordingTimer: { backgroundColor: colors.accent },
    digits: { fontVariant: ['tabular-nums'] },
    controls: {
      position: 'absolute',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxl,
    },
    bottomControls: { flexDirection: 'row', left: 0, right: 0, bottom: spacing.xxl },
    sideControls: { flexDirection: 'column-reverse', top: 0, bottom: 0, right: spacing.xl },
    spacer: { width: sizes.control, height: sizes.control },
    flipButton: { backgroundColor: colors.scrim },
    shutter: {
      alignItems: 'center',
      justifyContent: 'center',
      width: avatarSizes.lg + spacing.sm,
      height: avatarSizes.lg + spacing.sm,
      borderWidth: spacing.xs,
      borderColor: colors.onMedia,
      borderRadius: radii.pill,
      backgroundColor: colors.scrim,
    },
    disabled: { opacity: opacities.disabled },
    recordMark: {
      width: sizes.floatingButton,
      height: sizes.floatingButton,
      borderRadius: radii.pill,
      backgroundColor: colors.accent,
    },
    stopMark: { width: iconSizes.lg, height: iconSizes.lg, borderRadius: radii.xs },
  }),
);
