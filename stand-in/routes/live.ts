import type {FastifyInstance, FastifyRequest} from 'fastify';
import {mustBeOnline} from '../access';
import {call} from '../calls';
import {loopFeed} from '../feeds';
import {
  livePlaylist,
  multivariantPlaylist,
  renditionNamed,
  sendPlaylist,
  sendVideo,
} from '../hls';
import {PTZ_VARIANTS} from '../ptz/picture';
import {found} from '../refusal';
import type {Context} from './context';

type Media = {Params: {rendition: string; index?: string}};

const MEDIA = '/cameras/:cameraId/live/:rendition';

export function liveRoutes(
  app: FastifyInstance,
  {state, footage, ptzPictures}: Context,
) {
  function feedFor({camera, params}: FastifyRequest<Media>) {
    mustBeOnline(camera);
    const rendition = renditionNamed(params.rendition);
    return camera.ptz && ptzPictures
      ? ptzPictures.feed(camera, rendition)
      : loopFeed(footage(camera.view)[rendition]);
  }

  app.get(
    '/cameras/:cameraId/live.m3u8',
    call('live'),
    async ({camera}, reply) => {
      mustBeOnline(camera);
      const variants =
        camera.ptz && ptzPictures ? PTZ_VARIANTS : footage(camera.view);
      return sendPlaylist(
        reply,
        multivariantPlaylist('live', state.features, variants),
      );
    },
  );

  app.get<Media>(
    `${MEDIA}/index.m3u8`,
    call('livePlaylist'),
    async (request, reply) => {
      const {segmentSeconds, window} = feedFor(request);
      const {first, count} = await window(
        request.camera.frozenAt ?? Date.now(),
      );
      const lengths = Array<number>(count).fill(segmentSeconds);
      return sendPlaylist(
        reply,
        livePlaylist({
          first,
          lengths,
          startsAt: first * segmentSeconds * 1000,
        }),
      );
    },
  );

  app.get<Media>(
    `${MEDIA}/init.mp4`,
    call('liveSegment'),
    async (request, reply) => sendVideo(reply, await feedFor(request).header()),
  );

  app.get<Media>(
    `${MEDIA}/:index(^\\d+).m4s`,
    call('liveSegment'),
    async (request, reply) =>
      sendVideo(
        reply,
        found(
          await feedFor(request).segment(Number(request.params.index)),
          'segment',
        ),
      ),
  );
}
