import {once} from 'node:events';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {Worker} from 'node:worker_threads';
import type {Aim} from './film';
import type {Size} from './raster';
import type {ViewName} from './views';

export type Setup = {view: ViewName; size: Size};
export type Order = {seconds: number; aim: Aim};

/** Films a view on a thread of its own, so that drawing never keeps a PTZ stop waiting. */
export function startPainter(setup: Setup) {
  const thread = new Worker(join(__dirname, 'painterThread.ts'), {
    workerData: setup,
    // Under tsx, this module's own `require` adds a query to each path.
    execArgv: ['--require', createRequire(__filename).resolve('tsx/cjs')],
  });
  return {
    /** One at a time. */
    async frameAt(order: Order): Promise<Buffer> {
      thread.postMessage(order);
      const [pixels] = await once(thread, 'message');
      return Buffer.from(pixels);
    },
    close: () => thread.terminate(),
  };
}
