import getPort from 'get-port';
import {spawn} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';

const HOST = '127.0.0.1';
/** By default MediaMTX runs some of these too, on every interface. */
const UNUSED = ['api', 'metrics', 'pprof', 'rtmp', 'webrtc', 'srt'];
/** HLS is the last of our three servers to open. */
const READY = '[HLS] listener opened';

export interface MediaMtx {
  rtspUrl: string;
  hlsUrl: string;
  /** It answers only with the setting `playback`. */
  playbackUrl: string;
  /** Its working folder, which is removed when it ends. */
  folder: string;
  close(): Promise<void>;
}

/** Runs MediaMTX on free loopback ports. `settings` are keys of its own configuration. */
export async function startMediaMtx(
  program: string,
  settings: Record<string, unknown>,
  onLog: (line: string) => void = () => {},
): Promise<MediaMtx> {
  const address = async () => `${HOST}:${await getPort({host: HOST})}`;
  const addresses = {
    rtspAddress: await address(),
    hlsAddress: await address(),
    playbackAddress: await address(),
  };
  const folder = mkdtempSync(path.join(tmpdir(), 'stand-in-mediamtx-'));
  writeFileSync(
    path.join(folder, 'mediamtx.yml'),
    JSON.stringify({
      ...Object.fromEntries(UNUSED.map(server => [server, false])),
      ...addresses,
      rtspTransports: ['tcp'],
      ...settings,
    }),
  );
  const child = spawn(program, ['mediamtx.yml'], {
    cwd: folder,
    // Variables named MTX_… would override the settings.
    env: {TZ: process.env.TZ},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = new Promise(resolve => child.on('close', resolve));
  const remove = (): void => {
    process.off('exit', remove);
    child.kill('SIGKILL');
    rmSync(folder, {recursive: true, force: true, maxRetries: 5});
  };
  process.on('exit', remove);

  await new Promise<void>((resolve, reject) => {
    let last = '';
    createInterface(child.stdout).on('line', line => {
      last = line;
      onLog(line);
      if (line.includes(READY)) {
        resolve();
      }
    });
    child.on('error', reject);
    void ended.then(() => reject(new Error(`MediaMTX did not start: ${last}`)));
  }).catch((error: Error) => {
    remove();
    throw error;
  });

  return {
    rtspUrl: `rtsp://${addresses.rtspAddress}`,
    hlsUrl: `http://${addresses.hlsAddress}`,
    playbackUrl: `http://${addresses.playbackAddress}`,
    folder,
    async close() {
      child.kill('SIGKILL');
      await ended;
      remove();
    },
  };
}
