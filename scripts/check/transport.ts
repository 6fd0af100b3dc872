import type {ReadableStream} from 'node:stream/web';
import {limits} from '../../core/limits';
import {ProblemError} from '../../core/problem';
import {callOf} from '../../vms/paths';
import {REQUEST_TIMEOUT_MS, type Transport} from '../../vms/transport';

/** The app streams a clip to disk. The check's lasts seconds, so it can be held in memory. */
const MOST_CLIP_BYTES = 200e6;

async function bodyOf(response: Response, mostBytes: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  const body = response.body as ReadableStream<Uint8Array> | null;
  for await (const chunk of body ?? []) {
    chunks.push(chunk);
    size += chunk.length;
    if (size > mostBytes) {
      throw new ProblemError('tooLarge', {detail: 'reply'});
    }
  }
  return Buffer.concat(chunks);
}

/** The app's transport for Node, which has no XMLHttpRequest. */
export const fetchTransport: Transport = async request => {
  const {url, method, json, binary, signal} = request;
  const timeoutMs = request.timeoutMs ?? REQUEST_TIMEOUT_MS;
  const timeout = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {
      method,
      headers: {
        ...(json !== undefined && {'Content-Type': 'application/json'}),
        ...request.headers,
      },
      // A redirect could carry the password to another host, or over plain http.
      redirect: method === 'POST' ? 'manual' : 'follow',
      body: JSON.stringify(json),
      signal: AbortSignal.any([timeout, signal ?? timeout]),
    });
    const bytes = await bodyOf(
      response,
      callOf(url)?.call === 'clip' ? MOST_CLIP_BYTES : limits.replyBytes,
    );
    return {
      status: response.status,
      url: response.url,
      text: binary && response.ok ? '' : new TextDecoder().decode(bytes),
      bytes: binary ? bytes : undefined,
      header: name => response.headers.get(name),
    };
  } catch (error) {
    if (error instanceof ProblemError) {
      throw error;
    }
    if (signal?.aborted) {
      throw new ProblemError('cancelled');
    }
    const {code = ''} = ((error as Error).cause ?? {}) as {code?: string};
    throw new ProblemError(
      /CERT|SIGNATURE/.test(code) ? 'certificate' : 'unreachable',
      {detail: timeout.aborted ? `none in ${timeoutMs / 1000} s` : code},
    );
  }
};
