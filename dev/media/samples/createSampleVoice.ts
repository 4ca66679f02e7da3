import { MAX_WAVEFORM_LEVEL, SECOND_MS, WAVEFORM_LENGTH } from '@clubroom/domain';
import { range } from 'es-toolkit';
import type { SampleFile } from './sampleFiles';

const SAMPLE_RATE = 8000;
const NOTE_SECONDS = 0.5;
/** "Frère Jacques" in semitones above the tonic, hummed twice. Null is a rest. */
const MELODY = [
  0,
  2,
  4,
  0,
  0,
  2,
  4,
  0,
  4,
  5,
  7,
  null,
  4,
  5,
  7,
  null,
  0,
  -5,
  0,
  null,
  0,
  -5,
  0,
  null,
];
const DURATION_SECONDS = 2 * MELODY.length * NOTE_SECONDS;
const TONIC_HZ = 196;
const HEADER_SIZE = 44;

function getNote(seconds: number): { frequencyHz: number; volume: number } {
  const noteIndex = Math.floor(seconds / NOTE_SECONDS);
  const semitones = MELODY[noteIndex % MELODY.length] ?? null;
  return {
    frequencyHz: TONIC_HZ * 2 ** ((semitones ?? 0) / 12),
    volume: semitones === null ? 0 : 0.62 + 0.38 * Math.sin(noteIndex * 0.9),
  };
}

function getSample(seconds: number): number {
  const { frequencyHz, volume } = getNote(seconds);
  const envelope = Math.sqrt(Math.abs(Math.sin((Math.PI * seconds) / NOTE_SECONDS)));
  const phase = 2 * Math.PI * frequencyHz * seconds;
  return volume * envelope * (0.4 * Math.sin(phase) + 0.15 * Math.sin(2 * phase));
}

export const SAMPLE_VOICE_FIELDS = {
  durationMs: DURATION_SECONDS * SECOND_MS,
  waveform: range(WAVEFORM_LENGTH).map((index) =>
    Math.round(MAX_WAVEFORM_LEVEL * getNote((index * DURATION_SECONDS) / WAVEFORM_LENGTH).volume),
  ),
};

/** Returns the melody as 16-bit mono WAV, which phones and every build of Chromium play. */
export function createVoiceFile(): SampleFile {
  const sampleCount = DURATION_SECONDS * SAMPLE_RATE;
  const buffer = Buffer.alloc(HEADER_SIZE + 2 * sampleCount);
  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write('WAVEfmt ', 8);
  buffer.writeUInt32LE(16, 16); // Chunk size
  buffer.writeUInt16LE(1, 20); // PCM
  buffer.writeUInt16LE(1, 22); // Channel count
  buffer.writeUInt32LE(SAMPLE_RATE, 24);
  buffer.writeUInt32LE(2 * SAMPLE_RATE, 28); // Bytes per second
  buffer.writeUInt16LE(2, 32); // Bytes per frame
  buffer.writeUInt16LE(16, 34); // Bits per sample
  buffer.write('data', 36);
  buffer.writeUInt32LE(2 * sampleCount, 40);
  for (const index of range(sampleCount))
    buffer.writeInt16LE(
      Math.round(0x7fff * getSample(index / SAMPLE_RATE)),
      HEADER_SIZE + 2 * index,
    );
  return { name: 'Voice message.wav', mimeType: 'audio/wav', buffer };
}
