import cors from '@fastify/cors';
import fastify, {type FastifyError} from 'fastify';
import {guardCalls} from './access';
import {createControl, type Control} from './control';
import {injectFaults} from './faults';
import {createFfmpeg} from './ffmpeg';
import {withChange} from './footage/change';
import {BUNDLED_FOOTAGE, openFootage} from './footage/library';
import {createPtzPictures} from './ptz/picture';
import {type RecorderOptions, startRecorder} from './recorder/recorder';
import {recorderRoutes} from './recorder/routes';
import {found} from './refusal';
import {logRequests} from './requestLog';
import {authRoutes} from './routes/auth';
import {clipRoute} from './routes/clip';
import {listRoutes} from './routes/lists';
import {liveRoutes} from './routes/live';
import {playbackRoutes} from './routes/playback';
import {previewRoutes} from './routes/preview';
import {ptzRoutes} from './routes/ptz';
import {snapshotRoute} from './routes/snapshot';
import {sourceRoutes} from './routes/source';
import {mountSso} from './sso/mount';
import {createState, type StateOptions} from './state';

export interface StandInOptions extends StateOptions, RecorderOptions {
  port?: number;
  previewDir?: string;
  /** A folder made by `makeFootage`, in place of the bundled loops. */
  footageDir?: string;
  ffmpeg?: string;
  /** Whether a PTZ camera's picture follows its head. On, unless `footageDir` is given. */
  ptzVideo?: boolean;
}

export interface StandIn {
  url: string;
  control: Control;
  close(): Promise<void>;
}

const ROUTES = [
  authRoutes,
  listRoutes,
  liveRoutes,
  sourceRoutes,
  snapshotRoute,
  playbackRoutes,
  clipRoute,
  ptzRoutes,
];

async function createApp() {
  const app = fastify({
    forceCloseConnections: true,
    trustProxy: true,
    exposeHeadRoutes: false,
    routerOptions: {maxParamLength: 4096},
    ajv: {customOptions: {coerceTypes: false}},
  });
  await app.register(cors, {
    origin: /^https?:\/\/(127\.0\.0\.1|localhost|\[::1\])(:\d+)?$/,
    exposedHeaders: ['Date', 'X-Ptz-Sequence'],
    maxAge: 600,
  });
  // A stop has no body, whatever its Content-Type says.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body ? parseJson(request, body, done) : done(null),
  );
  app.setErrorHandler<FastifyError>(
    ({statusCode = 500, code = 'internal', message}, _request, reply) =>
      reply.code(statusCode).type('application/json').send({code, message}),
  );
  app.setNotFoundHandler(async () => found(undefined, 'call'));
  return {app};
}

export async function startStandIn(
  options: StandInOptions = {},
): Promise<StandIn> {
  const {port = 0, previewDir, footageDir, ptzVideo = !footageDir} = options;
  const state = createState(options);
  const ffmpeg = createFfmpeg(options.ffmpeg);
  const footage = await openFootage(footageDir ?? BUNDLED_FOOTAGE, ffmpeg);
  const {app} = await createApp();

  logRequests(app, state.requests);
  injectFaults(app, state);
  guardCalls(app, state);
  const context = {
    state,
    footage,
    footageAt: withChange(footage, state),
    ffmpeg,
    sso: mountSso(app, state),
    ptzPictures: ptzVideo ? createPtzPictures(state, ffmpeg) : undefined,
  };
  ROUTES.forEach(addRoutes => addRoutes(app, context));
  if (previewDir) {
    await previewRoutes(app, previewDir);
  }

  const cameras = [...state.cameras.values()];
  const recorder = await startRecorder(cameras, ffmpeg, options);
  if (recorder) {
    recorderRoutes(app, recorder);
  }

  async function close(): Promise<void> {
    await recorder?.close();
    ffmpeg.close();
    await app.close();
  }
  const url = await app
    .listen({host: '127.0.0.1', port})
    .catch(async (error: Error) => {
      await close();
      throw error;
    });
  return {url, control: createControl(state), close};
}
