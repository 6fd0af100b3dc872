import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';
import {tempFiles} from '../device/tempFiles';
import {makeMp4} from '../testing/mp4';
import {reachable, sent} from '../testing/native/network';
import {downloadClip} from './downloadClip';
import {SaveJob} from './saveJob';
import {SignedIn} from './session.test.kit';

async function serve(listener: RequestListener) {
  const server = createServer(listener).unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  reachable.add(origin);
  return origin;
}

test('a redirected download keeps the token on the server’s origin, and only there', async () => {
  const clip = makeMp4(2);
  const storage = await serve((_, reply) => reply.end(clip));
  const vms = await serve(({url}, reply) =>
    reply
      .writeHead(302, {location: url === '/export' ? storage : '/export'})
      .end(),
  );
  const account = new SignedIn();
  account.signIn(vms);
  const job = new SaveJob(
    {id: 'm1', type: 'video', cameraId: 'c1'},
    {},
    () => {},
  );

  const {lengthMs} = await downloadClip(
    {...account, tempFiles, countBytes() {}},
    job,
    {start: 0, end: 2000},
  );
  expect(lengthMs).toBe(2000);
  expect(sent.map(({origin, token}) => [origin, token])).toEqual([
    [vms, 'Bearer a0'],
    [vms, 'Bearer a0'],
    [storage, undefined],
  ]);
});
