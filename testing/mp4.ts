import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {ensureProgram} from '../scripts/programs';

/** Runs ffmpeg in a folder where `input` is `in.mp4`, and gives the file that it writes. */
export function runFfmpeg(args: string, input = Buffer.alloc(0)): Buffer {
  const cwd = mkdtempSync(path.join(tmpdir(), 'mp4-'));
  try {
    writeFileSync(path.join(cwd, 'in.mp4'), input);
    const all = `-v error ${args} out.mp4`.split(/ +/);
    execFileSync(ensureProgram('ffmpeg'), all, {cwd});
    return readFileSync(path.join(cwd, 'out.mp4'));
  } finally {
    rmSync(cwd, {recursive: true});
  }
}

/** A small H.264 clip at 10 frames a second, with a keyframe every 3 s. */
export const makeMp4 = (seconds: number, options = ''): Buffer =>
  runFfmpeg(
    `-f lavfi -i testsrc=d=${seconds}:s=32x32:r=10 -g 30 -pix_fmt yuv420p ${options}`,
  );
