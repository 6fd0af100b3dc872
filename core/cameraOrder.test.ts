import {neighboursOf, nextOffline} from './cameraOrder';

/** A capital letter is an offline camera. */
const cameras = [...'aBcDe'].map(id => ({id, online: id >= 'a'}));

test.each([
  ['a', '', [undefined, 'B']],
  ['c', 'B', ['a', 'D']],
  ['c', 'cD', ['B', 'e']],
  ['D', 'e', ['c', undefined]],
  ['gone', '', [undefined, undefined]],
])('the neighbours of %s, with "%s" hidden', (id, hidden, ids) => {
  const {previous, next} = neighboursOf(id, cameras, new Set(hidden));
  expect([previous?.id, next?.id]).toEqual(ids);
});

test.each([
  [undefined, 'B'],
  ['B', 'D'],
  ['D', 'B'],
  ['e', 'B'],
])('the offline camera after %s is %s', (after, id) =>
  expect(nextOffline(cameras, after).id).toBe(id),
);
