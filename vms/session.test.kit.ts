import {HOUR, MINUTE} from '../core/clock';
import {FakeClock, settle} from '../testing/fakeClock';
import {Session} from './session';
import type {HttpReply, HttpRequest} from './transport';

export const SERVER = 'https://vms.example/api';

export interface Call extends HttpRequest {
  at: number;
  /** A `Content-Location` header stands for the address that a redirect led to. */
  reply(
    status: number,
    body?: unknown,
    headers?: Record<string, string>,
  ): Promise<void>;
  fail(error: Error): Promise<void>;
}

/** A session whose requests are answered by hand. */
export class SignedIn {
  readonly clock = new FakeClock();
  readonly calls: Call[] = [];
  readonly hooks = {expired: jest.fn(), forbidden: jest.fn()};
  readonly session = new Session(request => this.send(request), this.clock);
  onCall?: (call: Call) => void;
  private grants = 0;

  constructor() {
    this.session.hooks = this.hooks;
    this.signIn();
  }

  signIn(serverUrl = SERVER): void {
    const accessExpiresAt = this.clock.now() + HOUR;
    this.session.begin({
      serverUrl,
      authMethod: 'password',
      userId: 'u1',
      accessToken: 'a0',
      refreshToken: 'r0',
      accessExpiresAt,
      renewAt: accessExpiresAt - MINUTE,
    });
  }

  call(index: number): Call {
    const call = this.calls.at(index);
    if (!call) {
      throw new Error(`No call ${index} among ${this.calls.length}`);
    }
    return call;
  }

  get last(): Call {
    return this.call(-1);
  }

  get refreshes(): Call[] {
    return this.calls.filter(({url}) => url.endsWith('/auth/refresh'));
  }

  /** Answers a refresh from a server whose clock is `skewMs` ahead of ours. */
  grant(call: Call, {lifeMs = HOUR, skewMs = 0} = {}): Promise<void> {
    const now = this.clock.now() + skewMs;
    const count = ++this.grants;
    const tokens = {
      userId: 'u1',
      accessToken: `a${count}`,
      refreshToken: `r${count}`,
      accessExpiresAt: new Date(now + lifeMs).toISOString(),
    };
    return call.reply(200, tokens, {Date: new Date(now).toUTCString()});
  }

  private send(request: HttpRequest): Promise<HttpReply> {
    return new Promise((resolve, reject) => {
      const call: Call = {
        ...request,
        at: this.clock.now(),
        reply(status, body = '', headers = {}) {
          const text = typeof body === 'string' ? body : JSON.stringify(body);
          resolve({
            url: headers['Content-Location'] ?? request.url,
            status,
            text,
            header: name => headers[name] ?? null,
          });
          return settle();
        },
        fail(error) {
          reject(error);
          return settle();
        },
      };
      this.calls.push(call);
      this.onCall?.(call);
    });
  }
}
