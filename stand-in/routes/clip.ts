import type {FastifyInstance} from 'fastify';
import {randomUUID} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {Readable} from 'node:stream';
import {finished} from 'node:stream/promises';
import {call} from '../calls';
import {filesUntilGap} from '../recordings';
import type {Context} from './context';
import {noRecording, RANGE_SCHEMA, rangeOf, type RangeQuery} from './range';

const MAX_MINUTES = 30;

/** Like a recorder's, the export ends at the first gap, and hides its lead-in from a keyframe. */
export function clipRoute(
  app: FastifyInstance,
  {state, footageAt, ffmpeg}: Context,
) {
  app.get<RangeQuery>(
    '/cameras/:cameraId/clip.mp4',
    {...call('clip'), schema: RANGE_SCHEMA},
    async ({camera, query, fault}, reply) => {
      const range = rangeOf(query, MAX_MINUTES);
      const files = filesUntilGap(state, camera, range).slice(
        0,
        state.features.stopAtTinyGaps ? 1 : undefined,
      );
      if (!files[0]) {
        throw noRecording();
      }
      if (fault?.kind === 'empty') {
        return reply.type('video/mp4').send(Buffer.alloc(0));
      }

      const start = Math.max(range.start, files[0].start) / 1000;
      const end =
        Math.min(range.end, Math.max(...files.map(each => each.end))) / 1000;
      const keyframe = Math.floor(start);
      function* recording() {
        yield footageAt(camera, range.start).main.header;
        for (let second = keyframe; second < end; second++) {
          yield footageAt(camera, second * 1000).main.fragment(
            second,
            second - keyframe,
          );
        }
      }
      const cut = `-itsoffset ${(keyframe - start).toFixed(3)} -i pipe:0 -t ${(end - start).toFixed(3)}`;
      const file = path.join(tmpdir(), `stand-in-clip-${randomUUID()}.mp4`);
      const made = ffmpeg.run(
        [...`${cut} -c copy -movflags faststart`.split(' '), file],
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
