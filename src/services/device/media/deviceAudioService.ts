import { SECOND_MS } from '@clubroom/domain';
import {
  AudioModule,
  createAudioPlayer,
  RecordingPresets,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';
import { createSerialQueue } from '../../createSerialQueue';
import type { AudioService, PlaybackRequest, PlaybackResult } from '../../media/AudioService';
import { getExistingFile } from './getExistingFile';

/** Mono AAC in MPEG-4, which both platforms play. 5 minutes are 2.4 MB. */
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const SILENCE_DB = -160;
const PROGRESS_INTERVAL_MS = 200;
const KEEP_AWAKE_TAG = 'audio';

const runExclusively = createSerialQueue();
let sessionUserCount = 0;

/** Pauses other apps' audio and keeps the screen on, because its lock would be an interruption. */
function acquireSession(allowsRecording: boolean): Promise<void> {
  sessionUserCount++;
  return runExclusively(async () => {
    await setAudioModeAsync({
      allowsRecording,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    await setIsAudioActiveAsync(true);
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  });
}

/** Follows every `acquireSession`, also one that rejected. */
function releaseSession(): void {
  sessionUserCount--;
  runExclusively(async () => {
    if (sessionUserCount === 0)
      await Promise.all([deactivateKeepAwake(KEEP_AWAKE_TAG), setIsAudioActiveAsync(false)]);
  }).catch((error: unknown) => console.warn('Cannot deactivate the audio session', error));
}

/** Starts `player` once it has loaded, because iOS cannot seek in an item that is not ready. */
function runPlayer(
  player: AudioPlayer,
  { positionMs, rate, onProgress, signal }: PlaybackRequest,
): Promise<PlaybackResult> {
  return new Promise((resolve) => {
    let phase: 'loading' | 'starting' | 'playing' | 'ended' = 'loading';

    function endPlayback(result: PlaybackResult): void {
      if (phase === 'ended') return;
      phase = 'ended';
      for (const subscription of subscriptions) subscription.remove();
      resolve(result);
    }

    function startPlayback(): void {
      phase = 'starting';
      player
        .seekTo(positionMs / SECOND_MS, 0, 0)
        .then(() => {
          if (phase === 'ended') return;
          player.setPlaybackRate(rate);
          player.play();
        })
        .catch(() => endPlayback('failed'));
    }

    const subscriptions = [
      // The library would resume the playback when the app returns to the foreground.
      AppState.addEventListener('change', (state) => {
        if (state === 'background') endPlayback('interrupted');
      }),
      player.addListener('playbackStatusUpdate', (status) => {
        if (status.error || status.didJustFinish) {
          endPlayback(status.error ? 'failed' : 'finished');
        } else if (status.playing) {
          phase = 'playing';
          onProgress(status.currentTime * SECOND_MS);
        } else if (phase === 'loading' && status.isLoaded) {
          startPlayback();
        } else if (phase === 'playing' && !status.isBuffering) {
          // The stop at the end can be reported before `didJustFinish`.
          const remainingMs = (status.duration - status.currentTime) * SECOND_MS;
          endPlayback(remainingMs < PROGRESS_INTERVAL_MS ? 'finished' : 'interrupted');
        }
      }),
    ];
    signal.addEventListener('abort', () => endPlayback('interrupted'));
    if (player.isLoaded) startPlayback();
  });
}

export const deviceAudioService: AudioService = {
  async startRecording() {
    // Unlike `useAudioRecorder`, the constructor expects the platform's options at the top level.
    const recorder = new AudioModule.AudioRecorder({
      ...RECORDING_OPTIONS,
      ...(Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android),
    });
    const releaseRecorder = (): void => {
      recorder.release();
      releaseSession();
    };
    try {
      await acquireSession(true);
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      releaseRecorder();
      throw error;
    }

    return {
      getStatus() {
        const { isRecording, durationMillis, metering = SILENCE_DB } = recorder.getStatus();
        return { isRecording, durationMs: durationMillis, levelDb: metering };
      },
      async stopRecording() {
        try {
          await recorder.stop();
          const { uri, size: sizeBytes } = getExistingFile(recorder.uri ?? '');
          return { uri, sizeBytes, mime: 'audio/mp4', fileName: 'Voice message.m4a' };
        } finally {
          releaseRecorder();
        }
      },
    };
  },

  async playFile(request) {
    let player: AudioPlayer | undefined;
    try {
      await acquireSession(false);
      if (request.signal.aborted || AppState.currentState === 'background') return 'interrupted';
      // Otherwise iOS deactivates the session 100 ms after `pause`, which stops a new recording.
      const options = { keepAudioSessionActive: true, updateInterval: PROGRESS_INTERVAL_MS };
      player = createAudioPlayer({ uri: request.uri }, options);
      return await runPlayer(player, request);
    } finally {
      player?.pause();
      player?.remove();
      player?.release();
      releaseSession();
    }
  },
};
