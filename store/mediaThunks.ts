import {nanoid} from '@reduxjs/toolkit';
import {MIME_TYPES, type SavedMedia} from '../core/media/savedMedia';
import type {Camera} from '../core/model';
import {ProblemError} from '../core/problem';
import {downloads} from '../device/downloads';
import {tempFiles} from '../device/tempFiles';
import {selectOwner} from './account';
import {mediaPut, mediaRemoved, selectAllMedia} from './media';
import type {State, Thunk} from './rootReducer';
import {selectZone} from './view';

/** The items of a new save, one for each camera. */
export function newMedia(
  state: State,
  cameras: Camera[],
  what: Pick<SavedMedia, 'type' | 'capturedAt' | 'endsAt' | 'dateInDoubt'>,
): SavedMedia[] {
  const saveId = nanoid(10);
  return cameras.map(camera => ({
    ...what,
    id: nanoid(),
    saveId,
    owner: selectOwner(state),
    timeZone: selectZone(state),
    cameraId: camera.id,
    cameraName: camera.name,
    status: 'pending',
    bytes: 0,
    progress: 0,
  }));
}

/** The item goes only once its file has. */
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
    dispatch(mediaRemoved(id));
  };

/** Shares all the items or none, so that evidence never goes out short unnoticed. */
export const shareMedia =
  (items: SavedMedia[]): Thunk<Promise<void>> =>
  async () => {
    const files = items.map(({fileUri = '', fileName = ''}) => ({
      uri: fileUri,
      name: fileName,
    }));
    const found = await Promise.all(
      files.map(({uri}) => downloads.locate(uri)),
    );
    if (!items[0] || found.includes(null)) {
      throw new ProblemError('fileMissing');
    }
    await downloads.share(files, MIME_TYPES[items[0].type]);
  };

/** Removes what a killed app left half written. */
export const sweepUnfinished =
  (): Thunk<Promise<void>> => async (dispatch, getState) => {
    await tempFiles.removeAll();
    for (const item of selectAllMedia(getState())) {
      if (item.partialUri) {
        await downloads.remove(item.partialUri);
        dispatch(mediaPut([{...item, partialUri: undefined}]));
      }
    }
  };
