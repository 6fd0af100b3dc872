import {HOUR} from '../core/clock';
import {fetchRecordings} from '../vms/catalog';
import type {Session} from '../vms/session';
import {ask, serverData} from './serverData';

const SEARCHED_MS = 24 * HOUR;

async function fetchLastFootage(
  session: Session,
  cameraId: string,
): Promise<number | null> {
  const end = session.serverNow();
  const range = {start: end - SEARCHED_MS, end};
  const {items} = await fetchRecordings(session, cameraId, range);
  return items.at(-1)?.end ?? null;
}

/** When an offline camera's footage ends, or null if it has none in the last 24 h. */
export const footageData = serverData
  .enhanceEndpoints({addTagTypes: ['lastFootage']})
  .injectEndpoints({
    endpoints: build => ({
      lastFootage: build.query<number | null, string>({
        queryFn: ask(fetchLastFootage),
        providesTags: (_data, _error, id) => [{type: 'lastFootage', id}],
        keepUnusedDataFor: Infinity,
      }),
    }),
  });

/** For a camera that is back, so that its next outage is searched afresh. */
export const outageEnded = (id: string) =>
  footageData.util.invalidateTags([{type: 'lastFootage', id}]);
