import type {
  StateFromReducersMapObject,
  ThunkAction,
  UnknownAction,
} from '@reduxjs/toolkit';
import {accountReducer} from './account';
import {mediaReducer} from './media';
import {preferencesReducer} from './preferences';
import {ptzReducer} from './ptz';
import {serverData} from './serverData';
import type {Services} from './services';
import {usageReducer} from './usage';
import {viewReducer} from './view';

export const reducers = {
  account: accountReducer,
  view: viewReducer,
  preferences: preferencesReducer,
  ptz: ptzReducer,
  media: mediaReducer,
  usage: usageReducer,
  serverData: serverData.reducer,
};

export type State = StateFromReducersMapObject<typeof reducers>;
export type Thunk<Result = void> = ThunkAction<
  Result,
  State,
  Services,
  UnknownAction
>;
