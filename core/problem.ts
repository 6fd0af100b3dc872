export type ProblemKind =
  // Reaching the server
  | 'unreachable'
  | 'certificate'
  | 'notCameraServer'
  | 'badReply'
  | 'noTimeZone'
  | 'tooLarge'
  | 'serverError'
  | 'forbidden'
  | 'notFound'
  | 'cancelled'
  // The session
  | 'wrongCredentials'
  | 'accountDisabled'
  | 'unauthorized'
  | 'sessionExpired'
  | 'noSso'
  | 'ssoFailed'
  // Video
  | 'badStream'
  | 'noStream'
  | 'slowLink'
  | 'noStills'
  | 'unsupportedVideo'
  // Saving
  | 'noFolderAccess'
  | 'noSpace'
  | 'brokenFile'
  | 'stalled'
  | 'interrupted'
  | 'noPicture'
  | 'noRecording'
  | 'liveSnapshotsOnly'
  | 'fileMissing'
  | 'notDeleted'
  | 'unexpected';

/** What a reply held where the app needs something else. It never holds a secret. */
export interface Mismatch {
  call: string;
  field: string;
  got: string;
  needed: string;
}

/** Something that went wrong, as plain data that can be stored and worded. */
export interface Problem {
  kind: ProblemKind;
  /** The server's own message, or what was too large. */
  detail?: string;
  status?: number;
  mismatch?: Mismatch;
}

export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(kind: ProblemKind, more: Omit<Problem, 'kind'> = {}) {
    super(more.detail ? `${kind}: ${more.detail}` : kind);
    this.problem = {kind, ...more};
  }
}

export const toProblem = (error: unknown): Problem =>
  error instanceof ProblemError
    ? error.problem
    : {
        kind: 'unexpected',
        detail: error instanceof Error ? error.message : String(error),
      };

export const isProblem = (error: unknown, ...kinds: ProblemKind[]): boolean =>
  kinds.includes(toProblem(error).kind);
