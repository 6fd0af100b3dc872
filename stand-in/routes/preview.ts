import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {Refusal} from '../refusal';

/** Serves the preview, and tells its page the origin that it was reached at. */
export async function previewRoutes(app: FastifyInstance, folder: string) {
  await app.register(fastifyStatic, {root: path.resolve(folder), index: false});
  for (const url of ['/', '/index.html']) {
    app.get(url, async ({protocol, host}, reply) => {
      if (!/^https?$/.test(protocol) || !/^[\w.:[\]-]+$/.test(host)) {
        throw new Refusal(400, 'bad_request', 'The Host header is not valid');
      }
      const page = await readFile(path.join(folder, 'index.html'), 'utf8');
      return reply
        .type('text/html; charset=utf-8')
        .header('cache-control', 'no-store')
        .send(page.replaceAll('__DEMO_SERVER__', `${protocol}://${host}`));
    });
  }
}
