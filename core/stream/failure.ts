import {backoffDelay} from '../backoff';
import {MINUTE, SECOND} from '../clock';
import {type Problem, toProblem} from '../problem';

export type FailureKind =
  'token' | 'link' | 'server' | 'footage' | 'format' | 'decoder';

export interface Failure {
  kind: FailureKind;
  problem: Problem;
  /** The positions that will not play. Without them, the whole playlist is meant. */
  badSeconds?: {start: number; end: number};
}

/** A failure whose kind is known where it is thrown. */
export class StreamError extends Error {
  constructor(readonly failure: Failure) {
    super(failure.kind);
  }
}

/** The server has no video here: a playlist is empty, or a live one has stopped. */
export const NO_FOOTAGE: Failure = {
  kind: 'footage',
  problem: {kind: 'badStream'},
};
export const UNDECODABLE: Failure = {
  kind: 'format',
  problem: {kind: 'unsupportedVideo'},
};
/** Other players use all that the link can carry. */
export const NO_ROOM: Failure = {kind: 'link', problem: {kind: 'slowLink'}};

/** With these a working server says that it does not have what was asked for. */
const NO_SUCH_FOOTAGE = [400, 404, 410, 416];

export function classify(error: unknown): Failure {
  if (error instanceof StreamError) {
    return error.failure;
  }
  const problem = toProblem(error);
  if (problem.kind === 'unreachable') {
    // One camera's stream can be dead on a server that answers all else.
    return {kind: 'link', problem: {kind: 'noStream'}};
  }
  const missing = NO_SUCH_FOOTAGE.includes(problem.status ?? 0);
  return {kind: missing ? 'footage' : 'server', problem};
}

type RetryDelay = (earlierFailures: number, live: boolean) => number | null;

/** How long to wait before the next try. Null means that trying again cannot help. */
export const RETRY_DELAYS: Record<FailureKind, RetryDelay> = {
  token: failures => (failures ? backoffDelay(failures - 1) : 0),
  link: backoffDelay,
  server: backoffDelay,
  footage: (failures, live) => (live ? backoffDelay(failures) : null),
  format: () => null,
  decoder: failures => Math.min(30 * SECOND * 2 ** failures, 4 * MINUTE),
};
