import type { StoredAttachment } from '@clubroom/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const PLAYBACK_RATES = [1, 1.5, 2];

export interface VoiceTrack {
  attachment: StoredAttachment;
  /** Absent for the recording in a draft. */
  documentPath?: string;
}

type VoiceFailure = 'download' | 'playback';

interface VoiceState {
  /** The one track that is loading or playing. It is held here because list rows are recycled. */
  activeTrack: VoiceTrack | null;
  isLoading: boolean;
  rate: number;
  positionMsByKey: Record<string, number>;
  failuresByKey: Record<string, VoiceFailure>;
}

const initialState: VoiceState = {
  activeTrack: null,
  isLoading: false,
  rate: 1,
  positionMsByKey: {},
  failuresByKey: {},
};

/** Senders choose attachment ids, so an id is unique only within its document. */
export function getTrackKey({ attachment, documentPath = '' }: VoiceTrack): string {
  return `${documentPath}/${attachment.id}`;
}

const voiceSlice = createSlice({
  name: 'voice',
  initialState,
  reducers: {
    voicePlayRequested: (state, { payload }: PayloadAction<VoiceTrack>) => ({
      ...state,
      activeTrack: payload,
      isLoading: true,
      failuresByKey: {},
    }),
    voicePaused: (state) => {
      state.activeTrack = null;
    },
    voiceSeeked: (state, { payload }: PayloadAction<{ key: string; positionMs: number }>) => {
      state.positionMsByKey[payload.key] = payload.positionMs;
    },
    voiceRateToggled: (state) => {
      state.rate = PLAYBACK_RATES.find((rate) => rate > state.rate) ?? initialState.rate;
    },
    voiceProgressed: (state, { payload }: PayloadAction<{ key: string; positionMs: number }>) => {
      state.positionMsByKey[payload.key] = payload.positionMs;
      state.isLoading = false;
    },
    voiceFailed: (state, { payload }: PayloadAction<{ key: string; failure: VoiceFailure }>) => {
      state.failuresByKey[payload.key] = payload.failure;
    },
  },
  selectors: { selectVoice: (state) => state },
});

export const voiceReducer = voiceSlice.reducer;
export const {
  voicePlayRequested,
  voicePaused,
  voiceSeeked,
  voiceRateToggled,
  voiceProgressed,
  voiceFailed,
} = voiceSlice.actions;
export const { selectVoice } = voiceSlice.selectors;
