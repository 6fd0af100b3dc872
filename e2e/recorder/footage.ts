import {ensureProgram} from '../../scripts/programs';
import {createFfmpeg} from '../../stand-in/ffmpeg';
import {FOOTAGE} from './fixtures';

export const BITS = 10;

async function encode(args, file) {
  await createFfmpeg(ensureProgram('ffmpeg')).run([
    '-i',
    FOOTAGE,
    ...args,
    '-preset',
    'ultrafast',
    file,
  ]);
  return file;
}

/** Gives the footage sound and rare keyframes, as many cameras have. */
export const withSound = file =>
  encode('-f lavfi -i sine -shortest -g 60 -crf 36'.split(' '), file);

/** Encodes footage whose top edge shows its second in binary, so that a test need not trust the app. */
export async function withTimeCode(file, {keyframeSeconds}) {
  const strip = `nullsrc=${BITS}x2:r=1,geq=lum='255*mod(floor(T/pow(2,X)),2)':cb=128:cr=128,scale=400:24:flags=neighbor`;
  const picture = '[0:v]fps=15,scale=400:224,loop=-1:150,setpts=N/15/TB';
  return encode(
    [
      '-filter_complex',
      `${picture}[picture];${strip}[strip];[picture][strip]overlay`,
      ...`-an -t 300 -g ${keyframeSeconds * 15} -b:v 200k -maxrate 200k -bufsize 200k -x264-params nal-hrd=cbr`.split(
        ' ',
      ),
    ],
    file,
  );
}
