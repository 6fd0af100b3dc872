import {type Cancel, type Clock, SECOND} from './clock';
import {wallClock} from './zonedTime';

/** Bytes by local day, such as `2027-01-06`. */
export type UsageDays = Record<string, number>;

const COMMIT_AFTER_MS = 2 * SECOND;

export const localDay = (at: number): string => wallClock(at, undefined).day;

export const monthTotal = (days: UsageDays, today: string): number =>
  Object.entries(days)
    .filter(([day]) => day.slice(0, 7) === today.slice(0, 7))
    .reduce((sum, [, bytes]) => sum + bytes, 0);

/** Gathers the many small counts of the players, and hands them on in batches. */
export class UsageCounter {
  private bytes = 0;
  private day = '';
  private cancelTimer?: Cancel;

  constructor(
    private readonly clock: Clock,
    private readonly commit: (day: string, bytes: number) => void,
  ) {}

  add = (bytes: number): void => {
    const day = localDay(this.clock.now());
    if (day !== this.day) {
      this.flush();
      this.day = day;
    }
    this.bytes += bytes;
    this.cancelTimer ??= this.clock.after(COMMIT_AFTER_MS, this.flush);
  };

  flush = (): void => {
    const bytes = Math.round(this.bytes);
    this.cancelTimer?.();
    this.cancelTimer = undefined;
    this.bytes = 0;
    if (bytes > 0) {
      this.commit(this.day, bytes);
    }
  };
}
