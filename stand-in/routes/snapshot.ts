import type {FastifyInstance, FastifyRequest} from 'fastify';
import {call} from '../calls';
import {FPS} from '../footage/library';
import {recordingsOf} from '../recordings';
import {found, Refusal} from '../refusal';
import type {Context} from './context';
import {INSTANT, noRecording} from './range';

/** A picture this close to now counts as live. */
const LIVE_MS = 60_000;

export interface SnapshotQuery {
  Querystring: {at?: string; width?: string};
}

export const SNAPSHOT_CALL = {
  ...call('snapshot'),
  schema: {
    querystring: {
      type: 'object',
      properties: {
        at: INSTANT,
        width: {type: 'string', pattern: '^[1-9]\\d*$'},
      },
    },
  },
};

/** Tells which kind of picture is asked for, and refuses a user who may not see it. */
export function allowedPicture({
  account,
  query: {at},
}: FastifyRequest<SnapshotQuery>): 'live' | 'recorded' {
  if (!at || Math.abs(Date.now() - Date.parse(at)) <= LIVE_MS) {
    return 'live';
  }
  if (!account.canPlayback) {
    throw new Refusal(403, 'forbidden', 'Your account may not see recordings');
  }
  return 'recorded';
}

export function snapshotRoute(
  app: FastifyInstance,
  {state, footageAt, ptzPictures}: Context,
) {
  app.get<SnapshotQuery>(
    '/cameras/:cameraId/snapshot.jpg',
    SNAPSHOT_CALL,
    async (request, reply) => {
      const {camera, query, logged} = request;
      found(state.features.snapshots && !camera.sourceUrl, 'snapshot');
      const at = query.at
        ? Date.parse(query.at)
        : (camera.frozenAt ?? Date.now());
      const width = query.width ? Number(query.width) : undefined;
      const live = allowedPicture(request) === 'live';
      if (live) {
        found(camera.online, 'snapshot');
      } else if (!(
        at >= 0 && recordingsOf(state, camera, {start: at, end: at + 1}).length
      )) {
        throw noRecording();
      }
      // The present picture is the latest keyframe, whose still is stored.
      const frame = query.at
        ? Math.floor((at * FPS) / 1000)
        : Math.floor(at / 1000) * FPS;
      logged.footageAt = Math.ceil((frame * 1000) / FPS);
      const jpeg =
        (live && camera.ptz && (await ptzPictures?.still(camera, at, width))) ||
        (await footageAt(camera, at).still(frame, width));
      return reply.type('image/jpeg').send(jpeg);
    },
  );
}
