import {
  AudioModule,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioStatus,
} from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { deviceAudioService } from '../../../src/services/device/media/deviceAudioService';
import { deviceFileService } from '../../../src/services/device/media/deviceFileService';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-audio', () => ({
  ...jest.requireActual<object>('expo-audio/src/RecordingConstants'),
  AudioModule: { AudioRecorder: jest.fn() },
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));
jest.useFakeTimers();

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function mockRecorder() {
  const directoryName = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';
  const file = new File(Paths.cache, directoryName, `recording-${randomUUID()}.m4a`);
  file.create({ intermediates: true });
  const recorder = {
    uri: file.uri,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
    getStatus: () => ({ isRecording: false, durationMillis: 1500 }),
  };
  jest.mocked(AudioModule.AudioRecorder).mockReturnValue(recorder as never);
  return { recorder, file };
}

async function startPlayback() {
  const player = {
    isLoaded: false,
    addListener: jest.fn((_name: string, _listener: (status: Partial<AudioStatus>) => void) => ({
      remove: jest.fn(),
    })),
    seekTo: jest.fn(async () => undefined),
    setPlaybackRate: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player as never);
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = deviceAudioService.playFile({
    uri: 'file:///a.m4a',
    positionMs: 2500,
    rate: 1.5,
    onProgress,
    signal: controller.signal,
  });
  await flushPromises();
  function emitStatus(status: Partial<AudioStatus>) {
    player.addListener.mock.lastCall?.[1]({
      isLoaded: true,
      duration: 10,
      currentTime: 3,
      ...status,
    });
    return flushPromises();
  }
  return { player, controller, onProgress, result, emitStatus };
}

afterEach(async () => {
  await flushPromises();
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
});

test('records metered AAC into a file that sign-out deletes', async () => {
  const { recorder, file } = mockRecorder();
  const { getStatus, stopRecording } = await deviceAudioService.startRecording();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: true, playsInSilentMode: true }),
  );
  expect(AudioModule.AudioRecorder).toHaveBeenLastCalledWith(
    expect.objectContaining({
      extension: '.m4a',
      isMeteringEnabled: true,
      outputFormat: Platform.OS === 'ios' ? 'aac ' : 'mpeg4',
    }),
  );
  expect(getStatus()).toEqual({ isRecording: false, durationMs: 1500, levelDb: -160 });
  expect(await stopRecording()).toMatchObject({ uri: file.uri, mime: 'audio/mp4' });
  expect(recorder.release).toHaveBeenCalled();

  await deviceFileService.deletePickedFiles(await deviceFileService.listPickedFileIds());
  expect(file.exists).toBe(false);
});

test('releases a recorder that fails to start', async () => {
  const { recorder } = mockRecorder();
  recorder.prepareToRecordAsync.mockRejectedValue(new Error('microphone in use'));
  await expect(deviceAudioService.startRecording()).rejects.toThrow('microphone in use');
  expect(recorder.release).toHaveBeenCalled();
});

test('plays from the exact position once loaded, through buffering, until aborted', async () => {
  const { player, controller, onProgress, result, emitStatus } = await startPlayback();
  expect(player.play).not.toHaveBeenCalled();
  await emitStatus({});
  expect(player.seekTo).toHaveBeenCalledWith(2.5, 0, 0);
  expect(player.setPlaybackRate).toHaveBeenCalledWith(1.5);
  await emitStatus({ playing: true });
  await emitStatus({ isBuffering: true });
  expect(onProgress).toHaveBeenLastCalledWith(3000);
  expect(player.release).not.toHaveBeenCalled();

  controller.abort();
  expect(await result).toBe('interrupted');
  expect(player.play).toHaveBeenCalledTimes(1);
});

test.each([
  [{ didJustFinish: true }, 'finished'],
  [{ currentTime: 10 }, 'finished'],
  [{ playing: false }, 'interrupted'],
  [{ error: 'Cannot decode' }, 'failed'],
])('the status %j ends the playback as %s', async (status, expectedResult) => {
  const { player, result, emitStatus } = await startPlayback();
  for (const nextStatus of [{}, { playing: true }, status]) await emitStatus(nextStatus);
  expect(await result).toBe(expectedResult);
  expect(player.release).toHaveBeenCalled();
});
