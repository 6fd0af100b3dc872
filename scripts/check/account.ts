import {MINUTE, SECOND} from '../../core/clock';
import type {User} from '../../core/model';
import {fetchUser} from '../../vms/catalog';
import {expectSuccess} from '../../vms/replies';
import {serverTimeOf} from '../../vms/serverClock';
import type {Context} from './context';
import type {CheckOptions} from './options';
import {durationWords} from './words';

const SIGN_IN_CALLS = ['login', 'audit', 'me'];
const RIGHTS = {
  canPlayback: 'play recordings',
  canDownload: 'save clips',
  canPtz: 'steer',
} as const;

function tokenLife({session, clock}: Context): string {
  const left = (session.credentials.get()?.accessExpiresAt ?? 0) - clock.now();
  return durationWords(Math.ceil(left / SECOND) * SECOND);
}

function rightsOf(user: User): string {
  const held = Object.entries(RIGHTS).filter(
    ([right]) => user[right as keyof typeof RIGHTS],
  );
  return new Intl.ListFormat('en-GB').format([
    'watch',
    ...held.map(([, words]) => words),
  ]);
}

export async function checkSignIn(
  context: Context,
  {serverUrl, username, location}: CheckOptions,
  password: string,
): Promise<User | undefined> {
  const {auth, report, replies} = context;
  try {
    const user = await auth.signIn(
      serverUrl,
      {method: 'password', username, password},
      location,
    );
    report.works('login', `The access token lives ${tokenLife(context)}.`);
    report.works('audit', 'This sign-in was recorded.');
    report.works('me', `${user.displayName} may ${rightsOf(user)}.`);
    return user;
  } catch (error) {
    const sent = [...replies.keys()].filter(call =>
      SIGN_IN_CALLS.includes(call),
    );
    const last = sent.pop() ?? 'login';
    sent.forEach(call => report.works(call, 'It answered.'));
    report.failed(last, error);
    return undefined;
  }
}

export async function checkClock({
  session,
  clock,
  report,
  replies,
}: Context): Promise<void> {
  const reply = await replies.get('me');
  if (!reply || !serverTimeOf(reply)) {
    return report.absent(
      'clock',
      'Replies have no Date header, so a phone with a wrong clock misjudges the age of live video.',
    );
  }
  const skew = session.serverNow() - clock.now();
  const size = Math.round(Math.abs(skew) / SECOND) * SECOND;
  const words = size
    ? `The server is ${durationWords(size)} ${skew > 0 ? 'ahead of' : 'behind'} this computer.`
    : 'The server agrees with this computer to within a few seconds.';
  if (size > MINUTE) {
    report.wrong('clock', `${words} Saved evidence carries the server’s time.`);
  } else {
    report.works('clock', words);
  }
}

export const checkSso = ({auth, session, report}: Context): Promise<void> =>
  report.attempt('ssoConfig', async () => {
    const {clientId} = await auth.ssoConfig(session.serverUrl);
    report.works('ssoConfig', `The app’s client is "${clientId}".`);
    report.untried('ssoExchange', 'It needs a browser. Try it in the app.');
  });

export const checkRefresh = (context: Context): Promise<void> =>
  context.report.attempt('refresh', async () => {
    await context.session.renew();
    await fetchUser(context.session);
    context.report.works(
      'refresh',
      `The new token is accepted, and lives ${tokenLife(context)}.`,
    );
  });

export const checkSignOut = ({auth, replies, report}: Context): Promise<void> =>
  report.attempt('logout', async () => {
    auth.signOut();
    const reply = await replies.get('logout');
    if (reply) {
      expectSuccess(reply);
      report.works('logout', 'This session has ended.');
    }
  });
