import sample from '../e2e/stored-v1.json';
import {readStoredMedia} from './mediaReader';

const {items} = sample.media;

test('the items of version 1 open whole', () => {
  expect(readStoredMedia(items)).toEqual(items);
});

test('what an incomplete clip lacks is kept for a later Retry', () => {
  const recordings = [{start: 1, end: 9000, savedTo: 3000}];
  const clip = {...items[1], saveId: 's', recordings};
  expect(readStoredMedia([clip])).toEqual([clip]);
});

test('a corrupt detail does not cost its item, nor a corrupt item the list', () => {
  const spoilt = {...items[2], timeZone: 'Mars', recordings: [null]};
  expect(readStoredMedia([null, {id: 'x'}, spoilt, 7])).toEqual([items[2]]);
});
