import {spawn, type ChildProcess} from 'node:child_process';
import {Readable} from 'node:stream';
import {buffer, text} from 'node:stream/consumers';

type Input = Iterable<Buffer> | AsyncIterable<Buffer>;

/** Starts ffmpeg processes, and can end all that it started. */
export function createFfmpeg(path = 'ffmpeg') {
  const children = new Set<ChildProcess>();
  let closed = false;

  function start(args: string[], input: Input = []) {
    if (closed) {
      throw new Error('The server is closing');
    }
    const child = spawn(path, ['-v', 'error', '-y', ...args]);
    children.add(child);
    const source = Readable.from(input, {highWaterMark: 1});
    const complaint = text(child.stderr);
    const done = new Promise<void>((resolve, reject) => {
      source.on('error', error => {
        reject(error);
        child.kill('SIGKILL');
      });
      child.on('error', reject).on('close', async code => {
        children.delete(child);
        source.destroy();
        if (code === 0) {
          resolve();
        } else {
          reject(new Error(`ffmpeg failed: ${await complaint}`));
        }
      });
    });
    // A broken pipe means that ffmpeg ended, which `done` reports.
    source.pipe(child.stdin).on('error', () => {});
    return {output: child.stdout, done, kill: () => child.kill('SIGKILL')};
  }

  return {
    start,
    async run(args: string[], input?: Input) {
      const {output, done} = start(args, input);
      const [bytes] = await Promise.all([buffer(output), done]);
      return bytes;
    },
    close() {
      closed = true;
      children.forEach(child => child.kill('SIGKILL'));
    },
  };
}

export type Ffmpeg = ReturnType<typeof createFfmpeg>;

/** H.264 in fragmented MP4, with one fragment for each `frames` frames. */
export const fragmentedH264 = (frames: number) =>
  `-c:v libx264 -pix_fmt yuv420p -colorspace smpte170m -color_primaries bt709 -color_trc bt709 -bf 0 -g ${frames} -sc_threshold 0 -f mp4 -movflags frag_keyframe+empty_moov+default_base_moof+skip_trailer`.split(
    ' ',
  );
