import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {createHmac, randomBytes} from 'node:crypto';
import path from 'node:path';
import {mustBeOnline} from '../access';
import {call} from '../calls';
import {PLAYLIST_TYPE} from '../hls';
import {found, Refusal} from '../refusal';

type Relayed = {Params: {file?: string}; Querystring: Record<string, string>};

const FOLDER = '/cameras/:cameraId/source';

/** Fetches without our token. Credentials in the source's address go to its origin only. */
function fetchFrom(
  source: URL,
  address: URL,
  range: string | undefined,
  signal: AbortSignal,
) {
  const headers = new Headers(range ? {range} : {});
  if (source.username && address.origin === source.origin) {
    const credentials = decodeURIComponent(
      `${source.username}:${source.password}`,
    );
    headers.set(
      'authorization',
      `Basic ${Buffer.from(credentials).toString('base64')}`,
    );
  }
  return fetch(address.origin + address.pathname + address.search, {
    headers,
    signal,
  });
}

/** Relays real HLS sources behind the stand-in's sign-in. */
export function sourceRoutes(app: FastifyInstance) {
  const secret = randomBytes(32);
  const sign = (cameraId: string, address: string) =>
    createHmac('sha256', secret)
      .update(`${cameraId} ${address}`)
      .digest('base64url')
      .slice(0, 16);

  /** Our name for an address. It is signed, so only what a source listed can be asked for. */
  function nameFor(cameraId: string, address: URL) {
    const encoded = Buffer.from(address.href).toString('base64url');
    const extension = path.extname(address.pathname);
    return `../${extension === '.m3u8' ? 'playlist' : 'media'}/${encoded}.${sign(cameraId, encoded)}${extension}`;
  }

  function addressIn(cameraId: string, file: string) {
    const [encoded = '', signature] = file.split('.');
    found(signature === sign(cameraId, encoded), 'file');
    return new URL(Buffer.from(encoded, 'base64url').toString());
  }

  async function relay(
    {camera, params, query, headers}: FastifyRequest<Relayed>,
    reply: FastifyReply,
  ) {
    const source = new URL(found(camera.sourceUrl, 'source'));
    mustBeOnline(camera);
    const address = params.file
      ? addressIn(camera.id, params.file)
      : new URL(source);
    Object.entries(query)
      .filter(([name]) => name.startsWith('_HLS_'))
      .forEach(([name, value]) => address.searchParams.set(name, value));

    const gone = new AbortController();
    reply.raw.on('close', () => gone.abort());
    const unreachable = () => {
      throw new Refusal(502, 'source_failed', 'The camera does not answer');
    };
    const response = await fetchFrom(
      source,
      address,
      headers.range,
      gone.signal,
    ).catch(unreachable);
    const body = Buffer.from(await response.arrayBuffer().catch(unreachable));
    if (!response.ok) {
      // The source's own 401 must not look like our token expiring.
      throw new Refusal(
        response.status === 404 ? 404 : 502,
        'source_failed',
        `The camera answered ${response.status}`,
      );
    }
    if (body.toString('latin1', 0, 7) === '#EXTM3U') {
      const text = body
        .toString()
        .replace(/(?<=URI=")[^"]+|^[^#\s].*/gm, uri =>
          nameFor(camera.id, new URL(uri, response.url)),
        );
      return reply.type(PLAYLIST_TYPE).send(text);
    }
    const range = response.headers.get('content-range');
    return reply
      .code(response.status)
      .headers(range ? {'content-range': range} : {})
      .type(response.headers.get('content-type') ?? 'video/mp4')
      .send(body);
  }

  app.get<Relayed>(`${FOLDER}/top/index.m3u8`, call('live'), relay);
  app.get<Relayed>(`${FOLDER}/playlist/:file`, call('livePlaylist'), relay);
  app.get<Relayed>(`${FOLDER}/media/:file`, call('liveSegment'), relay);
}
