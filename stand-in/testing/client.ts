import {execFileSync} from 'node:child_process';
import {DEMO_PASSWORD} from '../accounts';
import {checkReply} from './contract';

export const HERE = {
  lat: 51.5,
  lon: -0.1,
  accuracyM: 12,
  permission: 'granted',
};

/** An HTTP client that holds each reply to the contract. */
export function clientOf(origin: string, accessToken?: string) {
  const raw = (address: string, init: RequestInit = {}) =>
    fetch(new URL(address, origin), {
      ...init,
      headers: {
        ...(accessToken && {authorization: `Bearer ${accessToken}`}),
        ...init.headers,
      },
    });

  async function send(method: string, address: string, init?: RequestInit) {
    const response = await raw(address, {method, ...init});
    const bytes = Buffer.from(await response.arrayBuffer());
    checkReply(method, response, bytes);
    const {status, headers, url} = response;
    const json = headers.get('content-type')?.includes('json')
      ? JSON.parse(bytes.toString())
      : undefined;
    return {status, headers, url, bytes, json};
  }

  return {
    raw,
    get: (address: string) => send('GET', address),
    post: (address: string, body?: object, headers?: Record<string, string>) =>
      send('POST', address, {
        body: JSON.stringify(body),
        headers: {'content-type': 'application/json', ...headers},
      }),
  };
}

export type Client = ReturnType<typeof clientOf>;

export async function signIn(origin: string, username = 'manager') {
  const {json} = await clientOf(origin).post('/auth/login', {
    username,
    password: DEMO_PASSWORD,
    location: HERE,
  });
  return {...clientOf(origin, json.accessToken), tokens: json};
}

export const between = (start: number, end: number) =>
  `start=${new Date(start).toISOString()}&end=${new Date(end).toISOString()}`;

/** The size and timing of a picture or a video, as ffprobe reads them. */
export function probe(input: Buffer) {
  const args =
    '-v error -of json -show_entries stream=width,start_time,duration:packet=size -i pipe:0';
  const {streams, packets} = JSON.parse(
    execFileSync('ffprobe', args.split(' '), {input}).toString(),
  );
  const [{width, start_time: start, duration}] = streams;
  return {
    width,
    start: Number(start),
    duration: Number(duration),
    frames: packets.length,
  };
}
