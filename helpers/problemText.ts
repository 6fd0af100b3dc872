import {useCallback} from 'react';
import {limits} from '../core/limits';
import type {Problem, ProblemKind} from '../core/problem';
import {useText} from './text';

const english: Record<ProblemKind, string> = {
  unreachable: 'Server unreachable',
  certificate:
    "This device does not trust the server's certificate. Ask your administrator to install its certificate authority.",
  notCameraServer: 'That address answers, but it is not a camera server.',
  badReply: 'The server sent an answer that the app cannot read.',
  noTimeZone:
    "The server's recording times name no time zone, so the app cannot place them. Tell your administrator.",
  tooLarge: `{detail, select,
    sites {The server lists more than {sites, number} sites, which is more than the app can show.}
    camerasPerSite {This site has more than {camerasPerSite, number} cameras, which is more than the app can show.}
    segmentsPerQuery {This period has more than {segmentsPerQuery, number} recordings for one camera. Choose a shorter one.}
    other {The server's answer is over {replyMegabytes} MB, which is too large.}}`,
  serverError: 'The server reported an error ({status}).',
  forbidden: 'The server does not allow this for your account.',
  notFound: 'The server could not find this.',
  cancelled: 'Cancelled.',
  wrongCredentials: 'Wrong username or password',
  accountDisabled: 'Account disabled',
  unauthorized: 'The server did not accept your session.',
  sessionExpired: 'Session expired',
  noSso:
    'This server has no single sign-on, or the address is wrong. Check the address, or use your username and password.',
  ssoFailed: 'Single sign-on failed. {detail}',
  badStream: 'The server sent no playable video.',
  noStream: "This camera's video does not arrive.",
  slowLink: 'The connection is too slow for this video.',
  noStills: 'The server gives no still of this camera. Open it to see video.',
  unsupportedVideo: 'This device cannot decode the video.',
  noFolderAccess: 'Saving needs access to Downloads',
  noSpace: 'Not enough free space on this device.',
  brokenFile: 'The file arrived incomplete.',
  stalled: 'The download stalled.',
  interrupted: 'Saving was interrupted.',
  noPicture:
    'The server has no snapshot of this moment, and the picture could not be captured.',
  noRecording: 'No recording in this period.',
  liveSnapshotsOnly:
    'This server has snapshots of the present only, not of recordings.',
  fileMissing: 'The file is missing from Downloads.',
  notDeleted: 'The file could not be deleted.',
  unexpected: 'Something went wrong. {detail}',
};

const messages = {
  scope: 'problem',
  english: {
    ...english,
    mismatch: 'In “{call}”, {field} is {got}, but must be {needed}.',
  },
};
const numbers = {...limits, replyMegabytes: limits.replyBytes / 1e6};

const isRefusal = ({kind, status = 0}: Problem): boolean =>
  kind === 'forbidden' ||
  (kind === 'serverError' && status >= 400 && status < 500);

/** Words a problem. A refusal is given in the server's own words, if it has any. */
export function useProblemText(): (problem: Problem) => string {
  const say = useText(messages);
  return useCallback(
    problem => {
      const {kind, detail = '', status = 0, mismatch} = problem;
      if (detail && isRefusal(problem)) {
        return detail;
      }
      const text = say(kind in english ? kind : 'unexpected', {
        ...numbers,
        detail,
        status,
      }).trim();
      return mismatch ? `${text} ${say('mismatch', {...mismatch})}` : text;
    },
    [say],
  );
}
