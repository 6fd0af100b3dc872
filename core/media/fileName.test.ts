import {fileNameOf} from './fileName';

const item = cameraName => ({
  type: 'image',
  cameraName,
  capturedAt: Date.UTC(2027, 0, 6, 1, 2, 3),
  timeZone: 'Asia/Tokyo',
});

test.each([
  ['Front Street', 'Front-Street'],
  ['Dock 1/2', 'Dock-1-2'],
  ['../x', 'x'],
  ['Fac\u0327ade', 'Façade'],
  ['倉庫 #2: 100%+', '倉庫-2-100'],
  ['***', 'camera'],
  ['a'.repeat(300), 'a'.repeat(48)],
])('%j is named safely, by the site’s time', (name, safe) => {
  expect(fileNameOf(item(name))).toBe(`cam-${safe}-20270106-100203.jpg`);
});

test('the longest name fits a file system, and a copy differs', () => {
  const long = {...item('𠮷'.repeat(300)), type: 'video'};
  expect(Buffer.byteLength(fileNameOf(long, 1000))).toBeLessThan(255);
  expect(fileNameOf(long, 2)).toMatch(/𠮷-20270106-100203-2\.mp4$/);
});
