import {type Clock, MINUTE, SECOND} from './clock';
import type {SignInLocation} from './model';

export const LOCATION_TIMEOUT_MS = 10 * SECOND;
export const OLDEST_READING_MS = MINUTE;

export type Reading =
  {lat: number; lon: number; accuracyM: number} | 'denied' | 'unknown';

export interface Locator {
  /** Asks for foreground access, if the user has not answered before. */
  askPermission(): Promise<boolean>;
  read(): Promise<Reading>;
}

/** One reading. The 10 s begin once the user has answered, and it never fails. */
export async function locate(
  locator: Locator,
  clock: Clock,
): Promise<SignInLocation> {
  const allowed = await locator.askPermission().catch(() => false);
  const reading = await new Promise<Reading>(resolve => {
    if (!allowed) {
      return resolve('denied');
    }
    const cancel = clock.after(LOCATION_TIMEOUT_MS, () => resolve('unknown'));
    locator
      .read()
      .then(resolve, () => resolve('unknown'))
      .finally(cancel);
  });
  return {
    ...(typeof reading === 'object'
      ? reading
      : {lat: null, lon: null, accuracyM: null}),
    permission: reading === 'denied' ? 'denied' : 'granted',
  };
}
