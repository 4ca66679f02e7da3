import { MAX_RECORDING_DURATION_SECONDS, SECOND_MS } from '@clubroom/domain';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { PickedFile } from '../../../services/media/LocalFile';
import type { CameraHandle } from '../../../services/media/MediaServices';

type RecorderState =
  | { status: 'starting' | 'ready' | 'failed' }
  | { status: 'recording'; elapsedSeconds: number }
  | { status: 'reviewing'; video: PickedFile };

interface VideoRecorderControls {
  state: RecorderState;
  cameraRef: RefObject<CameraHandle | null>;
  markReady: () => void;
  markFailed: (error?: unknown) => void;
  toggleRecording: () => void;
  restartCamera: () => void;
}

const TIMER_INTERVAL_MS = 250;

export function useVideoRecorder(): VideoRecorderControls {
  const cameraRef = useRef<CameraHandle>(null);
  const [state, setState] = useState<RecorderState>({ status: 'starting' });
  const isRecording = state.status === 'recording';

  useEffect(() => {
    if (!isRecording) return undefined;
    const startedAtMs = Date.now();
    const timer = setInterval(() => {
      const elapsedSeconds = Math.min(
        Math.floor((Date.now() - startedAtMs) / SECOND_MS),
        MAX_RECORDING_DURATION_SECONDS,
      );
      setState((current) =>
        current.status === 'recording' ? { ...current, elapsedSeconds } : current,
      );
    }, TIMER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRecording]);

  function markFailed(error?: unknown): void {
    console.warn('Video recording failed', error);
    setState({ status: 'failed' });
  }

  return {
    state,
    cameraRef,
    markFailed,
    markReady: () =>
      setState((current) => (current.status === 'starting' ? { status: 'ready' } : current)),
    restartCamera: () => setState({ status: 'starting' }),
    toggleRecording() {
      if (isRecording) return cameraRef.current?.stopRecording();
      setState({ status: 'recording', elapsedSeconds: 0 });
      cameraRef.current
        ?.recordVideo()
        .then((video) => setState({ status: 'reviewing', video }), markFailed);
    },
  };
}
