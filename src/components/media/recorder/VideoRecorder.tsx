import { useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../../hooks/useServices';
import type { PickedFile } from '../../../services/media/LocalFile';
import { createStyles } from '../../../theme';
import { Button } from '../../common/Button';
import { ModalPresence } from '../../common/dialogs/ModalPresence';
import { IconButton } from '../../common/IconButton';
import { MediaFailure } from '../MediaFailure';
import { VideoPlayer } from '../VideoPlayer';
import { CameraControls } from './CameraControls';
import { useVideoRecorder } from './useVideoRecorder';

interface VideoRecorderProps {
  /** Receives null if the member leaves without a video. */
  onClose: (video: PickedFile | null) => void;
}

export function VideoRecorder({ onClose }: VideoRecorderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { CameraPreview } = useServices();
  const { state, cameraRef, markReady, markFailed, toggleRecording, restartCamera } =
    useVideoRecorder();
  const [isFrontCamera, flipCamera] = useReducer((isFront: boolean) => !isFront, false);
  const { status } = state;
  const isCameraOpen = status !== 'reviewing' && status !== 'failed';
  const hasRecording = status === 'recording' || status === 'reviewing';

  /** The system's back action never discards a recording: only Retake does. */
  function handleBack(): void {
    if (state.status === 'recording') toggleRecording();
    else onClose(state.status === 'reviewing' ? state.video : null);
  }

  return (
    <Modal
      accessibilityLabel={t('media.sources.recordVideo')}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={handleBack}
    >
      <ModalPresence />
      <View style={styles.screen}>
        {isCameraOpen && (
          <CameraPreview
            ref={cameraRef}
            facing={isFrontCamera ? 'front' : 'back'}
            onReady={markReady}
            onError={markFailed}
          />
        )}
        {status === 'failed' && (
          <MediaFailure message={t('media.recorder.failed')} onRetry={restartCamera} />
        )}
        <View style={[styles.safeArea, insets]}>
          {isCameraOpen && (
            <CameraControls
              isReady={status !== 'starting'}
              elapsedSeconds={state.status === 'recording' ? state.elapsedSeconds : null}
              onToggleRecording={toggleRecording}
              onFlip={flipCamera}
            />
          )}
          {state.status === 'reviewing' && (
            <>
              <View style={styles.screen}>
                <VideoPlayer uri={state.video.uri} onError={markFailed} />
              </View>
              <View style={styles.reviewActions}>
                <Button
                  label={t('media.recorder.retake')}
                  icon="refresh"
                  variant="header"
                  onPress={restartCamera}
                />
                <Button
                  label={t('media.recorder.use')}
                  icon="checkmark"
                  onPress={() => onClose(state.video)}
                  style={styles.useButton}
                />
              </View>
            </>
          )}
          {!hasRecording && (
            <IconButton
              icon="close"
              label={t('common.close')}
              color="onMedia"
              onPress={handleBack}
              style={styles.closeButton}
            />
          )}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  safeArea: { position: 'absolute', pointerEvents: 'box-none' },
  reviewActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  // Equals the margin of the `header` variant, which keeps the pair centred.
  useButton: { marginHorizontal: spacing.sm },
  closeButton: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.md,
    backgroundColor: colors.scrim,
  },
}));
