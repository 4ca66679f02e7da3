import type { EndReason } from '@clubroom/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { memberChanged } from './session.reducer';

type SessionEndReason = 'revoked' | 'suspended' | EndReason;

/** Outlives a change of member, because a launch link can arrive before the session is known. */
interface SignInState {
  linkSecret: string | null;
  /** The address of the invitation link that opened the app. */
  invitedEmail: string | null;
  /** Null if the member signed out on this device. */
  sessionEndReason: SessionEndReason | null;
}

const initialState: SignInState = { linkSecret: null, invitedEmail: null, sessionEndReason: null };

const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    signInLinkOpened: (state, { payload }: PayloadAction<string>) => {
      state.linkSecret = payload;
    },
    signInLinkClosed: (state) => {
      state.linkSecret = null;
    },
    joinLinkOpened: (state, { payload }: PayloadAction<string>) => {
      state.invitedEmail = payload;
    },
    sessionEnded: (state, { payload }: PayloadAction<SessionEndReason>) => {
      state.sessionEndReason = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(memberChanged, (state, { payload: memberId }) => {
      if (memberId === null) return;
      state.invitedEmail = null;
      state.sessionEndReason = null;
    }),
  selectors: { selectSignIn: (state) => state },
});

export const signInReducer = signInSlice.reducer;
export const { signInLinkOpened, signInLinkClosed, joinLinkOpened, sessionEnded } =
  signInSlice.actions;
export const { selectSignIn } = signInSlice.selectors;
