import {isCameraFunction} from './cameraFunctions';

const asks = (name, index = 7) => isCameraFunction({id: 'p', name, index});

test.each([
  'Remote reboot',
  ' REMOTE  Reboot ',
  '94: Remote_reboot',
  'Preset 94 (Remote reboot)',
  'Auto-flip',
  'Back to origin',
  'Call patrol 1',
  'Call pattern 4',
  'One-touch Patrol',
  'Day mode',
  'Night mode (IR cut filter out)',
  'Day/Night Auto Mode',
  'Set manual limits',
  'Save manual limits',
  'Call OSD menu',
  'Stop a scan',
  'Start random scan',
  'Start panorama scan',
  'Wiper',
  'Flip (180°)',
])('%j is a function at any number', name => expect(asks(name)).toBe(true));

test.each([
  'Home',
  'Patrol car',
  'Night gate',
  'Scanner desk',
  'Menu board',
  '正门',
])('%j is a place, even at a reserved number', name =>
  expect(asks(name, 94)).toBe(false),
);

test.each(['', ' ', 'Preset 94', '94'])(
  'a preset called %j is a function only at a reserved number',
  name =>
    expect(
      [1, 33, 60, 94, 105, 106].filter(index => asks(name, index)),
    ).toEqual([33, 94, 105]),
);
