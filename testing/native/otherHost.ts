import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {reachable} from './network';

export const playlistOf = (segmentUrl: string): string =>
  `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${segmentUrl}\n`;

/** A stream host on another loopback origin, for the length of `work`. */
export async function withOtherHost(
  work: (origin: string) => Promise<void>,
): Promise<void> {
  const host = createServer(({url = ''}, reply) =>
    reply.end(url.endsWith('.m3u8') ? playlistOf('own.ts') : 'video'),
  );
  await once(host.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(host.address() as AddressInfo).port}`;
  reachable.add(origin);
  try {
    await work(origin);
  } finally {
    host.close();
    host.closeAllConnections();
  }
}
