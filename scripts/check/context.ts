import type {Clock} from '../../core/clock';
import type {Auth} from '../../vms/auth';
import type {Call} from '../../vms/contract';
import type {Session} from '../../vms/session';
import type {Streams} from '../../vms/streams';
import type {HttpReply} from '../../vms/transport';
import type {Report} from './report';

/** What every part of the check works with. */
export interface Context {
  clock: Clock;
  session: Session;
  auth: Auth;
  streams: Streams;
  report: Report;
  /** The reply to the first request of each call, in the order that they were sent. */
  replies: Map<Call, Promise<HttpReply>>;
  /** It aborts when time is up or the user interrupts. */
  signal: AbortSignal;
  /** It aborts some seconds later, and ends the wait for a PTZ stop too. */
  lastSignal: AbortSignal;
}
