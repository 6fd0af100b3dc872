import {cleanupAsync, render} from '@testing-library/react-native/pure';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {View} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {
  ApplicationMock,
  mockNativeComponents,
} from 'react-native-navigation/Mock';
import {createApp} from '../../store/createApp';
import {launch} from '../../views/launch';
import {resetAppState} from './appState';
import {device} from './device';
import {players} from './doubles/player';
import {dropConnections} from './network';
import {dropTimers} from './timers';

mockNativeComponents();
Navigation.registerComponent('Closed', () => View);

export function launchApp(): void {
  render(<ApplicationMock entryPoint={() => launch(createApp())} />);
}

/** Ends the process without warning: nothing more is sent or stored. */
export async function killApp(): Promise<void> {
  const storage = new Map(device.storage);
  dropConnections();
  dropTimers();
  await cleanupAsync();
  await Navigation.setRoot({root: {component: {name: 'Closed'}}});
  await nextTurn();
  players.forEach(player => player.release());
  dropConnections();
  dropTimers();
  resetAppState();
  device.storage = storage;
}
