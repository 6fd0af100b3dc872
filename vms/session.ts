import type {Cancel, Clock} from '../core/clock';
import {Log} from '../core/log';
import {Observable} from '../core/observable';
import {ProblemError, toProblem} from '../core/problem';
import {originOf} from '../core/url';
import type {Call} from './contract';
import type {Credentials} from './credentials';
import {Holds} from './holds';
import {type Paths, pathsOf} from './paths';
import {expectSuccess} from './replies';
import {ServerClock} from './serverClock';
import {TokenKeeper} from './tokenKeeper';
import type {HttpReply, HttpRequest, Transport} from './transport';

/**
 * Only the server's own origin gets this, because another host's CORS rules may
 * refuse the header. The phones' HTTP clients keep no cache for any host.
 */
const NO_STORE = {'Cache-Control': 'no-store'};

export interface SessionHooks {
  /** The server refused the refresh token. The session ends once this returns, so a last stop can still be sent. */
  expired(): void;
  /** The server answered 403, so the user's rights or sites may have changed. */
  forbidden(): void;
}

/** The signed-in server, its tokens, and every request that needs them. */
export class Session {
  readonly credentials: Observable<Credentials | null>;
  hooks: SessionHooks = {expired() {}, forbidden() {}};
  /** The last reply to each list call, with what was read from it. */
  readonly lastLists = new Map<
    Call,
    {url: string; text: string; listing: unknown}
  >();
  /** Changes at each sign-in and sign-out, so that late replies can be dropped. */
  private generation = 0;
  private readonly answers = new Observable(0);
  private readonly tokens: TokenKeeper;
  private serverClock: ServerClock;
  private readonly holds = new Holds();
  private knownPaths?: Paths;

  constructor(
    private readonly transport: Transport,
    readonly clock: Clock,
    private readonly log = new Log(clock),
  ) {
    this.serverClock = new ServerClock(clock);
    this.tokens = new TokenKeeper(transport, clock, log, () => {
      this.hooks.expired();
      this.end();
    });
    this.credentials = this.tokens.credentials;
  }

  begin(credentials: Credentials): void {
    this.reset();
    this.tokens.set(credentials);
  }

  /** Records whose the tokens are, so that they are never restored for another user. */
  identify(userId: string): void {
    this.credentials.update({userId});
  }

  end(): void {
    this.reset();
    this.tokens.set(null);
  }

  get serverUrl(): string {
    return this.tokens.current.serverUrl;
  }

  get paths(): Paths {
    return (this.knownPaths ??= pathsOf(this.serverUrl));
  }

  /** The time on the server's clock, which is the one footage is dated by. */
  serverNow = (): number => this.serverClock.now();

  isOwn(url: string): boolean {
    const {serverUrl} = this;
    // The prefix settles most cases, and spares a stop the parsing.
    return (
      url.startsWith(`${serverUrl}/`) || originOf(url) === originOf(serverUrl)
    );
  }

  /** The bearer header, for the server's own origin and for no other. */
  authorize(url: string): Record<string, string> {
    return this.isOwn(url)
      ? {Authorization: `Bearer ${this.tokens.current.accessToken}`}
      : {};
  }

  /** Sends in this tick with the token at hand, and never repeats a POST. */
  async sendNow(request: HttpRequest): Promise<HttpReply> {
    const reply = await this.send(request);
    // iOS drops every header on a redirect, even within the server's origin.
    const lostToken =
      reply.status === 401 &&
      request.method !== 'POST' &&
      reply.url !== request.url &&
      this.isOwn(request.url) &&
      this.isOwn(reply.url);
    return lostToken ? this.send({...request, url: reply.url}) : reply;
  }

  /** Makes an ordinary call. After a 401 it renews the token and tries once more. */
  async request(request: HttpRequest): Promise<HttpReply> {
    const {generation} = this;
    if (this.holds.released) {
      await this.holds.released;
      this.assertSame(generation);
    }
    return this.requestNow(request);
  }

  /** Like `request`, but never held back, because a user who steers needs the picture. */
  async requestNow(request: HttpRequest): Promise<HttpReply> {
    const reply = expectSuccess(
      await this.withToken(request.url, () => this.sendNow(request)),
    );
    if (this.isOwn(request.url)) {
      this.answers.set(this.answers.get() + 1);
    }
    return reply;
  }

  /** Calls `listener` after each ordinary call to the server that succeeds. */
  onAnswer(listener: () => void): Cancel {
    return this.answers.subscribe(listener);
  }

  /** Runs `attempt` with a live token, and again with a new one after a 401. */
  async withToken<Reply extends {status: number}>(
    url: string,
    attempt: () => Promise<Reply>,
  ): Promise<Reply> {
    const {generation} = this;
    if (!this.isOwn(url)) {
      return attempt();
    }
    if (this.clock.now() >= this.tokens.current.accessExpiresAt) {
      await this.renew();
    } else {
      this.tokens.renewIfDue();
    }
    const {accessToken} = this.tokens.current;
    let reply = await attempt();
    if (reply.status === 401) {
      this.assertSame(generation);
      await this.renew(accessToken);
      reply = await attempt();
    }
    if (reply.status === 403) {
      this.hooks.forbidden();
    }
    return reply;
  }

  /**
   * Gets a new token, unless `stale` has been replaced already. All callers
   * share one refresh. Only a refusal ends the session.
   *
   * A caller that cannot sit out a lost request gives `patienceMs`: once the
   * refresh is that old another is sent beside it, and the first token wins.
   */
  renew(stale?: string, patienceMs?: number): Promise<void> {
    return this.tokens.renew(stale, patienceMs);
  }

  /** Runs the reading of a reply. A failure is logged, and a late result dropped. */
  async reading<T>(call: Call, read: () => Promise<T>): Promise<T> {
    const {generation} = this;
    const value = await read().catch(error => {
      const {kind, mismatch} = toProblem(error);
      this.log.add(call, mismatch ? `${kind} in ${mismatch.field}` : kind);
      throw error;
    });
    this.assertSame(generation);
    return value;
  }

  /** Keeps ordinary calls waiting, so that urgent ones find a free connection. */
  holdBack(): Cancel {
    return this.holds.add();
  }

  private async send(request: HttpRequest): Promise<HttpReply> {
    const {generation} = this;
    const bearer = this.authorize(request.url);
    const reply = await this.transport({
      ...request,
      headers: {
        ...(bearer.Authorization && request.method !== 'POST' && NO_STORE),
        ...request.headers,
        ...bearer,
      },
    });
    this.assertSame(generation);
    if (bearer.Authorization) {
      this.serverClock.onReply(reply);
    }
    return reply;
  }

  private assertSame(generation: number): void {
    if (generation !== this.generation) {
      throw new ProblemError('cancelled');
    }
  }

  private reset(): void {
    this.generation++;
    this.knownPaths = undefined;
    this.lastLists.clear();
    this.serverClock = new ServerClock(this.clock);
  }
}
