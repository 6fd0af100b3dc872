import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {mustBeOnline} from '../access';
import {call} from '../calls';
import {
  DIRECTIONS,
  type Direction,
  type Head,
  type PtzCommand,
} from '../ptz/head';
import {found, Refusal} from '../refusal';
import type {Context} from './context';

const DEAD_MAN_MS = 1500;

export function ptzRoutes(app: FastifyInstance, {state}: Context) {
  const {features} = state;
  /** The highest sequence number of each camera and controller. */
  const newest = new Map<string, number>();

  function command(
    {camera, headers}: FastifyRequest,
    reply: FastifyReply,
    details: Pick<PtzCommand, 'kind' | 'direction' | 'speed' | 'index'>,
    act: (head: Head, now: number) => void,
  ) {
    if (!camera.ptz) {
      throw new Refusal(400, 'not_ptz', 'This camera is fixed');
    }
    mustBeOnline(camera);
    const controller = headers['x-ptz-controller']?.toString();
    const number = String(headers['x-ptz-sequence']);
    const sequence = /^\d+$/.test(number) ? Number(number) : undefined;
    let applied = true;
    if (features.sequenceChecks && controller && sequence !== undefined) {
      const key = `${camera.id} ${controller}`;
      const highest = Math.max(sequence, newest.get(key) ?? 0);
      newest.set(key, highest);
      applied = sequence === highest;
      reply.header('x-ptz-sequence', sequence);
    }
    const [head, at] = [state.headOf(camera.id), Date.now()];
    state.ptzCommands.push({
      at,
      cameraId: camera.id,
      ...details,
      controller,
      sequence,
      applied,
      position: head.position(at),
    });
    if (applied) {
      act(head, at);
    }
    reply.code(204);
  }

  app.post<{Body: {direction: Direction; speed: number}}>(
    '/cameras/:cameraId/ptz/move',
    call('ptzMove', {
      direction: {enum: Object.keys(DIRECTIONS)},
      speed: {type: 'integer', minimum: 1, maximum: 10},
    }),
    async (request, reply) => {
      const {direction, speed} = request.body;
      command(request, reply, {kind: 'move', direction, speed}, (head, now) =>
        head.move(
          now,
          direction,
          speed,
          features.deadManStop ? DEAD_MAN_MS : Infinity,
        ),
      );
    },
  );

  app.post(
    '/cameras/:cameraId/ptz/stop',
    call('ptzStop'),
    async (request, reply) =>
      command(request, reply, {kind: 'stop'}, (head, now) => head.stop(now)),
  );

  app.post<{Body: {index: number}}>(
    '/cameras/:cameraId/ptz/preset',
    call('ptzPreset', {index: {type: 'integer'}}),
    async (request, reply) => {
      const {index} = request.body;
      const {aim} = found(
        request.camera.presets.find(preset => preset.index === index),
        'preset',
      );
      command(request, reply, {kind: 'preset', index}, (head, now) =>
        head.goTo(now, aim),
      );
    },
  );
}
