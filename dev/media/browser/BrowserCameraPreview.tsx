import { MAX_RECORDING_DURATION_SECONDS, SECOND_MS } from '@clubroom/domain';
import { invariant } from 'es-toolkit';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { CameraPreviewProps } from '../../../src/services/media/MediaServices';

const RECORDING_MIME = 'video/mp4';
const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

function stopStream(stream: MediaStream | undefined): void {
  stream?.getTracks().forEach((track) => track.stop());
}

export function BrowserCameraPreview({
  ref,
  facing,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const facingMode = facing === 'front' ? 'user' : 'environment';
    const streamRequest = navigator.mediaDevices
      .getUserMedia({ video: { facingMode }, audio: true })
      .then(
        (stream) => {
          if (videoRef.current) videoRef.current.srcObject = stream;
          return stream;
        },
        (error: unknown) => {
          reportError(error);
          return undefined;
        },
      );
    return () => void streamRequest.then(stopStream);
  }, [facing]);

  useImperativeHandle(ref, () => ({
    async recordVideo() {
      const stream = videoRef.current?.srcObject;
      invariant(stream instanceof MediaStream, 'recordVideo was called before onReady');
      const recorder = new MediaRecorder(stream, { mimeType: RECORDING_MIME });
      recorderRef.current = recorder;
      const limitTimer = setTimeout(
        () => recorder.stop(),
        MAX_RECORDING_DURATION_SECONDS * SECOND_MS,
      );
      const { data } = await new Promise<BlobEvent>((resolve, reject) => {
        recorder.ondataavailable = resolve;
        recorder.onerror = reject;
        recorder.start();
      }).finally(() => clearTimeout(limitTimer));
      return {
        uri: URL.createObjectURL(data),
        mime: RECORDING_MIME,
        sizeBytes: data.size,
        fileName: 'video.mp4',
      };
    },
    stopRecording: () => recorderRef.current?.stop(),
  }));

  return (
    <video ref={videoRef} style={VIDEO_STYLE} autoPlay muted playsInline onPlaying={onReady} />
  );
}
