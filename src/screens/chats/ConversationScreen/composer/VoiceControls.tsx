import { MAX_VOICE_DURATION_MS, SECOND_MS, type StoredAttachment } from '@clubroom/domain';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { ComposerButton } from '../../../../components/common/ComposerBar';
import { IconButton } from '../../../../components/common/IconButton';
import { InlineError } from '../../../../components/common/InlineError';
import { TransferProgress } from '../../../../components/media/TransferProgress';
import { VoicePlayer } from '../../../../components/media/voice/VoicePlayer';
import { useWaveformLayout, Waveform } from '../../../../components/media/voice/Waveform';
import type { AttachmentUploads } from '../../../../hooks/media/useAttachmentUploads';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useAppStore';
import { useDialogs } from '../../../../hooks/useDialogs';
import { isUploadRejected, selectUpload } from '../../../../reducers/uploads.reducer';
import { selectVoice, voicePaused } from '../../../../reducers/voice.reducer';
import {
  MIN_VOICE_DURATION_MS,
  type RecordingProgress,
} from '../../../../services/media/recordVoice';
import { MAX_BAR_FONT_SCALE } from '../../../../theme';
import { formatDuration } from '../../../../utils/formatDate';
import { useStyles } from './styles';
import type { VoiceRecorder } from './useVoiceRecorder';

const COUNTDOWN_MS = 30 * SECOND_MS;

interface RecordingControlsProps {
  progress: RecordingProgress;
  onStop: VoiceRecorder['stopRecording'];
}

/** The composer's row while the microphone records. */
export function RecordingControls({
  progress: { durationMs, levels },
  onStop,
}: RecordingControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { barCount, onLayout } = useWaveformLayout();
  const remainingMs = MAX_VOICE_DURATION_MS - durationMs;
  const isTooShort = durationMs < MIN_VOICE_DURATION_MS;
  const recentLevels = [...Array<number>(barCount).fill(0), ...levels].slice(levels.length);

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('media.voice.delete')}
        onPress={() => onStop('discard')}
      />
      <View style={styles.recordingField}>
        <View style={styles.recordingDot} />
        <View role="timer" aria-label={t('media.voice.recording')}>
          <AppText
            weight="semibold"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.recordingTime}
          >
            {remainingMs > COUNTDOWN_MS
              ? formatDuration(durationMs)
              : t('media.voice.remaining', { duration: formatDuration(remainingMs) })}
          </AppText>
        </View>
        <View onLayout={onLayout} style={styles.fill}>
          <Waveform levels={recentLevels} color="primaryText" />
        </View>
        <IconButton
          icon="stop-circle"
          size="xl"
          color="danger"
          label={t('media.voice.stop')}
          disabled={isTooShort}
          onPress={() => onStop('keep')}
        />
      </View>
      <ComposerButton
        icon="arrow-up"
        label={t('common.send')}
        disabled={isTooShort}
        onPress={() => onStop('send')}
      />
    </>
  );
}

interface ReviewControlsProps {
  recording: StoredAttachment;
  uploads: AttachmentUploads;
  canSend: boolean;
  onSend: () => unknown;
}

/** The composer's row while its draft holds a recording. */
export function ReviewControls({
  recording,
  uploads,
  canSend,
  onSend,
}: ReviewControlsProps): ReactElement {
  const { id, fileName } = recording;
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { confirm } = useDialogs();
  const upload = useAppSelector((state) => selectUpload(state, id));
  const isUploadShown = !uploads.isDeferred || isUploadRejected(upload);

  // Once sent or deleted, the recording has no control that could pause it.
  useEffect(
    () => () =>
      dispatch((_dispatch, getState) => {
        if (selectVoice(getState()).activeTrack?.attachment.id === id) dispatch(voicePaused());
      }),
    [dispatch, id],
  );

  async function deleteRecording(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('media.voice.deleteTitle'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) uploads.removeAttachment(id);
  }

  return (
    <View style={styles.review}>
      {isUploadShown && upload?.status === 'failed' && (
        <InlineError
          error={upload.error}
          onRetry={() => uploads.retryUploads(uploads.attachments)}
        />
      )}
      <View style={styles.reviewRow}>
        <IconButton
          icon="trash-outline"
          label={t('media.voice.delete')}
          onPress={deleteRecording}
        />
        <View style={styles.reviewField}>
          <VoicePlayer attachment={recording} />
          {isUploadShown && upload?.status === 'uploading' && (
            <View style={styles.reviewProgress}>
              <TransferProgress
                label={t('media.uploading', { fileName })}
                percent={upload.percent}
                color="primaryText"
              />
            </View>
          )}
        </View>
        <ComposerButton
          icon="arrow-up"
          label={t('common.send')}
          disabled={!canSend}
          onPress={onSend}
        />
      </View>
    </View>
  );
}
