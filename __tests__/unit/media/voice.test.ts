import {
  attachmentListSchema,
  DomainError,
  getDisplayKind,
  MAX_VOICE_DURATION_MS,
  WAVEFORM_LENGTH,
} from '@clubroom/domain';
import { configureStore, createListenerMiddleware, type UnknownAction } from '@reduxjs/toolkit';
import { noop } from 'es-toolkit';
import { rootReducer } from '../../../src/reducers';
import { memberChanged } from '../../../src/reducers/session.reducer';
import {
  getTrackKey,
  selectVoice,
  voicePaused,
  voicePlayRequested,
  voiceRateToggled,
  voiceSeeked,
} from '../../../src/reducers/voice.reducer';
import { recordVoice } from '../../../src/services/media/recordVoice';
import { registerVoiceListeners } from '../../../src/store/listeners/voice.listeners';
import type { AppStartListening } from '../../../src/store/storeTypes';
import { buildAttachment, VOICE_FIELDS } from '../../builders/attachment';
import { createTestMediaServices } from '../../builders/mediaServices';

jest.useFakeTimers();

const attachment = buildAttachment(VOICE_FIELDS);

test('a stored voice message with a duration or a waveform out of range is omitted', () => {
  const parseWith = (fields: object) => attachmentListSchema.parse([{ ...attachment, ...fields }]);
  expect(parseWith({})).toEqual([attachment]);
  expect(parseWith({ durationMs: MAX_VOICE_DURATION_MS + 1 })).toEqual([]);
  expect(parseWith({ waveform: Array(WAVEFORM_LENGTH + 1).fill(1) })).toEqual([]);
  expect(getDisplayKind({ kind: 'voice', mime: 'text/html' })).toBe('file');
});

describe('recordVoice', () => {
  test('stops at the duration limit', async () => {
    const recording = recordVoice(
      createTestMediaServices().audio,
      new AbortController().signal,
      noop,
    );
    await jest.advanceTimersByTimeAsync(1000);
    jest.setSystemTime(Date.now() + MAX_VOICE_DURATION_MS);
    await jest.advanceTimersByTimeAsync(100);
    expect((await recording).durationMs).toBe(MAX_VOICE_DURATION_MS);
  });

  test('keeps the duration and the waveform when the system stops the recorder', async () => {
    const { audio } = createTestMediaServices();
    const recorder = await audio.startRecording();
    jest.spyOn(audio, 'startRecording').mockResolvedValue(recorder);
    jest
      .spyOn(recorder, 'getStatus')
      .mockReturnValueOnce({ isRecording: true, durationMs: 1000, levelDb: -Infinity })
      .mockReturnValueOnce({ isRecording: true, durationMs: 2000, levelDb: -25 })
      .mockReturnValue({ isRecording: false, durationMs: 0, levelDb: -160 });
    const recording = recordVoice(audio, new AbortController().signal, noop);
    await jest.advanceTimersByTimeAsync(1000);
    expect(await recording).toMatchObject({
      durationMs: 2000,
      waveform: [0, 100].flatMap((level) => Array<number>(WAVEFORM_LENGTH / 2).fill(level)),
    });
  });
});

describe('playback', () => {
  const firstTrack = { attachment, documentPath: 'first' };
  const secondTrack = { attachment, documentPath: 'second' };

  function createPlayer() {
    const extra = createTestMediaServices();
    const listeners = createListenerMiddleware({ extra });
    registerVoiceListeners(listeners.startListening as AppStartListening);
    const store = configureStore({
      reducer: rootReducer,
      middleware: (getDefault) => getDefault().prepend(listeners.middleware),
    });
    const playFile = jest.spyOn(extra.audio, 'playFile');
    return {
      playFile,
      downloadFile: jest.spyOn(extra.files, 'downloadFile'),
      getVoice: () => selectVoice(store.getState()),
      listPlaying: () => playFile.mock.calls.flat().filter(({ signal }) => !signal.aborted),
      async runActions(...actions: UnknownAction[]) {
        for (const action of actions) store.dispatch(action);
        await jest.advanceTimersByTimeAsync(0);
      },
    };
  }

  test('one track plays at a time, and each resumes at its own position', async () => {
    const { runActions, listPlaying } = createPlayer();
    await runActions(voicePlayRequested(firstTrack));
    listPlaying()[0]?.onProgress(7000);
    await runActions(voicePlayRequested(secondTrack));
    expect(listPlaying()).toMatchObject([{ positionMs: 0 }]);
    await runActions(voicePlayRequested(firstTrack));
    expect(listPlaying()).toMatchObject([{ positionMs: 7000 }]);
  });

  test('seeking and the rate apply to the playing track, and seeking another does not', async () => {
    const { runActions, listPlaying, playFile } = createPlayer();
    await runActions(voicePlayRequested(firstTrack));
    await runActions(voiceSeeked({ key: getTrackKey(secondTrack), positionMs: 1000 }));
    expect(playFile).toHaveBeenCalledTimes(1);
    await runActions(voiceSeeked({ key: getTrackKey(firstTrack), positionMs: 9000 }));
    await runActions(voiceRateToggled());
    expect(listPlaying()).toMatchObject([{ positionMs: 9000, rate: 1.5 }]);
  });

  test('nothing plays after a pause during the download, or after sign-out', async () => {
    const { runActions, listPlaying } = createPlayer();
    await runActions(voicePlayRequested(firstTrack), voicePaused());
    expect(listPlaying()).toEqual([]);
    await runActions(voicePlayRequested(firstTrack));
    await runActions(memberChanged(null));
    expect(listPlaying()).toEqual([]);
  });

  test('a failed download is shown until the next attempt, and a finished track rewinds', async () => {
    const { runActions, downloadFile, playFile, getVoice } = createPlayer();
    const key = getTrackKey(firstTrack);
    downloadFile.mockRejectedValueOnce(new DomainError('download_failed'));
    await runActions(voiceSeeked({ key, positionMs: 5000 }), voicePlayRequested(firstTrack));
    expect(getVoice()).toMatchObject({ activeTrack: null, failuresByKey: { [key]: 'download' } });

    playFile.mockResolvedValue('finished');
    await runActions(voicePlayRequested(firstTrack));
    expect(getVoice()).toMatchObject({ activeTrack: null, positionMsByKey: { [key]: 0 } });
    expect(getVoice().failuresByKey).toEqual({});
  });
});
