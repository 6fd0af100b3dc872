import {HOUR, MINUTE, SECOND} from '../../core/clock';
import {limits} from '../../core/limits';
import type {Mismatch, Problem, ProblemKind} from '../../core/problem';

const CAUSES: Partial<Record<ProblemKind, string>> = {
  unreachable: 'No whole answer came',
  certificate:
    'This computer does not trust the certificate. Name a private authority’s file in NODE_EXTRA_CA_CERTS',
  notCameraServer: 'That address answers, but not as a camera server',
  noSso: 'The server has no single sign-on',
  wrongCredentials: 'The username or the password is wrong',
  accountDisabled: 'The account is disabled',
  sessionExpired: 'The server refused the refresh token that it had just given',
  badReply: 'The answer is not what this call must give',
  badStream:
    'What came is not HLS video, or its address is missing or not https',
  noStream: 'The playlist holds no video, or has stopped growing',
  liveSnapshotsOnly:
    '"at" is ignored: a picture came for tomorrow, but the answer must be 404',
  brokenFile: 'What came is not a whole MP4 file with video in it',
};

export const mismatchWords = ({field, got, needed}: Mismatch): string =>
  `${field} is ${got}, but must be ${needed}.`;

export function problemWords({
  kind,
  status,
  detail,
  mismatch,
}: Problem): string {
  if (mismatch) {
    return mismatchWords(mismatch);
  }
  if (kind === 'tooLarge') {
    const entries = limits[detail as keyof typeof limits];
    return entries
      ? `The list has over ${entries} entries, which is the app’s limit.`
      : `The answer is over ${limits.replyBytes / 1e6} MB, which is the app’s limit.`;
  }
  const cause = status
    ? `The server answered ${status}`
    : (CAUSES[kind] ?? 'It failed');
  return detail ? `${cause} (${detail}).` : `${cause}.`;
}

export function durationWords(ms: number): string {
  if (ms < 2 * MINUTE) {
    return `${Number((ms / SECOND).toFixed(1))} s`;
  }
  return ms < 2 * HOUR
    ? `${Math.round(ms / MINUTE)} min`
    : `${Math.round(ms / HOUR)} h`;
}

export const countWords = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
