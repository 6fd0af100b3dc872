import {pathToFileURL} from 'node:url';
import {hideSecrets} from './addresses';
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
  ['--camera=rtsp://127.0.0.1/a?channel=1', /--camera takes NAME=SOURCE/],
  ['--camera=Gate=rtmp://127.0.0.1/a', /not an HLS or RTSP address/],
  ['--camera=Gate=rtsp://', /not an HLS or RTSP address/],
  ['--camera=Gate=missing.mp4', /"Gate".*no such file/],
  ['--colour', /Unknown option '--colour'/],
])('%s is refused', (arg, message) => {
  expect(() => readDemoOptions([arg])).toThrow(message);
});

const sourceOf = (text: string) =>
  readDemoOptions(['--camera', `Gate=${text}`]).cameras[0]?.url;

test('a video file is a source', () => {
  expect(sourceOf(` ${__filename} `)).toBe(pathToFileURL(__filename).href);
});

test.each([
  ['RTSP://admin:p@ss#1/?@127.0.0.1:554/a', 'p@ss#1/?'],
  ['rtsp://admin:p%40ss@127.0.0.1:554/a', 'p@ss'],
  ['rtsp://admin:100%@127.0.0.1:554/a', '100%'],
  ['rtsp://127.0.0.1:554/a?mail=a@b', ''],
])('%s has its password read as it was meant', (text, password) => {
  const url = new URL(sourceOf(text)!);
  expect([url.protocol, url.host, decodeURIComponent(url.password)]).toEqual([
    'rtsp:',
    '127.0.0.1:554',
    password,
  ]);
});

test.each([
  [['--camera', 'Gate=rtsp://admin:hunter2@']],
  [['--camera', 'Gate=admin:hunter2@127.0.0.1/a']],
  [['--camera', 'admin:hunter2@127.0.0.1/a?channel=1']],
  [['--camera', 'rtsp://admin:hunter2@127.0.0.1/a']],
  [['--camera', 'Back', 'gate=rtsp://admin:my hunter2@127.0.0.1/a']],
  [['rtsp://127.0.0.1/a?password=hunter2']],
])('the refusal of %j holds no password', args => {
  expect.assertions(1);
  try {
    readDemoOptions(args);
  } catch (error) {
    expect(hideSecrets((error as Error).message)).not.toContain('hunter2');
  }
});
