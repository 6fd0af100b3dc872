import {
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {type SavedMedia, saveIdOf} from '../core/media/savedMedia';
import {readStoredMedia} from './mediaReader';
import {persisted} from './persisted';

const initialState: {items: SavedMedia[]} = {items: []};

/** A new save comes first, and a further part follows the parts before it. */
function withItem(items: SavedMedia[], item: SavedMedia): SavedMedia[] {
  if (items.some(({id}) => id === item.id)) {
    return items.map(other => (other.id === item.id ? item : other));
  }
  const place =
    items
      .map(
        other =>
          saveIdOf(other) === item.saveId && other.cameraId === item.cameraId,
      )
      .lastIndexOf(true) + 1;
  return [...items.slice(0, place), item, ...items.slice(place)];
}

/** Immer would visit each of thousands of items, so the list is read plain and handed back frozen. */
const plainItems = (state: typeof initialState): SavedMedia[] =>
  (original(state) ?? state).items;

const slice = createSlice({
  name: 'media',
  initialState,
  reducers: {
    mediaPut: (state, {payload}: PayloadAction<SavedMedia[]>) => ({
      items: freeze(payload.reduce(withItem, plainItems(state))),
    }),
    mediaRemoved: (state, {payload}: PayloadAction<string>) => ({
      items: freeze(plainItems(state).filter(({id}) => id !== payload)),
    }),
  },
  selectors: {selectAllMedia: state => state.items},
});

export const mediaReducer = persisted(slice, {items: readStoredMedia});
export const {mediaPut, mediaRemoved} = slice.actions;
export const {selectAllMedia} = slice.selectors;
