import {once} from 'node:events';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {Worker} from 'node:worker_threads';
import type {Aim} from './film';
import type {Size} from './raster';
import type {ViewName} from './views';

export type Order = {
  seconds: number;
  aim: Aim;
  size: Size;
  format: 'raw' | 'jpeg';
};

/** Films a view on a thread of its own, so that drawing never keeps a PTZ stop waiting. */
export function startPainter(view: ViewName) {
  const thread = new Worker(join(__dirname, 'painterThread.ts'), {
    workerData: view,
    // Under tsx, this module's own `require` adds a query to each path.
    execArgv: ['--require', createRequire(__filename).resolve('tsx/cjs')],
  });
  thread.unref();
  let last: Promise<unknown> = Promise.resolve();
  return {
    frameAt(order: Order): Promise<Buffer> {
      const frame = last.then(async () => {
        thread.postMessage(order);
        const [bytes] = await once(thread, 'message');
        return Buffer.from(bytes);
      });
      last = frame;
      return frame;
    },
    close: () => thread.terminate(),
  };
}

export type Painter = ReturnType<typeof startPainter>;
