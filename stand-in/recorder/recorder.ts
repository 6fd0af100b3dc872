import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import type {CameraRecord} from '../estate';
import type {Ffmpeg} from '../ffmpeg';
import {type Archive, archiveAt} from './archive';
import {startMediaMtx} from './mediamtx';
import {publishFile} from './publish';

export interface RecorderOptions {
  /** MediaMTX's path. Only RTSP and file cameras need it. */
  mediamtx?: string;
  /** Hears why a camera gives no video, once for each reason. */
  onCameraError?(message: string): void;
}

export interface Recorder {
  cameraIds: string[];
  archive: Archive;
  /** A folder that is removed with the recordings. */
  folder: string;
  close(): Promise<void>;
}

export const needsRecorder = (url = ''): boolean => /^(rtsps?|file):/.test(url);

const isFile = ({sourceUrl = ''}: CameraRecord): boolean =>
  sourceUrl.startsWith('file:');

/** Has MediaMTX record the RTSP and file cameras, and points their live video at it. */
export async function startRecorder(
  allCameras: CameraRecord[],
  ffmpeg: Ffmpeg,
  {mediamtx = 'mediamtx', onCameraError}: RecorderOptions,
): Promise<Recorder | undefined> {
  const cameras = allCameras.filter(({sourceUrl}) => needsRecorder(sourceUrl));
  if (!cameras.length) {
    return undefined;
  }
  const reported = new Set<string>();
  let closed = false;
  function report(cameraId: string | undefined, reason = ''): void {
    const camera = cameras.find(({id}) => id === cameraId);
    const message = `${camera?.name}: ${reason}`;
    if (camera && !closed && !reported.has(message)) {
      reported.add(message);
      onCameraError?.(message);
    }
  }

  const server = await startMediaMtx(
    mediamtx,
    {
      playback: true,
      hlsAlwaysRemux: true,
      // MediaMTX asks for no sign-in, so no web page may read from it.
      hlsAllowOrigins: [],
      playbackAllowOrigins: [],
      pathDefaults: {
        record: true,
        recordPath: 'recordings/%path/%s-%f',
        rtspTransport: 'tcp',
      },
      paths: Object.fromEntries(
        cameras.map(camera => [
          camera.id,
          {source: isFile(camera) ? 'publisher' : camera.sourceUrl},
        ]),
      ),
    },
    line => {
      const [, cameraId, reason] = / ERR \[path (\w+)\] (.*)/.exec(line) ?? [];
      report(cameraId, reason);
    },
  );
  const close = (): Promise<void> => {
    closed = true;
    return server.close();
  };

  try {
    for (const camera of cameras) {
      const {id, sourceUrl = ''} = camera;
      // Without the folder, MediaMTX calls a search a bad request until it has recorded.
      await mkdir(path.join(server.folder, 'recordings', id), {
        recursive: true,
      });
      if (isFile(camera)) {
        await publishFile(
          ffmpeg,
          fileURLToPath(sourceUrl),
          `${server.rtspUrl}/${id}`,
          error => report(id, error.message),
        );
      }
      camera.sourceUrl = `${server.hlsUrl}/${id}/index.m3u8`;
    }
  } catch (error) {
    await close();
    throw error;
  }
  return {
    cameraIds: cameras.map(({id}) => id),
    archive: archiveAt(server.playbackUrl, ffmpeg),
    folder: server.folder,
    close,
  };
}
