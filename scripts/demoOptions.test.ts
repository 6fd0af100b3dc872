import {readDemoOptions} from './demoOptions';

test('cameras keep their names, and addresses their queries', () => {
  const args = [
    '--no-open',
    '--port',
    '8080',
    '--camera',
    ' Auth A=B = http://127.0.0.1/a.m3u8?k=v',
  ];
  expect(readDemoOptions(args)).toEqual({
    help: false,
    open: false,
    port: 8080,
    cameras: [{name: 'Auth A=B', url: 'http://127.0.0.1/a.m3u8?k=v'}],
  });
});

test.each([
  ['--port=eighty', /--port takes a number/],
  ['--port=70000', /--port takes a number/],
  ['--camera=Auth=rtsp://127.0.0.1/a', /--camera takes NAME=URL/],
  ['--colour', /Unknown option '--colour'/],
])('%s is refused', (arg, message) => {
  expect(() => readDemoOptions([arg])).toThrow(message);
});
