import {StyleSheet} from 'react-native';
import {chrome} from '../../helpers/theme';
import {leaveApp, returnToApp} from '../../testing/native/appState';
import {whileOffline} from '../../testing/native/connection';
import {players} from '../../testing/native/doubles/player';
import {sent} from '../../testing/native/network';
import {
  offerOneRendition,
  setUpPhone,
  signIn,
} from '../../testing/native/phone';
import {eventually, seeControl, tap} from '../../testing/native/screen';

const server = setUpPhone();
offerOneRendition(server);

/** The colours of the layers that fill a tile, from the bottom up. */
async function coloursOf(label: string) {
  const tile = await seeControl(label);
  return tile
    .findAll(({type}) => type === 'View')
    .map(({props}) => StyleSheet.flatten(props.style) ?? {})
    .filter(
      style => style.flex === 1 || (style.top === 0 && style.bottom === 0),
    )
    .flatMap(({backgroundColor}) => backgroundColor ?? []);
}

test('a tile is grey and dimmed while the device is offline', async () => {
  await signIn(server.url, 'employee');
  expect(await coloursOf('Tills, Live')).toEqual([chrome.well]);

  expect(await whileOffline(() => coloursOf('Tills, Offline'))).toEqual([
    chrome.grey,
    chrome.dim,
  ]);
});

test('a return from the background restarts an open camera, and not the grid behind it', async () => {
  await signIn(server.url, 'employee');
  await tap('Tills, Live');
  await seeControl('Open playback');
  await seeControl('Tills, Live');
  leaveApp();
  await eventually(() => expect(players.size).toBe(0));

  const before = sent.length;
  returnToApp();
  await eventually(() =>
    expect([...players].map(({playing}) => playing)).toContain(true),
  );
  const cameraIds = sent
    .slice(before)
    .flatMap(({url}) => url.match(/\/cameras\/(\w+)/)?.[1] ?? []);
  expect(new Set(cameraIds)).toEqual(new Set(['c2']));
  expect(players.size).toBe(1);
});
