import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { noop } from 'es-toolkit/function/noop';
import { resolveDownloadUrl } from '../../api/media.api';
import type { RootState } from '../../reducers';
import { appStopped, memberChanged, memberDeactivated } from '../../reducers/session.reducer';
import { localFilesDiscarded } from '../../reducers/uploads.reducer';
import {
  getTrackKey,
  selectVoice,
  voiceFailed,
  voicePaused,
  voicePlayRequested,
  voiceProgressed,
  voiceRateToggled,
  voiceSeeked,
  type VoiceTrack,
} from '../../reducers/voice.reducer';
import type { AppListenerApi, AppStartListening } from '../storeTypes';

const isPlaybackCommand = isAnyOf(voicePlayRequested, voicePaused, voiceRateToggled);

function isPlaybackChange(action: UnknownAction, state: RootState): boolean {
  if (!voiceSeeked.match(action)) return isPlaybackCommand(action);
  const { activeTrack } = selectVoice(state);
  return activeTrack !== null && getTrackKey(activeTrack) === action.payload.key;
}

/** The file is downloaded whole, so that seeking is immediate and it plays again offline. */
function downloadTrack(
  { extra, signal }: AppListenerApi,
  { attachment, documentPath }: VoiceTrack,
): Promise<string> {
  const { url, fileName } = attachment;
  const getDownloadUrl = (): Promise<string> =>
    resolveDownloadUrl(extra.mediaStore, { url, documentPath });
  return extra.files.downloadFile({ url, fileName, getDownloadUrl, onProgress: noop, signal });
}

async function playTrack(api: AppListenerApi, track: VoiceTrack): Promise<void> {
  const { dispatch, extra, signal } = api;
  const key = getTrackKey(track);
  const uri =
    track.attachment.localUri ?? (await api.pause(downloadTrack(api, track).catch(() => null)));
  if (uri === null) {
    dispatch(voiceFailed({ key, failure: 'download' }));
    return;
  }
  const { rate, positionMsByKey } = selectVoice(api.getState());
  const onProgress = (positionMs: number): void => {
    if (!signal.aborted) dispatch(voiceProgressed({ key, positionMs }));
  };
  const playback = extra.audio.playFile({
    uri,
    rate,
    positionMs: positionMsByKey[key] ?? 0,
    onProgress,
    signal,
  });
  const result = await api.pause(playback.catch(() => 'failed' as const));
  if (result === 'finished') onProgress(0);
  if (result === 'failed') dispatch(voiceFailed({ key, failure: 'playback' }));
}

export function registerVoiceListeners(startListening: AppStartListening): void {
  // Each change replaces the playback, so at most one exists and it always matches the state.
  startListening({
    predicate: isPlaybackChange,
    effect: async (_action, api) => {
      api.cancelActiveListeners();
      const { activeTrack } = selectVoice(api.getState());
      if (activeTrack === null) return;
      await playTrack(api, activeTrack);
      api.dispatch(voicePaused());
    },
  });

  startListening({
    actionCreator: localFilesDiscarded,
    effect: ({ payload: { uris } }, api) => {
      const localUri = selectVoice(api.getState()).activeTrack?.attachment.localUri;
      if (localUri && uris.includes(localUri)) api.dispatch(voicePaused());
    },
  });

  startListening({
    matcher: isAnyOf(memberChanged, memberDeactivated, appStopped),
    effect: (_action, { dispatch }) => void dispatch(voicePaused()),
  });
}
