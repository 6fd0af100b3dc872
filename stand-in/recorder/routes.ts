import type {FastifyInstance} from 'fastify';
import {call} from '../calls';
import {TO_JPEG} from '../footage/library';
import {PLAYLIST_TYPE, sendVideo} from '../hls';
import {
  MAX_SEARCH_MINUTES,
  noRecording,
  RANGE_SCHEMA,
  rangeOf,
  type RangeQuery,
} from '../routes/range';
import {
  allowedPicture,
  SNAPSHOT_CALL,
  type SnapshotQuery,
} from '../routes/snapshot';
import {createPlaylists} from './playlists';
import type {Recorder} from './recorder';

const MAX_CLIP_MINUTES = 30;
/** MediaMTX writes once a second, so this is the newest picture that is sure to be on disk. */
const PRESENT_MS = 1500;

/** Translates the contract for recorded cameras. The router tries these before the drawn cameras' routes. */
export function recorderRoutes(app: FastifyInstance, recorder: Recorder): void {
  const {archive, cameraIds} = recorder;
  const base = `/cameras/:cameraId(${cameraIds.join('|')})`;
  const playbackFile = createPlaylists(recorder);

  app.get<RangeQuery>(
    `${base}/recordings`,
    {...call('recordings'), schema: RANGE_SCHEMA},
    async ({camera, query}) => {
      rangeOf(query, MAX_SEARCH_MINUTES);
      const recordings = await archive.list(camera.id, query);
      return recordings.map(range => ({cameraId: camera.id, ...range}));
    },
  );

  app.get<RangeQuery>(
    `${base}/clip.mp4`,
    {...call('clip'), schema: RANGE_SCHEMA},
    async ({camera, query}, reply) => {
      rangeOf(query, MAX_CLIP_MINUTES);
      return reply
        .type('video/mp4')
        .send(await archive.export(camera.id, query));
    },
  );

  app.get<RangeQuery>(
    `${base}/playback.m3u8`,
    {...call('playback'), schema: RANGE_SCHEMA},
    async ({camera, query}, reply) => {
      rangeOf(query, MAX_SEARCH_MINUTES);
      const playlist = await playbackFile(camera.id, query, 'index.m3u8');
      const range = new URLSearchParams({start: query.start, end: query.end});
      return reply
        .type(PLAYLIST_TYPE)
        .send(
          String(playlist).replace(
            /init\.mp4|index\d+\.m4s/g,
            file => `recorded/${file}?${range}`,
          ),
        );
    },
  );

  app.get<RangeQuery & {Params: {file: string}}>(
    `${base}/recorded/:file(^\\w+\\.m\\w+$)`,
    {...call('playbackSegment'), schema: RANGE_SCHEMA},
    async ({camera, query, params}, reply) =>
      sendVideo(reply, await playbackFile(camera.id, query, params.file)),
  );

  app.get<SnapshotQuery>(
    `${base}/snapshot.jpg`,
    SNAPSHOT_CALL,
    async (request, reply) => {
      allowedPicture(request);
      const {at = new Date(Date.now() - PRESENT_MS).toISOString(), width} =
        request.query;
      const end = new Date(Date.parse(at) + 1000).toISOString();
      const scale = `scale='min(iw,${width ?? 'iw'})':-2`;
      const jpeg = await archive.convert(request.camera.id, {start: at, end}, [
        '-map',
        '0:v',
        '-vf',
        scale,
        ...TO_JPEG,
      ]);
      if (!jpeg.length) {
        throw noRecording();
      }
      return reply.type('image/jpeg').send(jpeg);
    },
  );
}
