import {wait} from '../clock';
import {StreamRig} from './rig.test.kit';

test("no player starts until another tile's still has had time to be drawn", async () => {
  const rig = new StreamRig();
  const {clock, services} = rig;
  services.handover.begin();
  const {view} = rig.watch('c1');
  rig.watch('c2', {fetchStill: () => wait(clock, 90).then(() => true)});
  await clock.advance(110);
  expect(view().mount).toBeNull();
  await clock.advance(20);
  expect(view().mount).not.toBeNull();
});

test('a still that never comes holds no player back', async () => {
  const rig = new StreamRig();
  const {view} = rig.watch('c1', {fetchStill: () => new Promise(() => {})});
  await rig.clock.advance(100);
  expect(view().mount).not.toBeNull();
});

test('players that have waited start a few at a time, in order', async () => {
  const {clock, services} = new StreamRig();
  const tiles = [...Array(16).keys()];
  const started = [];
  services.handover.begin();
  tiles.forEach(tile => services.mounts.add(() => started.push(tile)));
  services.handover.end();
  expect(started).toEqual([0, 1, 2, 3]);
  await clock.advance(1);
  expect(started).toEqual(tiles);
});
