import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {boolean, object, string} from 'yup';
import type {User} from '../core/model';
import {tryParse} from '../core/tryParse';
import {persisted} from './persisted';
import {serverData} from './serverData';

interface Account {
  serverUrl: string;
  user: User;
}

interface AccountState {
  /** It is stored, so that the app opens offline. The tokens are in the keychain. */
  current: Account | null;
  /** A stored account counts as signed in only once its own tokens have been found. */
  status: 'signedOut' | 'expired' | 'signedIn';
}

const initialState: AccountState = {current: null, status: 'signedOut'};

/** The key under which one user of one server keeps things on this device. */
export const ownerOf = ({serverUrl, user}: Account): string =>
  `${serverUrl} ${user.id}`;

const accountOf = ({current, status}: AccountState): Account | null =>
  status === 'signedIn' ? current : null;

const slice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn(state, {payload}: PayloadAction<Account>) {
      state.current = payload;
      state.status = 'signedIn';
    },
    signedOut(state, {payload}: PayloadAction<{expired: boolean}>) {
      state.current = null;
      state.status = payload.expired ? 'expired' : 'signedOut';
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
    selectStoredAccount: state => state.current,
    selectAccount: accountOf,
    selectUser: state => accountOf(state)?.user,
    selectExpired: state => state.status === 'expired',
    selectOwner(state) {
      const account = accountOf(state);
      return account ? ownerOf(account) : '';
    },
  },
});

const storedAccount = object({
  serverUrl: string().required(),
  user: object({
    id: string().required(),
    displayName: string().default(''),
    role: string().default(''),
    canPtz: boolean().default(false),
    canPlayback: boolean().default(false),
    canDownload: boolean().default(false),
  }),
});

export const {signedIn, signedOut} = slice.actions;
export const accountReducer = persisted(
  slice,
  {current: stored => tryParse(storedAccount, stored)},
  {isReplacedBy: isAnyOf(signedIn, signedOut)},
);
export const {
  selectStoredAccount,
  selectAccount,
  selectUser,
  selectExpired,
  selectOwner,
} = slice.selectors;
