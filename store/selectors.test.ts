import {configureStore} from '@reduxjs/toolkit';
import {setHidden} from './cameraThunks';
import {reducers} from './rootReducer';
import {selectGrid} from './selectors';
import {serverData} from './serverData';
import {gridSizeChosen, pageChosen, siteChosen} from './view';

const listOf = (siteId: string, length: number) => ({
  endpointName: 'cameras',
  arg: siteId,
  value: {items: Array.from({length}, (_, n) => ({id: siteId + (n + 1)}))},
});

/** The grid after `actions`. Site a, the current one, has 20 cameras, and site b has 2. */
function gridAfter(...actions) {
  const store = configureStore({reducer: reducers});
  [
    serverData.util.upsertQueryEntries([listOf('a', 20), listOf('b', 2)]),
    siteChosen({id: 'a', name: 'Store'}),
    ...actions,
  ].forEach(store.dispatch);
  const {page, pages, cameras} = selectGrid(store.getState());
  return `${page} / ${pages}: ${cameras.map(({id}) => id).join(' ')}`;
}

test.each([
  [1, 20, '20 / 20: a20'],
  [4, 1, '1 / 5: a1 a2 a3 a4'],
  [4, 2, '2 / 5: a5 a6 a7 a8'],
  [9, 3, '3 / 3: a19 a20'],
])('with %d tiles, page %d is %s', (size, page, grid) => {
  expect(gridAfter(gridSizeChosen(size), pageChosen(page))).toBe(grid);
});

describe('a page past the last gives way to the last', () => {
  test('after a change of layout', () => {
    expect(gridAfter(pageChosen(5), gridSizeChosen(16))).toBe(
      '2 / 2: a17 a18 a19 a20',
    );
  });

  test('after a camera is hidden', () => {
    expect(
      gridAfter(gridSizeChosen(1), pageChosen(20), setHidden(['a3'], true)),
    ).toBe('19 / 19: a20');
  });
});

test('the grid holds only the current site’s cameras', () => {
  expect(gridAfter(siteChosen({id: 'b', name: 'Depot'}))).toBe('1 / 1: b1 b2');
});
