import type {Camera} from './model';

export interface Neighbours {
  previous?: Camera;
  next?: Camera;
}

/** The visible cameras on either side of one, which may itself be hidden. */
export function neighboursOf(
  cameraId: string,
  cameras: Camera[],
  hidden: ReadonlySet<string>,
): Neighbours {
  const row = cameras.filter(({id}) => id === cameraId || !hidden.has(id));
  const index = row.findIndex(({id}) => id === cameraId);
  return index < 0 ? {} : {previous: row[index - 1], next: row[index + 1]};
}

/** The first offline camera after the given one, going round from the last to the first. */
export function nextOffline(
  cameras: Camera[],
  afterId: string | undefined,
): Camera | undefined {
  const from = cameras.findIndex(({id}) => id === afterId) + 1;
  return [...cameras.slice(from), ...cameras].find(({online}) => !online);
}
