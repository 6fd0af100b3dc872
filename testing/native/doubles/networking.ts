import {Buffer} from 'node:buffer';
import {EventEmitter} from 'node:events';
import {URL} from 'node:url';
import {isAndroid} from '../device';
import {type Outgoing, send} from '../network';
import {nativeTimer} from '../timers';

const events = new EventEmitter().setMaxListeners(0);
const aborts = new Map<number, () => void>();
let lastId = 0;

function abortRequest(id: number): void {
  aborts.get(id)?.();
  aborts.delete(id);
}

/** iOS drops every header on a redirect. OkHttp drops only the token, and only for another origin. */
function redirected({url, headers = {}}: Outgoing, location: string): Outgoing {
  const target = new URL(location, url);
  const kept = Object.entries(headers).filter(
    ([name]) =>
      isAndroid &&
      (target.origin === new URL(url).origin || !/^authorization$/i.test(name)),
  );
  return {url: target.href, headers: Object.fromEntries(kept)};
}

/** The native module beneath React Native's own XMLHttpRequest. */
export default {
  addListener(name: string, listener: (args: unknown[]) => void) {
    events.on(name, listener);
    return {remove: () => events.off(name, listener)};
  },
  abortRequest,
  sendRequest(
    method: string,
    _trackingName: string,
    url: string,
    headers: Record<string, string>,
    body: string | null,
    responseType: 'text' | 'base64',
    _incremental: boolean,
    timeoutMs: number,
    onId: (id: number) => void,
  ): void {
    const id = ++lastId;
    const chunks: Buffer[] = [];
    const complete = (error?: string, timedOut = false): void => {
      abortRequest(id);
      events.emit('didCompleteNetworkResponse', [id, error, timedOut]);
    };
    onId(id);
    const cancelTimeout = timeoutMs
      ? nativeTimer(timeoutMs, () => complete('timeout', true))
      : undefined;
    const request = (outgoing: Outgoing): (() => void) =>
      send(outgoing, {
        head(head) {
          if (
            head.status >= 300 &&
            head.status < 400 &&
            head.headers.location
          ) {
            abort();
            abort = request(redirected(outgoing, head.headers.location));
          } else {
            events.emit('didReceiveNetworkResponse', [
              id,
              head.status,
              head.headers,
              outgoing.url,
            ]);
          }
        },
        data: chunk => chunks.push(chunk),
        end(error) {
          if (!error) {
            const encoding = responseType === 'text' ? 'utf8' : 'base64';
            const data = Buffer.concat(chunks).toString(encoding);
            events.emit('didReceiveNetworkData', [id, data]);
          }
          complete(error);
        },
      });
    let abort = request({url, method, headers, body: body ?? undefined});
    aborts.set(id, () => {
      cancelTimeout?.();
      abort();
    });
  },
};
