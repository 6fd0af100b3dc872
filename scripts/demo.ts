import {DEMO_ACCOUNTS, DEMO_PASSWORD} from '../stand-in/accounts';
import {needsRecorder} from '../stand-in/recorder/recorder';
import {startStandIn} from '../stand-in/server';
import {hideSecrets} from './addresses';
import {command} from './command';
import {HELP, readDemoOptions} from './demoOptions';
import {buildPreview, PREVIEW_DIR} from './preview';
import {ensureProgram, findMediaMtx} from './programs';

command(async () => {
  const {help, open, port, cameras} = readDemoOptions(process.argv.slice(2));
  if (help) {
    return console.log(HELP);
  }
  const mediamtx = cameras.some(({url}) => needsRecorder(url))
    ? findMediaMtx()
    : undefined;
  const ffmpeg = ensureProgram('ffmpeg');
  await buildPreview();
  const starting = startStandIn({
    port,
    cameras,
    ffmpeg,
    mediamtx,
    onCameraError: message => console.error(hideSecrets(message)),
    previewDir: PREVIEW_DIR,
  }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${port} is in use. Choose another with --port.`)
      : error;
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () =>
      starting.then(({close}) => close()).finally(() => process.exit()),
    );
  }
  const server = await starting;

  console.log(`\nThe demo is at ${server.url}/\n`);
  console.log(`Accounts, all with the password "${DEMO_PASSWORD}":`);
  for (const {username, about} of DEMO_ACCOUNTS) {
    console.log(`  ${username.padEnd(10)}${about}`);
  }
  console.log('\nPress Ctrl-C to stop.');
  if (open) {
    const {default: openBrowser} = await import('open');
    await openBrowser(server.url).catch(() =>
      console.log('No browser could be opened. Open the address yourself.'),
    );
  }
});
