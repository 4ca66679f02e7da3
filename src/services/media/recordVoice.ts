import {
  MAX_VOICE_DURATION_MS,
  MAX_WAVEFORM_LEVEL,
  resampleWaveform,
  WAVEFORM_LENGTH,
} from '@clubroom/domain';
import { noop } from 'es-toolkit/function/noop';
import { clamp } from 'es-toolkit/math/clamp';
import { delay } from 'es-toolkit/promise/delay';
import type { AudioService } from './AudioService';
import type { PickedFile } from './LocalFile';

/** A shorter recording is an accidental press, and Android may write no valid file for it. */
export const MIN_VOICE_DURATION_MS = 500;
const METERING_INTERVAL_MS = 100;
const NOISE_FLOOR_DB = -50;

export interface RecordingProgress {
  durationMs: number;
  /** One per metering interval, from 0 to `MAX_WAVEFORM_LEVEL`. */
  levels: number[];
}

interface VoiceRecording {
  file: PickedFile;
  durationMs: number;
  waveform: number[];
}

/** Scales the loudest part to full height, because microphones differ widely in gain. */
function createWaveform(levels: number[]): number[] {
  const waveform = resampleWaveform(levels, WAVEFORM_LENGTH);
  const peakLevel = Math.max(...waveform, 1);
  return waveform.map((level) => Math.round((level * MAX_WAVEFORM_LEVEL) / peakLevel));
}

/** Records until `signal` aborts, the duration limit or an interruption, and keeps the result of each. */
export async function recordVoice(
  audio: AudioService,
  signal: AbortSignal,
  onProgress: (progress: RecordingProgress) => void,
): Promise<VoiceRecording> {
  const recorder = await audio.startRecording();
  let durationMs = 0;
  let levels: number[] = [];
  for (;;) {
    const status = recorder.getStatus();
    // iOS reports a duration of 0 once the system has stopped the recorder.
    durationMs = clamp(Math.round(status.durationMs), durationMs, MAX_VOICE_DURATION_MS);
    if (signal.aborted || !status.isRecording || durationMs === MAX_VOICE_DURATION_MS) break;
    levels = [...levels, clamp(1 - status.levelDb / NOISE_FLOOR_DB, 0, 1) * MAX_WAVEFORM_LEVEL];
    onProgress({ durationMs, levels });
    await delay(METERING_INTERVAL_MS, { signal }).catch(noop);
  }
  return { file: await recorder.stopRecording(), durationMs, waveform: createWaveform(levels) };
}
