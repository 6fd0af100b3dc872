import type {Clock} from '../core/clock';
import type {SignInLocation, SsoConfig, SsoGrant} from '../core/model';
import {isProblem, ProblemError} from '../core/problem';
import {type Credentials, readCredentials} from './credentials';
import {pathsOf} from './paths';
import {errorBodyOf, expectSuccess, readReply} from './replies';
import {ssoConfigSchema} from './schemas';
import type {Session} from './session';
import type {HttpReply, Transport} from './transport';

export type Proof =
  | {method: 'password'; username: string; password: string}
  | {method: 'sso'; grant: SsoGrant};

/** A 401 from a router's or a proxy's own sign-in says nothing of the password. */
const isForeignChallenge = (reply: HttpReply): boolean =>
  (reply.text.trim() !== '' && !errorBodyOf(reply)) ||
  /^(basic|digest|ntlm|negotiate)/i.test(
    reply.header('WWW-Authenticate') ?? '',
  );

function explainRefusal(reply: HttpReply, {method}: Proof): void {
  const body = errorBodyOf(reply);
  if (reply.status === 403 && body?.code === 'account_disabled') {
    throw new ProblemError('accountDisabled');
  }
  if (
    [404, 405, 501].includes(reply.status) ||
    (reply.status === 401 && isForeignChallenge(reply))
  ) {
    throw new ProblemError('notCameraServer');
  }
  if (method === 'sso' && [400, 401].includes(reply.status)) {
    throw new ProblemError('ssoFailed', {detail: body?.message});
  }
  if (reply.status === 401) {
    throw new ProblemError('wrongCredentials');
  }
}

/** Before there is a session, junk means that the address is the wrong one. */
function fromCameraServer<T>(read: () => T): T {
  try {
    return read();
  } catch (error) {
    throw isProblem(error, 'badReply')
      ? new ProblemError('notCameraServer')
      : error;
  }
}

/** The calls that open and close a session. */
export class Auth {
  constructor(
    private readonly transport: Transport,
    private readonly clock: Clock,
    private readonly session: Session,
  ) {}

  async ssoConfig(serverUrl: string): Promise<SsoConfig> {
    const reply = await this.transport({url: pathsOf(serverUrl).ssoConfig});
    if (reply.status === 404) {
      throw new ProblemError('noSso');
    }
    return fromCameraServer(() =>
      readReply(ssoConfigSchema, expectSuccess(reply)),
    );
  }

  /** Begins the session and posts its one audit. The caller ends it on failure. */
  async signIn(
    serverUrl: string,
    proof: Proof,
    location: SignInLocation,
  ): Promise<void> {
    const credentials = await this.fetchCredentials(serverUrl, proof, location);
    this.session.begin(credentials);
    await this.session.request({
      method: 'POST',
      url: this.session.paths.audit,
      json: {
        userId: credentials.userId,
        at: new Date(this.clock.now()).toISOString(),
        ...location,
      },
    });
  }

  /** Ends the session at once. The server is told, but not waited for. */
  signOut(): void {
    const credentials = this.session.credentials.get();
    if (credentials) {
      const url = this.session.paths.logout;
      this.transport({
        method: 'POST',
        url,
        headers: this.session.authorize(url),
        json: {refreshToken: credentials.refreshToken},
      }).catch(() => {});
    }
    this.session.end();
  }

  private async fetchCredentials(
    serverUrl: string,
    proof: Proof,
    location: SignInLocation,
  ): Promise<Credentials> {
    const paths = pathsOf(serverUrl);
    const reply = await this.transport({
      method: 'POST',
      ...(proof.method === 'sso'
        ? {url: paths.ssoExchange, json: {...proof.grant, location}}
        : {
            url: paths.login,
            json: {
              username: proof.username,
              password: proof.password,
              location,
            },
          }),
    });
    explainRefusal(reply, proof);
    const origin = {serverUrl, authMethod: proof.method};
    return fromCameraServer(() =>
      readCredentials(expectSuccess(reply), origin, this.clock.now()),
    );
  }
}
