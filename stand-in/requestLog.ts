import type {FastifyInstance} from 'fastify';
import {Readable} from 'node:stream';
import type {CallName} from './calls';
import type {Rendition} from './footage/library';

export interface LoggedRequest {
  at: number;
  call: CallName;
  method: string;
  url: string;
  cameraId?: string;
  rendition?: Rendition;
  hasToken: boolean;
  /** Absent until the whole reply has left. */
  status?: number;
  /** Of the body. */
  bytes: number;
  /** The clock time at which a recorded segment or a snapshot begins. */
  footageAt?: number;
}

/** So that a demo left running does not grow without end. */
const MAX_ENTRIES = 200_000;

async function* counted(body: AsyncIterable<Buffer>, entry: LoggedRequest) {
  for await (const chunk of body) {
    entry.bytes += chunk.length;
    yield chunk;
  }
}

export function logRequests(app: FastifyInstance, log: LoggedRequest[]) {
  app.addHook('onRequest', async (request, reply) => {
    const {call} = request.routeOptions.config;
    if (!call) {
      return;
    }
    const {cameraId, rendition} = request.params as Partial<LoggedRequest>;
    const {method, url, headers} = request;
    request.logged = {
      at: Date.now(),
      call,
      method,
      url,
      cameraId,
      rendition,
      hasToken: !!headers.authorization,
      bytes: 0,
    };
    if (log.push(request.logged) > MAX_ENTRIES) {
      log.splice(0, MAX_ENTRIES / 2);
    }
    reply.header('cache-control', 'no-store');
    reply.raw.on('finish', () => (request.logged.status = reply.statusCode));
  });

  app.addHook(
    'onSend',
    async (
      {logged, raw},
      _reply,
      body: string | Buffer | Readable | undefined,
    ) => {
      if (!logged || !body || !raw.socket?.writable) {
        return body;
      }
      if (body instanceof Readable) {
        return Readable.from(counted(body, logged), {objectMode: false});
      }
      logged.bytes = Buffer.byteLength(body);
      return body;
    },
  );
}
