import {backoffDelay} from '../core/backoff';
import {type Clock, HOUR} from '../core/clock';
import type {Log} from '../core/log';
import {Observable} from '../core/observable';
import {ProblemError} from '../core/problem';
import {Timer} from '../core/timer';
import type {Credentials} from './credentials';
import {Renewal} from './renewal';
import type {Transport} from './transport';

/** Holds the session's tokens, and renews them before they expire. */
export class TokenKeeper {
  readonly credentials = new Observable<Credentials | null>(null);
  private readonly timer: Timer;
  private renewal?: Renewal;
  private failures = 0;

  constructor(
    private readonly transport: Transport,
    private readonly clock: Clock,
    private readonly log: Log,
    private readonly onRefused: () => void,
  ) {
    this.timer = new Timer(clock);
  }

  get current(): Credentials {
    const credentials = this.credentials.get();
    if (!credentials) {
      throw new ProblemError('cancelled');
    }
    return credentials;
  }

  /** Replaces the tokens, and gives up any renewal of the old ones. */
  set(credentials: Credentials | null): void {
    this.renewal?.cancel();
    this.renewal = undefined;
    this.failures = 0;
    this.timer.clear();
    if (credentials) {
      // The wait is capped, because a timer of more than 24 days fires at once.
      this.renewAfter(
        Math.min(credentials.renewAt - this.clock.now(), 24 * HOUR),
      );
    }
    this.credentials.set(credentials);
  }

  /** The timer does not count the time that a phone is asleep, so it can be late. */
  renewIfDue(): void {
    if (this.clock.now() >= this.current.renewAt && !this.failures) {
      this.renewAfter(0);
    }
  }

  async renew(
    stale = this.current.accessToken,
    patienceMs = Infinity,
  ): Promise<void> {
    if (stale !== this.current.accessToken) {
      return;
    }
    const renewal = (this.renewal ??= this.newRenewal());
    renewal.request(patienceMs);
    await renewal.done;
  }

  private newRenewal(): Renewal {
    return new Renewal(this.transport, this.clock, this.current, {
      renewed: credentials => {
        this.renewal = undefined;
        this.log.add('session', 'renewed');
        this.set({...credentials, userId: this.current.userId});
      },
      refused: () => {
        this.log.add('session', 'expired');
        this.onRefused();
      },
      failed: () => {
        this.renewal = undefined;
        this.log.add('session', 'could not be renewed');
        this.renewAfter(backoffDelay(this.failures++));
      },
    });
  }

  private renewAfter(delayMs: number): void {
    // A failure schedules its own retry, and a refusal calls `onRefused`.
    this.timer.set(Math.max(delayMs, 0), () => this.renew().catch(() => {}));
  }
}
