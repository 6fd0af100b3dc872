import {combineReducers} from '@reduxjs/toolkit';
import {signedOut} from './account';
import {mediaPut} from './media';
import {hiddenChanged} from './preferences';
import {reducers} from './rootReducer';
import {
  gridSizeChosen,
  pageChosen,
  playbackRequested,
  siteChosen,
} from './view';

const NO_VIEW = {site: null, gridSize: null, page: 1, playbackRequest: null};

const stateAfter = (...actions) =>
  actions.reduce(combineReducers(reducers), undefined);

test('the app starts with no account, site, preferences or media', () => {
  const {account, view, preferences, media} = stateAfter({type: 'launched'});
  expect(account.current).toBeNull();
  expect(view).toEqual(NO_VIEW);
  expect(preferences.hidden).toEqual({});
  expect(preferences.defaultGridSizes).toEqual({});
  expect(media.items).toEqual([]);
});

test.each([
  ['a sign-out', false],
  ['an expired session', true],
])('%s clears the view, and keeps media and hidden cameras', (_, expired) => {
  const still = {id: 'm1', owner: 'u1', type: 'image', status: 'done'};
  const {view, preferences, media} = stateAfter(
    siteChosen({id: 's1', name: 'Store'}),
    gridSizeChosen(9),
    pageChosen(2),
    playbackRequested({cameraId: 'c1'}),
    hiddenChanged({owner: 'u1', cameraIds: ['c2'], hidden: true}),
    mediaPut([still]),
    signedOut({expired}),
  );
  expect(view).toEqual(NO_VIEW);
  expect(preferences.hidden).toEqual({u1: ['c2']});
  expect(media.items).toEqual([still]);
});
