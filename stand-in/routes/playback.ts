import type {FastifyInstance, FastifyRequest} from 'fastify';
import {call} from '../calls';
import {
  mediaPlaylist,
  multivariantPlaylist,
  renditionNamed,
  sendPlaylist,
  sendVideo,
} from '../hls';
import {isContinuous, overlap} from '../recordings';
import {found, Refusal} from '../refusal';
import type {Context} from './context';
import {
  inSeconds,
  MAX_SEARCH_MINUTES,
  noRecording,
  RANGE_SCHEMA,
  rangeOf,
  type RangeQuery,
} from './range';

type Media = {
  Params: {from: string; length: string; rendition: string; index?: string};
};

const MEDIA =
  '/cameras/:cameraId/playback/:from(^\\d{1,10})/:length(^\\d{1,5})/:rendition';
const SEGMENT_SECONDS = 2;
const MOST_WRITTEN = 32;

const playlistOf = (from: number, length: number): string =>
  mediaPlaylist({
    first: 0,
    lengths: Array.from({length: Math.ceil(length / SEGMENT_SECONDS)}, (_, i) =>
      Math.min(SEGMENT_SECONDS, length - i * SEGMENT_SECONDS),
    ),
    startsAt: from * 1000,
    live: false,
  });

export function playbackRoutes(
  app: FastifyInstance,
  {state, footage}: Context,
) {
  // Writing a whole night's playlist anew would handicap the benchmark's stock player.
  const written = new Map<string, string>();
  const loopFor = ({camera, params}: FastifyRequest<Media>) =>
    footage(camera.view)[renditionNamed(params.rendition)];

  app.get<RangeQuery>(
    '/cameras/:cameraId/playback.m3u8',
    {...call('playback'), schema: RANGE_SCHEMA},
    async ({camera, query}, reply) => {
      const range = rangeOf(query, MAX_SEARCH_MINUTES);
      if (!isContinuous(state, camera, range)) {
        throw noRecording();
      }
      const {from, length} = inSeconds(range);
      return sendPlaylist(
        reply,
        multivariantPlaylist(
          `playback/${from}/${length}`,
          state.features,
          footage(camera.view),
        ),
      );
    },
  );

  app.get<Media>(
    `${MEDIA}/index.m3u8`,
    call('playbackPlaylist'),
    async ({params: {from, length}}, reply) => {
      const key = `${from}/${length}`;
      const text =
        written.get(key) ??
        playlistOf(Number(from), found(Number(length), 'playlist'));
      written.set(key, text);
      if (written.size > MOST_WRITTEN) {
        const [oldest] = written.keys();
        written.delete(oldest!);
      }
      return sendPlaylist(reply, text);
    },
  );

  app.get<Media>(
    `${MEDIA}/init.mp4`,
    call('playbackSegment'),
    async (request, reply) => sendVideo(reply, loopFor(request).header),
  );

  app.get<Media>(
    `${MEDIA}/:index(^\\d+).m4s`,
    call('playbackSegment'),
    async (request, reply) => {
      const {camera, params, logged} = request;
      const offset = Number(params.index) * SEGMENT_SECONDS;
      const length = Math.min(SEGMENT_SECONDS, Number(params.length) - offset);
      found(length > 0, 'segment');
      const second = Number(params.from) + offset;
      const span = {start: second * 1000, end: (second + length) * 1000};
      logged.footageAt = span.start;
      if (camera.unplayable?.some(damaged => overlap(damaged, span))) {
        throw new Refusal(
          404,
          'damaged',
          'This part of the recording cannot be read',
        );
      }
      const {fragment} = loopFor(request);
      return sendVideo(
        reply,
        Buffer.concat(
          Array.from({length}, (_, i) => fragment(second + i, offset + i)),
        ),
      );
    },
  );
}
