import {useEffect, useMemo} from 'react';
import type {Camera} from '../../core/model';
import {Observable} from '../../core/observable';
import {
  type ListLoader,
  type LoadedList,
  NOT_LOADED,
} from '../../core/playback/listLoader';
import {useValue} from '../../helpers/services';

/** A camera's row of the timeline. */
export interface Lane {
  camera: Camera;
  list: LoadedList;
}

const NO_LISTS = new Observable(new Map<string, LoadedList>());

export const namesOf = (lanes: Lane[]): string =>
  lanes.map(({camera}) => camera.name).join(', ');

/** Loads the searched period for each camera, also for one that is added later. */
export function useLanes(cameras: Camera[], loader?: ListLoader): Lane[] {
  const lists = useValue(loader?.lists ?? NO_LISTS);
  useEffect(() => {
    cameras.forEach(({id}) => loader?.cover(id, loader.period));
  }, [cameras, loader, lists]);
  return useMemo(
    () =>
      cameras.map(camera => ({
        camera,
        list: lists.get(camera.id) ?? NOT_LOADED,
      })),
    [cameras, lists],
  );
}
