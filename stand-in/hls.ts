import type {FastifyReply} from 'fastify';
import {stringify, types} from 'hls-parser';
import {RENDITIONS, type Rendition} from './footage/library';
import {found} from './refusal';
import type {Size} from './scenes/raster';
import type {Features} from './state';

export interface Variant {
  size: Size;
  codec: string;
  peakRate: number;
  averageRate: number;
  frameRate?: number;
}

export const PLAYLIST_TYPE = 'application/vnd.apple.mpegurl';

export const sendPlaylist = (reply: FastifyReply, text: string) =>
  reply.type(PLAYLIST_TYPE).send(text + '\n');

export const sendVideo = (reply: FastifyReply, bytes: Buffer) =>
  reply.type('video/mp4').send(bytes);

const offered = (features: Features) =>
  RENDITIONS.filter(name => name === 'main' || features.smallRendition);

export const renditionNamed = (wanted: string) =>
  found(
    RENDITIONS.find(name => name === wanted),
    'rendition',
  );

export const multivariantPlaylist = (
  folder: string,
  features: Features,
  variants: Record<Rendition, Variant>,
) =>
  stringify(
    new types.MasterPlaylist({
      version: 6,
      independentSegments: true,
      variants: offered(features).map(name => {
        const {size, codec, peakRate, averageRate, frameRate} = variants[name];
        return new types.Variant({
          uri: `${folder}/${name}/index.m3u8`,
          bandwidth: peakRate,
          averageBandwidth: averageRate,
          resolution: size,
          codecs: codec,
          frameRate,
        });
      }),
    }),
  );

interface Media {
  first: number;
  /** The length of each segment in seconds. Segment n is named `n.m4s`. */
  lengths: number[];
  startsAt: number;
}

export function livePlaylist({first, lengths, startsAt}: Media) {
  const seconds = lengths[0]!;
  const map = new types.MediaInitializationSection({uri: 'init.mp4'});
  return stringify(
    new types.MediaPlaylist({
      version: 6,
      targetDuration: Math.ceil(seconds),
      mediaSequenceBase: first,
      // Players count in whole target durations, which would waste short segments.
      start: seconds < 1 ? {offset: -3 * seconds, precise: false} : undefined,
      segments: lengths.map(
        (duration, i) =>
          new types.Segment({
            uri: `${first + i}.m4s`,
            duration,
            map,
            programDateTime: new Date(startsAt + i * seconds * 1000),
          }),
      ),
    }),
  );
}
