import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { AppServices } from './createAppServices';
import type { RootState } from './rootReducer';

export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;

/** What a module of `listeners/` receives to connect events to services. */
export interface ListenerContext {
  startListening: TypedStartListening<RootState, AppDispatch>;
  dispatch: AppDispatch;
  getState: () => RootState;
  services: AppServices;
}
