import {number, object, string} from 'yup';
import {vault} from '../device/vault';
import type {Credentials} from '../vms/credentials';
import type {BaseServices} from './baseServices';
import {retryingTask} from './retryingTask';

const storedCredentials = object({
  serverUrl: string().required(),
  userId: string().defined(),
  authMethod: string()
    .oneOf(['password', 'sso'] as const)
    .required(),
  accessToken: string().required(),
  refreshToken: string().required(),
  accessExpiresAt: number().required(),
  renewAt: number().required(),
});

export async function readKeychain(): Promise<
  Credentials | 'empty' | 'unreadable'
> {
  try {
    const secret = await vault.read().catch(() => vault.read());
    return secret === null
      ? 'empty'
      : storedCredentials.validateSync(JSON.parse(secret));
  } catch {
    return 'unreadable';
  }
}

/** Writes each change of the session to the keychain. Gives a function that writes it at once. */
export function mirrorToKeychain({
  session: {credentials},
  clock,
  log,
}: BaseServices): () => void {
  // Writes must not overlap, because an iOS write deletes the item and then adds it.
  const mirror = retryingTask(
    clock,
    () => {
      const current = credentials.get();
      return current ? vault.write(JSON.stringify(current)) : vault.clear();
    },
    () => log.add('storage', 'the keychain could not be written'),
  );
  credentials.subscribe(mirror);
  return mirror;
}
