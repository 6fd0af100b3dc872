import {SECOND} from '../core/clock';
import {limits} from '../core/limits';
import {ProblemError} from '../core/problem';

export interface HttpRequest {
  url: string;
  method?: 'GET' | 'POST';
  headers?: Record<string, string>;
  json?: unknown;
  /** Asks for `bytes`. Only an error then comes with `text`. */
  binary?: boolean;
  timeoutMs?: number;
  signal?: AbortSignal;
  onProgress?(loadedBytes: number): void;
}

export interface HttpReply {
  status: number;
  /** Where the reply came from, after redirects. */
  url: string;
  text: string;
  bytes?: Uint8Array;
  header(name: string): string | null;
}

/**
 * Sends in the same tick. Resolves for every status, and rejects with a
 * ProblemError when there is no whole reply.
 */
export type Transport = (request: HttpRequest) => Promise<HttpReply>;

export const REQUEST_TIMEOUT_MS = 15 * SECOND;

/** React Native puts the system's words for a failure in `responseText`. */
const CERTIFICATE_WORDS =
  /certificat|trust anchor|not verified|\b(SSL|TLS) error/i;

const LONGEST_ERROR_BYTES = 4096;

/** An error's body can hold the server's reason. Hermes has no TextDecoder to read it with. */
function errorText(status: number, bytes: Uint8Array): string {
  if (status < 400 || bytes.length > LONGEST_ERROR_BYTES) {
    return '';
  }
  const escaped = Array.from(
    bytes,
    byte => `%${byte.toString(16).padStart(2, '0')}`,
  );
  try {
    return decodeURIComponent(escaped.join(''));
  } catch {
    return '';
  }
}

/**
 * This uses XMLHttpRequest, because in the Android background fetch settles
 * through a timer that never fires.
 */
export const xhrTransport: Transport = request =>
  new Promise((resolve, reject) => {
    const {url, method = 'GET', json, binary, signal} = request;
    const timeoutMs = request.timeoutMs ?? REQUEST_TIMEOUT_MS;
    if (signal?.aborted) {
      throw new ProblemError('cancelled');
    }
    const xhr = new XMLHttpRequest();
    const settle = (): void => {
      clearTimeout(deadline);
      signal?.removeEventListener('abort', cancel);
    };
    const fail = (error: ProblemError): void => {
      settle();
      reject(error);
      xhr.abort();
    };
    const cancel = (): void => fail(new ProblemError('cancelled'));
    const giveUp = (): void => fail(new ProblemError('unreachable'));
    // iOS counts `xhr.timeout` from the last byte, so a trickle needs this too.
    const deadline = setTimeout(giveUp, timeoutMs);
    signal?.addEventListener('abort', cancel);

    xhr.open(method, url);
    xhr.timeout = timeoutMs;
    xhr.withCredentials = false;
    xhr.responseType = binary ? 'arraybuffer' : 'text';
    const headers = {
      ...(json !== undefined && {'Content-Type': 'application/json'}),
      ...request.headers,
    };
    for (const [name, value] of Object.entries(headers)) {
      xhr.setRequestHeader(name, value);
    }
    xhr.ontimeout = giveUp;
    xhr.onerror = () =>
      !binary && CERTIFICATE_WORDS.test(xhr.responseText)
        ? fail(new ProblemError('certificate'))
        : giveUp();
    xhr.onprogress = ({loaded, total}) => {
      request.onProgress?.(loaded);
      if (Math.max(loaded, total) > limits.replyBytes) {
        fail(new ProblemError('tooLarge', {detail: 'reply'}));
      }
    };
    xhr.onload = () => {
      settle();
      const replyHeaders = xhr.getAllResponseHeaders().toLowerCase();
      const bytes = binary ? new Uint8Array(xhr.response ?? 0) : undefined;
      resolve({
        status: xhr.status,
        url: xhr.responseURL || url,
        text: bytes ? errorText(xhr.status, bytes) : xhr.responseText,
        bytes,
        // A browser logs an error when asked for a header that it hides.
        header: name =>
          replyHeaders.includes(`${name.toLowerCase()}:`)
            ? xhr.getResponseHeader(name)
            : null,
      });
    };
    xhr.send(json === undefined ? null : JSON.stringify(json));
  });
