import {tryParse} from '../core/tryParse';
import {vault} from '../device/vault';
import type {Credentials} from '../vms/credentials';
import {credentialsSchema} from '../vms/schemas';
import type {Session} from '../vms/session';

/** A keychain that cannot be read means being signed out. */
export const readKeychain = (): Promise<Credentials | undefined> =>
  vault
    .read()
    .then(secret => tryParse(credentialsSchema, JSON.parse(secret ?? 'null')))
    .catch(() => undefined);

/** Keeps the keychain equal to the session, from now on. */
export function mirrorToKeychain({credentials}: Session): void {
  // In series, because an iOS write deletes the item and then adds it.
  let writing = Promise.resolve();
  const mirror = (): void => {
    const current = credentials.get();
    writing = writing
      .then(() =>
        current ? vault.write(JSON.stringify(current)) : vault.clear(),
      )
      // The session goes on in memory; the next launch asks for a sign-in.
      .catch(() => {});
  };
  credentials.subscribe(mirror);
  if (!credentials.get()) {
    mirror();
  }
}
