import type {FastifyInstance} from 'fastify';
import {randomUUID} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {Readable} from 'node:stream';
import {finished} from 'node:stream/promises';
import {call} from '../calls';
import {recordingsOf} from '../recordings';
import type {Context} from './context';
import {
  inSeconds,
  noRecording,
  RANGE_SCHEMA,
  rangeOf,
  type RangeQuery,
} from './range';

const MAX_MINUTES = 30;

export function clipRoute(
  app: FastifyInstance,
  {state, footage, ffmpeg}: Context,
) {
  app.get<RangeQuery>(
    '/cameras/:cameraId/clip.mp4',
    {...call('clip'), schema: RANGE_SCHEMA},
    async ({camera, query, fault}, reply) => {
      const range = rangeOf(query, MAX_MINUTES);
      if (!recordingsOf(state, camera, range).length) {
        throw noRecording();
      }
      if (fault?.kind === 'empty') {
        return reply.type('video/mp4').send(Buffer.alloc(0));
      }

      const {from, length} = inSeconds(range);
      const loop = footage(camera.view).main;
      function* recording() {
        yield loop.header;
        for (let i = 0; i < length; i++) {
          yield loop.fragment(from + i, i);
        }
      }
      const file = path.join(tmpdir(), `stand-in-clip-${randomUUID()}.mp4`);
      const made = ffmpeg.run(
        [...'-i pipe:0 -c copy -movflags faststart'.split(' '), file],
        recording(),
      );
      const over = finished(reply.raw).catch(() => {});
      void Promise.allSettled([made, over]).then(() => rm(file, {force: true}));
      await made;

      const {size} = await stat(file);
      const half = fault?.kind === 'cut' || fault?.kind === 'stall';
      async function* body() {
        yield* createReadStream(file, {
          end: half ? Math.floor(size / 2) : size,
        });
        if (fault?.kind === 'cut') {
          // Let the first half leave before the connection ends.
          setTimeout(() => reply.raw.socket?.end(), 100);
        }
        if (half) {
          await over;
        }
      }
      if (fault?.kind !== 'noLength') {
        reply.header('content-length', size);
      }
      return reply
        .type('video/mp4')
        .send(Readable.from(body(), {objectMode: false}));
    },
  );
}
