import {Buffer} from 'node:buffer';
import {EventEmitter} from 'node:events';
import {send} from '../network';
import {nativeTimer} from '../timers';

const events = new EventEmitter().setMaxListeners(0);
const aborts = new Map<number, () => void>();
let lastId = 0;

function abortRequest(id: number): void {
  aborts.get(id)?.();
  aborts.delete(id);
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
    const abort = send(
      {url, method, headers, body: body ?? undefined},
      {
        head: head =>
          events.emit('didReceiveNetworkResponse', [
            id,
            head.status,
            head.headers,
            url,
          ]),
        data: chunk => chunks.push(chunk),
        end(error) {
          if (!error) {
            const encoding = responseType === 'text' ? 'utf8' : 'base64';
            const data = Buffer.concat(chunks).toString(encoding);
            events.emit('didReceiveNetworkData', [id, data]);
          }
          complete(error);
        },
      },
    );
    aborts.set(id, () => {
      cancelTimeout?.();
      abort();
    });
  },
};
