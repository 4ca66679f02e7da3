import { MAX_FILE_SIZE_BYTES, MAX_RECORDING_DURATION_SECONDS } from '@clubroom/domain';
import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps } from '../../media/MediaServices';

/** 3 minutes fit in 100 MB up to 4.4 Mbit/s, audio included. */
const VIDEO_BITRATE = 3_500_000;
/** The recorder appends the sample tables after it reaches `maxFileSize`. */
const SIZE_MARGIN_BYTES = 2_000_000;

export function DeviceCameraPreview({
  ref,
  facing,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  // The screen's auto-lock would end a recording.
  useKeepAwake();

  useImperativeHandle(ref, () => ({
    async recordVideo() {
      const recording = await cameraRef.current?.recordAsync({
        maxDuration: MAX_RECORDING_DURATION_SECONDS,
        maxFileSize: MAX_FILE_SIZE_BYTES - SIZE_MARGIN_BYTES,
        // iOS ignores videoBitrate without a codec.
        codec: 'avc1',
      });
      if (recording === undefined) throw new Error('recordAsync returned no recording');
      const { uri, type, size, extension } = new File(recording.uri);
      return { uri, mime: type, sizeBytes: size, fileName: `video${extension}` };
    },
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      mode="video"
      facing={facing}
      videoQuality="720p"
      videoBitrate={VIDEO_BITRATE}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
