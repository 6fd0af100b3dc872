import {nanoid} from '@reduxjs/toolkit';
import {MIME_TYPES, type SavedMedia} from '../core/media/savedMedia';
import type {Camera, Span} from '../core/model';
import {type Problem, ProblemError, toProblem} from '../core/problem';
import {downloads} from '../device/downloads';
import {drafts} from '../device/drafts';
import type {Capture} from '../vms/saveJob';
import {selectOwner} from './account';
import {
  mediaAdded,
  mediaChanged,
  mediaForgotten,
  selectAllMedia,
} from './media';
import type {Thunk} from './rootReducer';
import {selectZone} from './view';

/** Resolves to what went wrong, if anything did. */
type Saving = Thunk<Promise<Problem | undefined>>;

const FRESH = {
  status: 'pending',
  bytes: 0,
  progress: 0,
  problem: undefined,
  partialUri: undefined,
} as const;

/** Saves an item that is in the list, for the first time or again. */
export const runSave =
  (item: SavedMedia, capture?: Capture): Saving =>
  async (dispatch, getState, {saver, saves, writeNow}) => {
    if (saves.has(item.id)) {
      return undefined;
    }
    const report = (fields: Partial<SavedMedia>): void => {
      dispatch(mediaChanged({...fields, id: item.id}));
      if ('partialUri' in fields) {
        // A save can end in the background, and the app be killed there.
        writeNow();
      }
    };
    const save = new AbortController();
    saves.set(item.id, save);
    report(FRESH);
    try {
      const saved = await saver.save({
        item,
        signal: save.signal,
        capture,
        report,
        isNameHeld: name =>
          selectAllMedia(getState()).some(({fileName}) => fileName === name),
      });
      report({...saved, status: 'done', progress: 1, partialUri: undefined});
      return undefined;
    } catch (error) {
      const problem: Problem = save.signal.aborted
        ? {kind: 'interrupted'}
        : toProblem(error);
      report({...FRESH, status: 'failed', problem});
      return problem;
    } finally {
      saves.delete(item.id);
    }
  };

const saveNew =
  (
    camera: Camera,
    what: Pick<SavedMedia, 'type' | 'capturedAt' | 'endsAt' | 'footageMs'>,
    capture?: Capture,
  ): Saving =>
  (dispatch, getState) => {
    const item: SavedMedia = {
      ...FRESH,
      ...what,
      id: nanoid(),
      owner: selectOwner(getState()),
      timeZone: selectZone(getState()),
      cameraId: camera.id,
      cameraName: camera.name,
    };
    dispatch(mediaAdded(item));
    return dispatch(runSave(item, capture));
  };

export const saveStill = (
  camera: Camera,
  at: number,
  capture: Capture,
): Saving =>
  saveNew(camera, {type: 'image', capturedAt: Math.round(at)}, capture);

export const saveClip = (
  camera: Camera,
  {start, end, footageMs}: Span & {footageMs: number},
): Saving =>
  saveNew(camera, {type: 'video', capturedAt: start, endsAt: end, footageMs});

export const cancelSave =
  (id: string): Thunk =>
  (_dispatch, _getState, {saves}) =>
    saves.get(id)?.abort();

/** The row goes only once the file has. */
export const deleteMedia =
  ({id, fileUri, thumbnailUri}: SavedMedia): Thunk<Promise<void>> =>
  async dispatch => {
    for (const uri of [fileUri, thumbnailUri]) {
      if (uri) {
        await downloads.remove(uri).catch(() => {});
        if (await downloads.locate(uri)) {
          throw new ProblemError('notDeleted');
        }
      }
    }
    dispatch(mediaForgotten(id));
  };

export const shareMedia =
  ({fileUri = '', fileName = '', type}: SavedMedia): Thunk<Promise<void>> =>
  () =>
    downloads.share(fileUri, fileName, MIME_TYPES[type]);

/** Removes what a killed app left half written. */
export const sweepUnfinished =
  (): Thunk<Promise<void>> => async (dispatch, getState) => {
    await drafts.dropAll();
    for (const {id, partialUri} of selectAllMedia(getState())) {
      if (partialUri) {
        await downloads.remove(partialUri);
        dispatch(mediaChanged({id, partialUri: undefined}));
      }
    }
  };
