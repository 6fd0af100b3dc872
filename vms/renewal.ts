import type {Clock} from '../core/clock';
import {ProblemError} from '../core/problem';
import {bodies} from './contract';
import {type Credentials, readCredentials} from './credentials';
import {pathsOf} from './paths';
import {expectSuccess} from './replies';
import type {Transport} from './transport';

const REFUSALS = [400, 401, 403];
const MOST_REFRESHES_OPEN = 3;

/** One of these is called, once, before those who wait for `done` hear. */
export interface RenewalListener {
  renewed(credentials: Credentials): void;
  refused(): void;
  failed(): void;
}

/** The wait for one new token, shared by all callers and all its requests. */
export class Renewal {
  private open = 0;
  private lastSentAt = 0;
  private refused = false;
  private over = false;
  private succeed = (): void => {};
  private fail = (_error: unknown): void => {};
  readonly done = new Promise<void>((resolve, reject) => {
    this.succeed = resolve;
    this.fail = reject;
  });

  constructor(
    private readonly transport: Transport,
    private readonly clock: Clock,
    private readonly stale: Credentials,
    private readonly listener: RenewalListener,
  ) {}

  /** Sends the refresh, and another beside it once it is `patienceMs` old. */
  request(patienceMs: number): void {
    const overdue =
      this.clock.now() - this.lastSentAt >= patienceMs &&
      this.open < MOST_REFRESHES_OPEN &&
      !this.refused;
    if (this.open === 0 || overdue) {
      void this.refresh();
    }
  }

  cancel(): void {
    this.over = true;
    this.fail(new ProblemError('cancelled'));
  }

  private async refresh(): Promise<void> {
    const {stale, clock} = this;
    this.open++;
    this.lastSentAt = clock.now();
    let renewed: Credentials;
    try {
      const reply = await this.transport({
        method: 'POST',
        url: pathsOf(stale.serverUrl).refresh,
        json: bodies.refresh(stale),
      });
      this.refused ||= REFUSALS.includes(reply.status);
      renewed = readCredentials(expectSuccess(reply), stale, clock.now());
    } catch (error) {
      // A second request is refused where the first has used the token up, so
      // the outcome waits for all of them.
      if (--this.open === 0 && !this.over) {
        this.over = true;
        this.fail(this.refused ? new ProblemError('sessionExpired') : error);
        this.listener[this.refused ? 'refused' : 'failed']();
      }
      return;
    }
    if (!this.over) {
      this.over = true;
      this.succeed();
      this.listener.renewed(renewed);
    }
  }
}
