import { SECOND_MS } from '@clubroom/domain';
import type { AudioService, PlaybackResult } from '../../../src/services/media/AudioService';
import { storePickedFile } from './pickedFiles';

const MIME = 'audio/webm';

export const browserAudioService: AudioService = {
  async startRecording() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 4096 });
    context.createMediaStreamSource(stream).connect(analyser);
    const recorder = new MediaRecorder(stream, { mimeType: MIME });
    const recordedBlob = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = ({ data }) => resolve(data);
    });
    recorder.start();
    const startedAtMs = performance.now();

    return {
      getStatus() {
        const samples = new Float32Array(analyser.fftSize);
        analyser.getFloatTimeDomainData(samples);
        return {
          isRecording: recorder.state === 'recording',
          durationMs: performance.now() - startedAtMs,
          levelDb: 20 * Math.log10(Math.max(...samples.map(Math.abs))),
        };
      },
      async stopRecording() {
        recorder.stop();
        for (const track of stream.getTracks()) track.stop();
        void context.close();
        const blob = await recordedBlob;
        const uri = URL.createObjectURL(blob);
        return storePickedFile({
          uri,
          mime: MIME,
          sizeBytes: blob.size,
          fileName: 'Voice message.webm',
        });
      },
    };
  },

  async playFile({ uri, positionMs, rate, onProgress, signal }) {
    const audio = Object.assign(new Audio(uri), {
      currentTime: positionMs / SECOND_MS,
      playbackRate: rate,
    });
    audio.ontimeupdate = () => onProgress(audio.currentTime * SECOND_MS);
    const result = await new Promise<PlaybackResult>((resolve) => {
      audio.onpause = () => resolve(audio.ended ? 'finished' : 'interrupted');
      audio.onerror = () => resolve('failed');
      signal.addEventListener('abort', () => resolve('interrupted'));
      audio.play().catch(() => resolve('failed'));
    });
    audio.ontimeupdate = null;
    audio.pause();
    return result;
  },
};
