import type {FastifyInstance, FastifyRequest} from 'fastify';
import {call} from '../calls';
import {FPS} from '../footage/library';
import {
  multivariantPlaylist,
  renditionNamed,
  sendPlaylist,
  sendVideo,
} from '../hls';
import {firstFrames, playlistOf, runsOf, segmentAt} from '../recordedSegments';
import {filesUntilGap, overlap} from '../recordings';
import {found, Refusal} from '../refusal';
import type {Context} from './context';
import {
  MAX_SEARCH_MINUTES,
  noRecording,
  RANGE_SCHEMA,
  rangeOf,
  type RangeQuery,
} from './range';

type Media = {
  Params: {from: string; length: string; rendition: string; frame?: string};
};

const MEDIA =
  '/cameras/:cameraId/playback/:from(^\\d{1,10})/:length(^\\d{1,5})/:rendition';
const MOST_WRITTEN = 32;

export function playbackRoutes(
  app: FastifyInstance,
  {state, footage, footageAt}: Context,
) {
  // Writing a whole night's playlist anew would handicap the benchmark's stock player.
  const written = new Map<string, string>();
  function runsFor({camera, params}: FastifyRequest<Media>) {
    const start = Number(params.from) * 1000;
    const range = {start, end: start + Number(params.length) * 1000};
    return runsOf(filesUntilGap(state, camera, range), range);
  }

  app.get<RangeQuery>(
    '/cameras/:cameraId/playback.m3u8',
    {...call('playback'), schema: RANGE_SCHEMA},
    async ({camera, query}, reply) => {
      const range = rangeOf(query, MAX_SEARCH_MINUTES);
      const files = filesUntilGap(state, camera, range);
      const [first] = files;
      const reached = Math.max(...files.map(({end}) => end));
      const {refuseAtTinyGaps, stopAtTinyGaps} = state.features;
      if (
        !first ||
        first.start > range.start ||
        reached + 1000 < range.end ||
        (refuseAtTinyGaps && files.length > 1)
      ) {
        throw noRecording();
      }
      // Play begins at the keyframe before the start, and each second has one.
      const from = Math.floor(range.start / 1000);
      const end = Math.min(range.end, stopAtTinyGaps ? first.end : reached);
      const {main, small} = footage(camera.view);
      const variants = {
        main: {...main, frameRate: FPS},
        small: {...small, frameRate: FPS},
      };
      return sendPlaylist(
        reply,
        multivariantPlaylist(
          `playback/${from}/${Math.ceil(end / 1000) - from}`,
          state.features,
          variants,
        ),
      );
    },
  );

  app.get<Media>(
    `${MEDIA}/index.m3u8`,
    call('playbackPlaylist'),
    async (request, reply) => {
      const runs = runsFor(request);
      found(runs.length, 'playlist');
      const key = JSON.stringify(runs);
      const text = written.get(key) ?? playlistOf(runs);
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
    async ({camera, params}, reply) =>
      sendVideo(
        reply,
        footage(camera.view)[renditionNamed(params.rendition)].header,
      ),
  );

  app.get<Media>(
    `${MEDIA}/:frame(^\\d+).m4s`,
    call('playbackSegment'),
    async (request, reply) => {
      const {camera, params, logged} = request;
      const {second, frames, position} = found(
        segmentAt(runsFor(request), Number(params.frame)),
        'segment',
      );
      const span = {start: second * 1000, end: (second + frames / FPS) * 1000};
      logged.footageAt = span.start;
      if (camera.unplayable?.some(damaged => overlap(damaged, span))) {
        throw new Refusal(
          404,
          'damaged',
          'This part of the recording cannot be read',
        );
      }
      const rendition = renditionNamed(params.rendition);
      const fragments = Array.from({length: Math.ceil(frames / FPS)}, (_, i) =>
        firstFrames(
          footageAt(camera, (second + i) * 1000)[rendition].fragment(
            second + i,
            position / FPS + i,
          ),
          Math.min(FPS, frames - i * FPS),
        ),
      );
      return sendVideo(reply, Buffer.concat(fragments));
    },
  );
}
