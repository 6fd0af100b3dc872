import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {setTimeout as sleep} from 'node:timers/promises';
import type {CallName} from './calls';

/** With `after`, the server acts first and the fault strikes the reply. */
export type Fault =
  | {kind: 'slow'; ms: number; after?: boolean}
  | {kind: 'hang' | 'drop'; after?: boolean}
  | {kind: 'status'; status: number; body?: unknown}
  | {kind: 'junk'; body?: unknown};

/** These spoil the body of a clip. */
export type ClipFault = {kind: 'cut' | 'stall' | 'empty' | 'noLength'};

export interface FaultScope {
  /** Only the next so many calls. */
  times?: number;
  cameraId?: string;
}

export interface FaultRule extends FaultScope {
  call: CallName | '*';
  fault: Fault | ClipFault;
}

declare module 'fastify' {
  interface FastifyRequest {
    fault?: Fault | ClipFault;
  }
}

const JUNK = '<html><body><h1>It works!</h1></body></html>';
const never = () => new Promise<never>(() => {});

function takeFault(rules: FaultRule[], {logged}: FastifyRequest) {
  const rule = rules.find(
    ({call, cameraId, times}) =>
      (call === '*' || call === logged.call) &&
      (!cameraId || cameraId === logged.cameraId) &&
      times !== 0,
  );
  if (rule?.times) {
    rule.times--;
  }
  return rule?.fault;
}

const answer = (reply: FastifyReply, status: number, body: unknown) =>
  reply
    .code(status)
    .type(typeof body === 'string' ? 'text/html' : 'application/json')
    .send(typeof body === 'string' ? body : JSON.stringify(body));

async function strike({fault, raw}: FastifyRequest, reply: FastifyReply) {
  switch (fault?.kind) {
    case 'slow':
      return sleep(fault.ms, undefined, {ref: false});
    case 'hang':
      return never();
    case 'drop':
      // A browser silently repeats a request whose connection closes with no byte sent.
      raw.socket.end('dropped');
      return never();
    case 'status':
      return answer(
        reply,
        fault.status,
        fault.body ?? {
          code: 'fault',
          message: `The server answered ${fault.status}`,
        },
      );
    case 'junk':
      return answer(reply, 200, fault.body ?? JUNK);
  }
}

const strikesAfter = ({fault}: FastifyRequest) =>
  fault && 'after' in fault && fault.after;

export function injectFaults(
  app: FastifyInstance,
  state: {faults: FaultRule[]},
) {
  // The body has been read by now, so a delayed call acts even if its client has left.
  app.addHook('preValidation', async (request, reply) => {
    request.fault = request.logged && takeFault(state.faults, request);
    if (!strikesAfter(request)) {
      await strike(request, reply);
    }
  });
  app.addHook('onSend', async (request, reply) => {
    if (strikesAfter(request)) {
      await strike(request, reply);
    }
  });
}
