import type {Listing} from '../../core/model';
import {type Problem, toProblem} from '../../core/problem';
import {NO_FOOTAGE, StreamError} from '../../core/stream/failure';
import type {Call} from '../../vms/contract';
import {hideSecrets} from '../addresses';
import {mismatchWords, problemWords} from './words';

export type Subject = Call | 'clock' | 'live' | 'renditions' | 'snapshot at';

export interface Finding {
  subject: Subject;
  verdict: 'works' | 'absent' | 'wrong' | 'untried';
  text: string;
  /** It stops the app, or one of the jobs that this account has the right to do. */
  stopsApp?: boolean;
}

const NO_SIGN_IN = {loss: 'Nobody can sign in.', stopsApp: true};
const NO_VIDEO = {loss: 'Nobody can watch a camera.', stopsApp: true};
const NO_PLAYBACK = {loss: 'Nobody can play recordings.', stopsApp: true};

const LOSSES: Partial<Record<Subject, {loss: string; stopsApp?: boolean}>> = {
  login: {loss: 'Nothing else can be tried.', stopsApp: true},
  audit: NO_SIGN_IN,
  me: NO_SIGN_IN,
  refresh: {
    loss: 'A session stops working when its token expires.',
    stopsApp: true,
  },
  sites: NO_VIDEO,
  cameras: NO_VIDEO,
  live: {loss: 'No camera that was tried can be watched.', stopsApp: true},
  recordings: NO_PLAYBACK,
  playback: NO_PLAYBACK,
  clip: {loss: 'Nobody can save a clip.', stopsApp: true},
  ptzMove: {loss: 'Nobody can steer this camera.', stopsApp: true},
  ptzStop: {
    loss: 'The camera may still be moving. Check it now.',
    stopsApp: true,
  },
  presets: {loss: 'Users can steer, but see no presets.'},
  ssoConfig: {loss: 'Users sign in with a password only.'},
  logout: {loss: 'After a sign-out, the refresh token lives until it expires.'},
  snapshot: {
    loss: 'Tiles are black until video moves, Find a change is off, and iOS cannot save screenshots.',
  },
  'snapshot at': {
    loss: 'Find a change is off, and iOS cannot save stills of recordings.',
  },
};

const ABSENT_STATUSES = [404, 405, 501];

function problemOf(error: unknown): Problem {
  if (error instanceof StreamError) {
    return error.failure === NO_FOOTAGE
      ? {kind: 'noStream'}
      : error.failure.problem;
  }
  return toProblem(error);
}

/** A long message is cut short, so its last word may be only the start of a secret. */
const without = (text: string, secret: string): string =>
  text
    .replaceAll(secret, '…')
    .replace(/\S+$/, word => (word.includes(secret.slice(0, 8)) ? '…' : word));

/** Words what the check finds, and passes each finding on at once. */
export class Report {
  /** A server may repeat any of these in an error's message. */
  readonly secrets = new Set<string>();

  constructor(readonly add: (finding: Finding) => void) {}

  works = (subject: Subject, text: string): void =>
    this.add({subject, verdict: 'works', text});
  absent = (subject: Subject, text: string): void =>
    this.add({subject, verdict: 'absent', text});
  wrong = (subject: Subject, text: string, stopsApp = false): void =>
    this.add({subject, verdict: 'wrong', text, stopsApp});
  untried = (subject: Subject, text: string): void =>
    this.add({subject, verdict: 'untried', text});

  /** Runs one call's check. If that throws, the call has failed. */
  attempt<T>(
    subject: Subject,
    check: () => Promise<T>,
  ): Promise<T | undefined> {
    return check().catch(error => {
      this.failed(subject, error);
      return undefined;
    });
  }

  /** Checks several sites or cameras. The call itself has failed only if all of them do. */
  async attemptEach<Item extends {name: string}, T>(
    subject: Subject,
    items: Item[],
    check: (item: Item) => Promise<T>,
  ): Promise<T[]> {
    const results = await Promise.allSettled(items.map(check));
    const values = results.flatMap(result =>
      result.status === 'fulfilled' ? [result.value] : [],
    );
    results.forEach((result, index) => {
      if (result.status === 'rejected') {
        this.failed(subject, result.reason, {
          name: items[index]?.name,
          costsUsers: !values.length && index === items.length - 1,
        });
      }
    });
    return values;
  }

  failed(
    subject: Subject,
    error: unknown,
    {name, costsUsers = true}: {name?: string; costsUsers?: boolean} = {},
  ): void {
    const problem = problemOf(error);
    const prefix = name ? `${name}: ` : '';
    if (problem.kind === 'cancelled') {
      return this.untried(
        subject,
        `${prefix}The check ended before an answer came.`,
      );
    }
    const detail = [...this.secrets].reduce(without, problem.detail ?? '');
    const isAbsent =
      problem.kind === 'noSso' || ABSENT_STATUSES.includes(problem.status ?? 0);
    const cause = problemWords({...problem, detail: hideSecrets(detail)});
    const {loss = '', stopsApp = false} = (costsUsers && LOSSES[subject]) || {};
    this.add({
      subject,
      verdict: isAbsent ? 'absent' : 'wrong',
      text: `${prefix}${cause} ${loss}`.trim(),
      stopsApp,
    });
  }

  /** Reports each field of a list that could not be read. */
  mismatches(subject: Subject, listing: Listing<unknown>, name?: string): void {
    const {items, skipped, mismatches = []} = listing;
    if (mismatches.length) {
      const fields = mismatches.map(mismatchWords).join(' ');
      const outcome = skipped
        ? `The app leaves out ${skipped} of the entries.`
        : 'The app does without it.';
      this.wrong(
        subject,
        `${name ? `${name}: ` : ''}${fields} ${outcome}`,
        !items.length && LOSSES[subject]?.stopsApp,
      );
    }
  }
}
