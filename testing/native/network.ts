import {Buffer} from 'node:buffer';
import http from 'node:http';
import {URL} from 'node:url';
import {device} from './device';
import {nativeTimer} from './timers';

export interface Outgoing {
  url: string;
  method?: string;
  headers?: Record<string, string>;
  body?: string;
}

export interface Head {
  status: number;
  headers: http.IncomingHttpHeaders;
}

interface Receiver {
  head(head: Head): void;
  data(chunk: Buffer): void;
  end(error?: string): void;
}

/** Every request of every library, whether or not it was let out. */
export const sent: {url: string; origin: string; token?: string}[] = [];
/** The servers that the test runs. Nothing else is ever connected to. */
export const reachable = new Set<string>();

const open = new Set<() => void>();

/** The phone's one way out. Any https server has an untrusted certificate. */
export function send(
  {url, method = 'GET', headers = {}, body}: Outgoing,
  receiver: Receiver,
): () => void {
  const {origin, protocol} = new URL(url);
  const [, token] =
    Object.entries(headers).find(([name]) => /^authorization$/i.test(name)) ??
    [];
  sent.push({url, origin, token});
  if (protocol === 'https:' || !reachable.has(origin)) {
    return nativeTimer(0, () =>
      receiver.end(
        protocol === 'https:' ? device.tlsFailure : 'Failed to connect',
      ),
    );
  }

  const abort = (): void => {
    open.delete(abort);
    request.destroy();
  };
  const end = (error?: Error): void => {
    if (open.delete(abort)) {
      receiver.end(error?.message);
    }
  };
  const request = http.request(url, {method, headers, agent: false}, reply => {
    receiver.head({status: reply.statusCode ?? 0, headers: reply.headers});
    reply.on('data', chunk => open.has(abort) && receiver.data(chunk));
    reply.on('end', end).on('error', end);
  });
  open.add(abort);
  request.on('error', end).end(body);
  return abort;
}

/** A whole reply, for the doubles of libraries that have a client of their own. */
export const load = (outgoing: Outgoing): Promise<Head & {text: string}> =>
  new Promise((resolve, reject) => {
    const chunks: Buffer[] = [];
    let head: Head;
    send(outgoing, {
      head: arrived => (head = arrived),
      data: chunk => chunks.push(chunk),
      end: error =>
        error
          ? reject(new Error(error))
          : resolve({...head, text: Buffer.concat(chunks).toString()}),
    });
  });

/** As when the process ends: nobody hears of it. */
export const dropConnections = (): void => open.forEach(abort => abort());
