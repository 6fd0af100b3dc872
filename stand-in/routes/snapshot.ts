import type {FastifyInstance} from 'fastify';
import {call} from '../calls';
import {recordingsOf} from '../recordings';
import {found, Refusal} from '../refusal';
import {AT_REST, sameAim} from '../scenes/film';
import type {Context} from './context';
import {INSTANT, noRecording} from './range';

/** A picture this close to now counts as live. */
const LIVE_MS = 60_000;

const schema = {
  querystring: {
    type: 'object',
    properties: {at: INSTANT, width: {type: 'string', pattern: '^[1-9]\\d*$'}},
  },
};

export function snapshotRoute(
  app: FastifyInstance,
  {state, footage, ptzPictures}: Context,
) {
  app.get<{Querystring: {at?: string; width?: string}}>(
    '/cameras/:cameraId/snapshot.jpg',
    {...call('snapshot'), schema},
    async ({camera, account, query, logged}, reply) => {
      found(state.features.snapshots && !camera.sourceUrl, 'snapshot');
      const at = query.at
        ? Date.parse(query.at)
        : (camera.frozenAt ?? Date.now());
      const width = query.width ? Number(query.width) : undefined;
      const live = !query.at || Math.abs(Date.now() - at) <= LIVE_MS;
      if (live) {
        found(camera.online, 'snapshot');
      } else if (!account.canPlayback) {
        throw new Refusal(
          403,
          'forbidden',
          'Your account may not see recordings',
        );
      } else if (!(
        at >= 0 && recordingsOf(state, camera, {start: at, end: at + 1}).length
      )) {
        throw noRecording();
      }
      const second = Math.floor(at / 1000);
      logged.footageAt = second * 1000;
      const turned =
        live &&
        camera.ptz &&
        !sameAim(state.headOf(camera.id).position(at), AT_REST);
      const jpeg = await (turned && ptzPictures
        ? ptzPictures.still(camera, at, width)
        : footage(camera.view).still(second, width));
      return reply.type('image/jpeg').send(jpeg);
    },
  );
}
