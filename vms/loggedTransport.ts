import type {Log} from '../core/log';
import {toProblem} from '../core/problem';
import {originOf} from '../core/url';
import {callOf} from './paths';
import {isSuccess} from './replies';
import type {Transport} from './transport';

/** A stream's address may be signed in its path too, so only its origin is named. */
function nameOf(url: string): string {
  const known = callOf(url);
  return known
    ? `${known.call} ${known.id ?? ''}`.trim()
    : `stream from ${originOf(url)}`;
}

/** Logs the name of each failed call and how it failed, and nothing that it carried. */
export const loggedTransport =
  (transport: Transport, log: Log): Transport =>
  async request => {
    try {
      const reply = await transport(request);
      if (!isSuccess(reply.status)) {
        log.add(nameOf(request.url), `answered ${reply.status}`);
      }
      return reply;
    } catch (error) {
      const {kind} = toProblem(error);
      if (kind !== 'cancelled') {
        log.add(nameOf(request.url), kind);
      }
      throw error;
    }
  };
