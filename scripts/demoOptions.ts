import {parseArgs} from 'node:util';

export const HELP = `Runs the app's preview against a stand-in camera server, on 127.0.0.1.

  --port N            Listen on this port. The default is any free one.
  --no-open           Do not open a browser.
  --camera NAME=URL   Add a real HLS source to the first site. Repeatable.
  --help              Show this.`;

export interface DemoOptions {
  help: boolean;
  open: boolean;
  port: number;
  cameras: {name: string; url: string}[];
}

function readCamera(text: string): DemoOptions['cameras'][number] {
  const [, name = '', url = ''] =
    /^(.*?)=\s*(https?:\/\/.*)$/is.exec(text) ?? [];
  if (!name.trim() || !URL.canParse(url)) {
    throw new Error(
      `--camera takes NAME=URL, with the http or https address of an HLS playlist, not "${text}".`,
    );
  }
  return {name: name.trim(), url: new URL(url).href};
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
