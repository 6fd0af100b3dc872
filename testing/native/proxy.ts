import {once} from 'node:events';
import {createServer, request, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {reachable} from './network';

/** A server in front of `target` that answers some paths itself, for the length of `work`. */
export async function withProxy(
  target: string,
  answers: Record<string, (reply: ServerResponse) => unknown>,
  work: (origin: string) => Promise<void>,
): Promise<void> {
  const proxy = createServer((asked, reply) => {
    const {url = '', method, headers} = asked;
    const answer = answers[url];
    if (answer) {
      answer(reply);
      return;
    }
    const passed = request(target + url, {method, headers, agent: false}, got =>
      got.pipe(reply.writeHead(got.statusCode ?? 502, got.headers)),
    );
    asked.pipe(passed).on('error', () => reply.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  reachable.add(origin);
  try {
    await work(origin);
  } finally {
    proxy.close();
    proxy.closeAllConnections();
  }
}
