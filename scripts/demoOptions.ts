import {parseArgs} from 'node:util';
import type {Source} from '../stand-in/estate';
import {readCamera} from './cameraOption';

export const HELP = `Runs the app's preview against a stand-in camera server, on 127.0.0.1.

  --port N               Listen on this port. The default is any free one.
  --no-open              Do not open a browser.
  --camera NAME=SOURCE   Add a real camera to the first site. Repeatable.
                         SOURCE is an HLS address, or an RTSP address or a video
                         file, which MediaMTX streams and records.
  --help                 Show this.

To try your own server instead: check ADDRESS --user NAME`;

export interface DemoOptions {
  help: boolean;
  open: boolean;
  port: number;
  cameras: Source[];
}

export function readDemoOptions(args: string[]): DemoOptions {
  const {values} = parseArgs({
    args,
    options: {
      help: {type: 'boolean', short: 'h', default: false},
      'no-open': {type: 'boolean', default: false},
      port: {type: 'string', default: '0'},
      camera: {type: 'string', multiple: true, default: []},
    },
  });
  if (!/^\s*\d+\s*$/.test(values.port) || Number(values.port) > 65535) {
    throw new Error(`--port takes a number up to 65535, not "${values.port}".`);
  }
  return {
    help: values.help,
    open: !values['no-open'],
    port: Number(values.port),
    cameras: values.camera.map(readCamera),
  };
}
