import type { PickedFile } from './LocalFile';

export interface AudioRecorder {
  /** `isRecording` is false after an interruption, such as a call. `levelDb` is 0 at full scale. */
  getStatus: () => { isRecording: boolean; durationMs: number; levelDb: number };
  /** Completes the file and releases the microphone. Call it once. */
  stopRecording: () => Promise<PickedFile>;
}

export type PlaybackResult = 'finished' | 'interrupted' | 'failed';

export interface PlaybackRequest {
  uri: string;
  positionMs: number;
  rate: number;
  onProgress: (positionMs: number) => void;
  /** Aborting it interrupts the playback. */
  signal: AbortSignal;
}

export interface AudioService {
  /** Requires the `microphone` permission. */
  startRecording: () => Promise<AudioRecorder>;
  /** Plays a local file, and resolves when the playback has ended. It never resumes by itself. */
  playFile: (request: PlaybackRequest) => Promise<PlaybackResult>;
}
