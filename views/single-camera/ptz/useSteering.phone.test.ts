import {fireEvent} from '@testing-library/react-native/pure';
import {Navigation} from 'react-native-navigation';
import {sent} from '../../../testing/native/network';
import {setUpPhone, signIn} from '../../../testing/native/phone';
import {
  eventually,
  front,
  seeControl,
  seeText,
  tap,
} from '../../../testing/native/screen';

const server = setUpPhone();

const TOUCH = {identifier: 0, pageX: 9, pageY: 9, locationX: 9, locationY: 9};

const commands = () => sent.flatMap(({url}) => url.split('/ptz/')[1] ?? []);

async function openPanel({online}: {online: boolean}): Promise<void> {
  await server.control.setUser('employee', {canPtz: true});
  await server.control.setOnline('c1', online);
  await signIn(server.url, 'employee');
  await tap(/^Main aisle, /);
  await tap('PTZ');
  await seeControl('Stop');
}

/** Puts a finger on an arrow, and never lifts it. */
function hold(arrow: string): void {
  const {props} = front().getByLabelText(arrow);
  if (props.onStartShouldSetResponder()) {
    props.onResponderGrant({nativeEvent: {changedTouches: [TOUCH]}});
  }
}

test('leaving the screen stops a camera whose arrow is still held', async () => {
  // The Mock warns of options for a closed screen, which both platforms ignore.
  jest.spyOn(Navigation, 'mergeOptions').mockImplementation();
  await openPanel({online: true});
  hold('Pan left');
  expect(commands()).toEqual(['move']);
  await tap('Back');
  await seeControl('Filter cameras');
  await eventually(() => expect(commands().at(-1)).toBe('stop'));
});

test('an offline camera is sent no command but Stop', async () => {
  await openPanel({online: false});
  fireEvent.press(await seeText('End of aisle'));
  front().getByLabelText('Pan right').props.onAccessibilityTap();
  hold('Pan left');
  await tap('Stop');
  expect(commands()).toEqual(['stop']);
});
