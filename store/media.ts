import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {mixed, number, object, string} from 'yup';
import {tryParseEach} from '../core/tryParse';
import type {SavedMedia} from '../core/media/savedMedia';
import type {Problem} from '../core/problem';
import {isKnownZone} from '../core/zonedTime';
import {persisted} from './persisted';

const initialState: {items: SavedMedia[]} = {items: []};

const slice = createSlice({
  name: 'media',
  initialState,
  reducers: {
    mediaAdded(state, {payload}: PayloadAction<SavedMedia>) {
      state.items.unshift(payload);
    },
    mediaChanged(
      state,
      {payload}: PayloadAction<Partial<SavedMedia> & {id: string}>,
    ) {
      Object.assign(
        state.items.find(({id}) => id === payload.id) ?? {},
        payload,
      );
    },
    mediaForgotten(state, {payload}: PayloadAction<string>) {
      state.items = state.items.filter(({id}) => id !== payload);
    },
  },
  selectors: {selectAllMedia: state => state.items},
});

const time = number().min(0).max(8e15);
const itemSchema = object({
  id: string().required(),
  owner: string().required(),
  type: string()
    .oneOf(['image', 'video'] as const)
    .required(),
  cameraId: string().required(),
  cameraName: string().default(''),
  capturedAt: time.required(),
  endsAt: time,
  footageMs: time,
  partialUri: string(),
  timeZone: string().transform(zone => (isKnownZone(zone) ? zone : undefined)),
  status: string()
    .oneOf(['pending', 'downloading', 'done', 'failed'] as const)
    .required(),
  bytes: number().default(0),
  progress: number().nullable().default(null),
  fileName: string(),
  fileUri: string(),
  thumbnailUri: string(),
  problem: mixed<Problem>(),
});

/** What was still being saved when the app last ran will never finish. */
const settle = (item: SavedMedia): SavedMedia =>
  item.status === 'done' || item.status === 'failed'
    ? item
    : {...item, status: 'failed', bytes: 0, problem: {kind: 'interrupted'}};

export const mediaReducer = persisted(slice, {
  items: stored => tryParseEach<SavedMedia>(itemSchema, stored).map(settle),
});
export const {mediaAdded, mediaChanged, mediaForgotten} = slice.actions;
export const {selectAllMedia} = slice.selectors;
