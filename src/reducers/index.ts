import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';
import { pick } from 'es-toolkit/object/pick';
import { baseApi } from '../api/baseApi';
import { chatsReducer } from './chats.reducer';
import { connectivityReducer } from './connectivity.reducer';
import { draftsReducer } from './drafts.reducer';
import { outboxReducer } from './outbox.reducer';
import { publicSettingsReducer } from './publicSettings.reducer';
import { memberChanged, sessionReducer } from './session.reducer';
import { signInReducer } from './signIn.reducer';
import { uploadsReducer } from './uploads.reducer';
import { voiceReducer } from './voice.reducer';

const combinedReducer = combineReducers({
  [baseApi.reducerPath]: baseApi.reducer,
  chats: chatsReducer,
  connectivity: connectivityReducer,
  drafts: draftsReducer,
  outbox: outboxReducer,
  publicSettings: publicSettingsReducer,
  session: sessionReducer,
  signIn: signInReducer,
  uploads: uploadsReducer,
  voice: voiceReducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

/** Resets every slice that holds a member's data when the signed-in member changes. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  const isReset = state !== undefined && memberChanged.match(action);
  return combinedReducer(
    isReset ? pick(state, ['api', 'connectivity', 'publicSettings', 'signIn']) : state,
    action,
  );
}
