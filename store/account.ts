import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {object, string} from 'yup';
import {tryParse} from '../core/tryParse';
import type {User} from '../core/model';
import {userSchema} from '../vms/schemas';
import {persisted} from './persisted';
import {serverData} from './serverData';

interface Account {
  serverUrl: string;
  user: User;
}

interface AccountState {
  /** Stored, so that the app opens offline. The tokens are in the keychain. */
  current: Account | null;
  expired: boolean;
}

const initialState: AccountState = {current: null, expired: false};

const slice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn(state, {payload}: PayloadAction<Account>) {
      state.current = payload;
      state.expired = false;
    },
    signedOut(state, {payload}: PayloadAction<{expired: boolean}>) {
      state.current = null;
      state.expired = payload.expired;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      serverData.endpoints.user.matchFulfilled,
      ({current}, {payload}) => {
        if (current?.user.id === payload.id) {
          current.user = payload;
        }
      },
    ),
  selectors: {
    selectAccount: state => state.current,
    selectUser: state => state.current?.user,
    selectExpired: state => state.expired,
    /** The key under which one user of one server keeps things on this device. */
    selectOwner: ({current}) =>
      current ? `${current.serverUrl} ${current.user.id}` : '',
  },
});

const accountSchema = object({
  serverUrl: string().required(),
  user: userSchema,
});

export const accountReducer = persisted(slice, {
  current: stored => tryParse(accountSchema, stored),
});
export const {signedIn, signedOut} = slice.actions;
export const {selectAccount, selectUser, selectExpired, selectOwner} =
  slice.selectors;
