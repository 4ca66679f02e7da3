import type {
  ListenerEffectAPI,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { StoreServices } from '../api/StoreServices';
import type { RootState } from '../reducers';

export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;
export type AppThunk<TResult = void> = ThunkAction<
  TResult,
  RootState,
  StoreServices,
  UnknownAction
>;
export type AppStartListening = TypedStartListening<RootState, AppDispatch, StoreServices>;
export type AppListenerApi = ListenerEffectAPI<RootState, AppDispatch, StoreServices>;
