/// <reference types="jest" />
import {format} from 'node:util';
import {type SpawnedStandIn, spawnStandIn} from '../../stand-in/spawn';
import {killApp, launchApp} from './app';
import {device, resetDevice} from './device';
import {reachable, sent} from './network';
import {enter, tap} from './screen';
import {installTimers} from './timers';

/**
 * Gives each test of a file a new phone, and one stand-in to them all. Any test
 * fails if the app crashes, complains, or asks a host that it was not told of.
 */
export function setUpPhone(): SpawnedStandIn {
  const server = {} as SpawnedStandIn;
  const complaints: string[] = [];

  beforeAll(async () => {
    Object.assign(server, await spawnStandIn({ptzVideo: false}));
    installTimers();
    for (const level of ['error', 'warn'] as const) {
      jest
        .spyOn(console, level)
        .mockImplementation((...args) => complaints.push(format(...args)));
    }
  });
  beforeEach(async () => {
    resetDevice();
    reachable.clear();
    reachable.add(server.url);
    await server.control.clearFaults();
    await server.control.clearLogs();
  });
  afterEach(async () => {
    await killApp();
    expect({
      strays: sent.splice(0).filter(({origin}) => !reachable.has(origin)),
      complaints: [...new Set(complaints.splice(0))],
      crashes: device.crashes,
    }).toEqual({strays: [], complaints: [], crashes: []});
  });
  afterAll(() => server.close());
  return server;
}

/**
 * For a file whose tests follow one player. A slow machine passes for a thin link,
 * and the player that starts on the small rendition is soon replaced.
 */
export function offerOneRendition(server: SpawnedStandIn): void {
  beforeAll(() => server.control.setFeatures({smallRendition: false}));
}

/** Launches the app and submits the form. */
export async function signIn(url: string, username: string): Promise<void> {
  launchApp();
  await enter('Server address', url);
  await enter('Username', username);
  await enter('Password', 'demo');
  await tap('Sign in');
}
