import {createStore, del, get, set} from 'idb-keyval';
import type {Vault} from './contracts';

// A browser has no keychain. A database of its own stands in for one.
const keychain = createStore('keychain', 'items');

export const vault: Vault = {
  read: async () => (await get<string>('session', keychain)) ?? null,
  write: secret => set('session', secret, keychain),
  clear: () => del('session', keychain),
};
