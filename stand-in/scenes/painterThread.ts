/** The thread that `startPainter` starts. */
import {parentPort, workerData} from 'node:worker_threads';
import {film} from './film';
import type {Order, Setup} from './painter';
import {views} from './views';

const {view, size}: Setup = workerData;
const frameAt = film(views[view], size);

parentPort?.on('message', ({seconds, aim}: Order) => {
  const {buffer} = frameAt(seconds, aim);
  parentPort?.postMessage(buffer, [buffer as ArrayBuffer]);
});
