import {join, resolve} from 'node:path';
import {ensureProgram, findMediaMtx} from '../../scripts/programs';
import {createFfmpeg} from '../../stand-in/ffmpeg';
import {BUNDLED_FOOTAGE} from '../../stand-in/footage/library';
import {startMediaMtx} from '../../stand-in/recorder/mediamtx';
import {publishFile} from '../../stand-in/recorder/publish';
import {between, signIn} from '../../stand-in/testing/client';
import {test as base} from '../fixtures';

export const FOOTAGE = resolve(
  process.env.FOOTAGE || join(BUNDLED_FOOTAGE, 'yard', 'main.mp4'),
);
export const PASSWORD = 'gate#pa55@word';

/** The stand-in records "Gate", an RTSP camera with a password, played by a second MediaMTX. */
export const test = base.extend({
  camera: async ({}, provide) => {
    const ffmpeg = createFfmpeg(ensureProgram('ffmpeg'));
    const rtsp = await startMediaMtx(findMediaMtx(), {
      authInternalUsers: [
        {user: 'any', permissions: [{action: 'publish'}]},
        {user: 'admin', pass: PASSWORD, permissions: [{action: 'read'}]},
      ],
      paths: {gate: {}},
    });
    const address = `${rtsp.rtspUrl}/gate`;
    await provide({
      addressWith: password => address.replace('//', `//admin:${password}@`),
      publish: file => publishFile(ffmpeg, file, address),
    });
    ffmpeg.close();
    await rtsp.close();
  },
  serverOptions: ({camera}, provide) =>
    provide({
      mediamtx: findMediaMtx(),
      cameras: [
        {name: 'Gate', url: camera.addressWith(encodeURIComponent(PASSWORD))},
      ],
    }),
});

/** What MediaMTX lists for the last hour, in milliseconds. */
export async function recordings(url, cameraId = 'x1') {
  const user = await signIn(url);
  const {json} = await user.get(
    `/cameras/${cameraId}/recordings?${between(Date.now() - 3_600_000, Date.now())}`,
  );
  return json.map(entry => {
    const [start, end] = [entry.start, entry.end].map(Date.parse);
    return {start, end, seconds: (end - start) / 1000};
  });
}
