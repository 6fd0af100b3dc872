import {AccessibilityInfo} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {Navigation} from 'react-native-navigation';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import {isAndroid} from '../../testing/native/device';
import {setUpPhone, signIn} from '../../testing/native/phone';
import {
  eventually,
  front,
  openTab,
  seeControl,
  seeText,
  tap,
} from '../../testing/native/screen';
import {nativeDelay} from '../../testing/native/timers';
import {BARS_SHOWN_MS} from './useFadingBars';

const server = setUpPhone();
Object.assign(initialWindowMetrics.frame, {width: 844, height: 390});
const [, setScreenReader] = AccessibilityInfo.addEventListener.mock.calls.find(
  ([event]) => event === 'screenReaderChanged',
);

const commands = [];
// The options are copied, because the navigator's Mock goes on merging into them.
Navigation.events().registerCommandListener((name, {options, layout}) =>
  commands.push({
    name,
    options: JSON.parse(JSON.stringify(options ?? layout?.data?.options ?? {})),
  }),
);
const systemBars = visible => ({
  statusBar: {visible},
  navigationBar: {visible},
  layout: {autoHideHomeIndicator: !visible},
});
const merged = options => ({name: 'mergeOptions', options});
const withTabs = visible =>
  merged({...systemBars(visible), bottomTabs: {visible, animate: false}});

test('hides the system’s bars through the navigator, and never shows tabs over a pushed screen', async () => {
  if (!isAndroid) {
    // The navigator warns of this once, though its iOS code implements it and offers no other way.
    console.warn.mockImplementationOnce(text =>
      expect(text).toMatch(/^toggling bottomTabs visibility is deprecated/),
    );
  }
  await signIn(server.url, 'employee');
  await eventually(() => expect(commands.at(-1)).toEqual(withTabs(false)));
  expect(
    commands.find(({name}) => name === 'setDefaultOptions').options,
  ).toMatchObject({
    navigationBar: {drawBehind: false},
  });

  commands.length = 0;
  await tap(/^Tills, /);
  await eventually(() => expect(commands).toHaveLength(3));
  expect(commands).toEqual([
    withTabs(true),
    {
      name: 'push',
      options: expect.objectContaining({
        bottomTabs: {visible: false},
        navigationBar: {drawBehind: true},
      }),
    },
    merged(systemBars(false)),
  ]);

  await tap('Show controls');
  await eventually(() =>
    expect(commands.at(-1)).toEqual(merged(systemBars(true))),
  );
});

test('gives the tabs back when a notice takes the place of faded playback', async () => {
  await signIn(server.url, 'employee');
  await openTab('playback');
  await tap('Last hour');
  await eventually(() => expect(commands.at(-1)).toEqual(withTabs(false)));
  await server.control.setUser('employee', {canPlayback: false});
  await seeText(/cannot view recordings/);
  await eventually(() => expect(commands.at(-1)).toEqual(withTabs(true)));
  await server.control.setUser('employee', {canPlayback: true});
});

test('keeps the bars while the timeline is dragged, when the screen hears of no touch', async () => {
  await signIn(server.url, 'employee');
  await openTab('playback');
  await tap('Last hour');
  let detector = await seeControl('Timeline');
  while (detector.type !== GestureDetector) {
    detector = detector.parent;
  }
  const {handlers} = detector.props.gesture
    .toGestureArray()
    .find(({handlerName}) => handlerName === 'PanGestureHandler');
  handlers.onStart({x: 100});
  await nativeDelay(BARS_SHOWN_MS + 500);
  expect(front().queryAllByLabelText('Show controls')).toHaveLength(0);
  handlers.onEnd();
  await seeControl('Show controls');
});

test('brings the bars back for a screen reader, and keeps them', async () => {
  await signIn(server.url, 'employee');
  await seeControl('Show controls');
  setScreenReader(true);
  await eventually(() => expect(commands.at(-1)).toEqual(withTabs(true)));
  await nativeDelay(BARS_SHOWN_MS + 500);
  expect(commands.at(-1)).toEqual(withTabs(true));
  expect(front().queryAllByLabelText('Next page')).toHaveLength(1);
  setScreenReader(false);
});
