import {readServerAddress, resolveUrl} from './url';

test.each([
  ['cameras.example.com', 'https://cameras.example.com'],
  ['  HTTPS://Cameras.Example.COM/  ', 'https://cameras.example.com'],
  [
    '\u200bcameras.example.com:8443/vms/\n',
    'https://cameras.example.com:8443/vms',
  ],
  ['vms:8443', 'https://vms:8443'],
  ['https://vms:443/?lang=en#/login', 'https://vms'],
  ['10.0.0.5', 'https://10.0.0.5'],
  ['[fd00::5]:8443', 'https://[fd00::5]:8443'],
  ['kamera.müller.de', 'https://kamera.xn--mller-kva.de'],
  ['http://LOCALHOST:8080', 'http://localhost:8080'],
  ['http://[::1]:8080/', 'http://[::1]:8080'],
])('%j is the address %s', (typed, url) => {
  expect(readServerAddress(typed)).toEqual({url});
});

test.each([
  [' ', 'empty'],
  ['not a url', 'malformed'],
  ['rtsp://vms', 'malformed'],
  ['https://', 'malformed'],
  ['http://cameras.example.com', 'insecure'],
  ['http://127.0.0.1.example.com', 'insecure'],
  ['me:secret@vms', 'credentials'],
])('%j is refused as %s', (typed, fault) => {
  expect(readServerAddress(typed)).toEqual({fault});
});

test('a stream address resolves as in a browser, and only if it is secure', () => {
  expect(resolveUrl('/hls/a?sig=YWI=', 'https://vms/api/')).toBe(
    'https://vms/hls/a?sig=YWI=',
  );
  expect(resolveUrl('hls/a', 'https://vms/api/')).toBe('https://vms/api/hls/a');
  expect(resolveUrl('http://cdn/a', 'https://vms/')).toBeNull();
});
