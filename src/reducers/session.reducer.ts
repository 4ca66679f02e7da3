import type { Account } from '@clubroom/domain';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LiveState } from '../api/core/LiveController';

export const appStarted = createAction('session/appStarted');
export const appStopped = createAction('session/appStopped');
/** The account is active: at launch, after sign-in or profile setup, or on reinstatement. */
export const memberActivated = createAction<{ memberId: string }>('session/memberActivated');
/** Follows each `memberActivated`: at sign-out, expiry, suspension, deletion or `appStopped`. */
export const memberDeactivated = createAction<{ memberId: string }>('session/memberDeactivated');
export const groupAccessRevoked = createAction<{ memberId: string; groupIds: string[] }>(
  'session/groupAccessRevoked',
);

interface SessionState {
  isRestoring: boolean;
  memberId: string | null;
  /** Undefined until the offline cache has been read. A null value is a deleted account. */
  account: LiveState<Account | null> | undefined;
  isPasskeyOffered: boolean;
  isWelcomeShown: boolean;
}

const initialState: SessionState = {
  isRestoring: true,
  memberId: null,
  account: undefined,
  isPasskeyOffered: false,
  isWelcomeShown: false,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    memberChanged: (_state, { payload: memberId }: PayloadAction<string | null>) => ({
      ...initialState,
      isRestoring: false,
      memberId,
    }),
    accountChanged: (state, { payload }: PayloadAction<LiveState<Account | null>>) => {
      if (state.account?.value?.status === 'onboarding') {
        state.isPasskeyOffered = true;
        state.isWelcomeShown = true;
      }
      state.account = payload;
    },
    welcomeRestored: (state) => {
      state.isWelcomeShown = true;
    },
    welcomeDismissed: (state) => {
      state.isWelcomeShown = false;
    },
    passkeyOfferDismissed: (state) => {
      state.isPasskeyOffered = false;
    },
  },
  extraReducers: (builder) => builder.addCase(appStopped, () => initialState),
  selectors: {
    selectSession: (state) => state,
    selectAccount: (state) => state.account?.value ?? null,
  },
});

export const sessionReducer = sessionSlice.reducer;
export const {
  memberChanged,
  accountChanged,
  passkeyOfferDismissed,
  welcomeDismissed,
  welcomeRestored,
} = sessionSlice.actions;
export const { selectSession, selectAccount } = sessionSlice.selectors;
