import type {FastifyInstance} from 'fastify';
import {call} from '../calls';
import {recordingsOf, withMicroseconds} from '../recordings';
import type {Context} from './context';
import {
  MAX_SEARCH_MINUTES,
  RANGE_SCHEMA,
  rangeOf,
  type RangeQuery,
} from './range';

export function listRoutes(app: FastifyInstance, {state}: Context) {
  app.get('/me', call('me'), async ({account}) => {
    const {id, displayName, role, canPtz, canPlayback, canDownload, siteIds} =
      account;
    return {id, displayName, role, canPtz, canPlayback, canDownload, siteIds};
  });

  app.get('/sites', call('sites'), async ({account}) => {
    const allowed = new Set(account.siteIds);
    const sites = new Map(
      state.sites
        .filter(({id}) => allowed.has(id))
        .map(({id, name, timeZone}) => [
          id,
          {
            id,
            name,
            cameraCount: 0,
            onlineCount: 0,
            timeZone: state.features.timeZones ? timeZone : undefined,
          },
        ]),
    );
    for (const camera of state.cameras.values()) {
      const site = sites.get(camera.siteId);
      if (site) {
        site.cameraCount++;
        site.onlineCount += Number(camera.online);
      }
    }
    return [...sites.values(), ...state.injected.sites];
  });

  app.get<{Params: {siteId: string}}>(
    '/sites/:siteId/cameras',
    call('cameras'),
    async ({params}) => [
      ...[...state.cameras.values()]
        .filter(camera => camera.siteId === params.siteId)
        .map(({id, siteId, name, online, ptz, order, sourceUrl}) => ({
          id,
          siteId,
          name,
          online,
          ptz,
          order,
          liveUrl: `cameras/${id}/${sourceUrl ? 'source/top/index' : 'live'}.m3u8`,
        })),
      ...state.injected.cameras,
    ],
  );

  app.get('/cameras/:cameraId/presets', call('presets'), async ({camera}) => [
    ...camera.presets.map(({id, name, index}) => ({
      id,
      cameraId: camera.id,
      name,
      index,
    })),
    ...state.injected.presets,
  ]);

  app.get<RangeQuery>(
    '/cameras/:cameraId/recordings',
    {...call('recordings'), schema: RANGE_SCHEMA},
    async ({camera, query}) => [
      ...recordingsOf(state, camera, rangeOf(query, MAX_SEARCH_MINUTES)).map(
        ({start, end}) => ({
          cameraId: camera.id,
          start: withMicroseconds(start),
          end: withMicroseconds(end),
        }),
      ),
      ...state.injected.recordings,
    ],
  );
}
