import type {Clock} from '../core/clock';
import type {SignInLocation, SsoConfig, SsoGrant, User} from '../core/model';
import {ProblemError, toProblem} from '../core/problem';
import {fetchUser} from './catalog';
import {bodies, replies} from './contract';
import {type Credentials, readCredentials, SIGN_IN_CALLS} from './credentials';
import {pathsOf} from './paths';
import {
  errorBodyOf,
  expectSuccess,
  fieldsOf,
  isObject,
  jsonOf,
} from './replies';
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
  if (reply.status === 403 && body?.accountDisabled) {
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

/** Before there is a session, a reply that is no JSON object means that the address is wrong. */
function fromCameraServer<T>(reply: HttpReply, read: () => T): T {
  expectSuccess(reply);
  try {
    return read();
  } catch (error) {
    throw isObject(jsonOf(reply))
      ? error
      : new ProblemError('notCameraServer', {
          mismatch: toProblem(error).mismatch,
        });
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
    return fromCameraServer(reply, () =>
      replies.ssoConfig(fieldsOf('ssoConfig', reply)),
    );
  }

  /** Begins the session and posts its one audit. The caller ends it on failure. */
  async signIn(
    serverUrl: string,
    proof: Proof,
    location: SignInLocation,
  ): Promise<User> {
    const {session, clock} = this;
    const credentials = await this.fetchCredentials(serverUrl, proof, location);
    session.begin(credentials);
    // The audit goes first where it can, because the server may refuse the session on it.
    const askedFirst = credentials.userId
      ? undefined
      : await fetchUser(session);
    await session.request({
      method: 'POST',
      url: session.paths.audit,
      json: bodies.audit(
        askedFirst?.id ?? credentials.userId,
        clock.now(),
        location,
      ),
    });
    const user = askedFirst ?? (await fetchUser(session));
    session.identify(user.id);
    return user;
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
        json: bodies.refresh(credentials),
      }).catch(() => {});
    }
    this.session.end();
  }

  private async fetchCredentials(
    serverUrl: string,
    proof: Proof,
    location: SignInLocation,
  ): Promise<Credentials> {
    const reply = await this.transport({
      method: 'POST',
      url: pathsOf(serverUrl)[SIGN_IN_CALLS[proof.method]],
      json:
        proof.method === 'sso'
          ? bodies.ssoExchange(proof.grant, location)
          : bodies.login(proof.username, proof.password, location),
    });
    explainRefusal(reply, proof);
    const origin = {serverUrl, authMethod: proof.method};
    return fromCameraServer(reply, () =>
      readCredentials(reply, origin, this.clock.now()),
    );
  }
}
