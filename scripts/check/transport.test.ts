import {once} from 'node:events';
import {createServer} from 'node:http';
import {fetchTransport} from './transport';

test('a password is not sent on to where a redirect points', async () => {
  const paths = [];
  const server = createServer((request, reply) => {
    paths.push(request.url);
    reply
      .writeHead(paths.length > 1 ? 200 : 307, {location: '/elsewhere'})
      .end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {status} = await fetchTransport({
    method: 'POST',
    url: `http://127.0.0.1:${server.address().port}/auth/login`,
    json: {password: 'secret'},
  }).finally(() => server.close());
  expect([status, paths]).toEqual([307, ['/auth/login']]);
});
