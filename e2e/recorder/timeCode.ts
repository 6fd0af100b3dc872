import {ensureProgram} from '../../scripts/programs';
import {createFfmpeg} from '../../stand-in/ffmpeg';
import {FOOTAGE} from './fixtures';

const BITS = 10;

/** Encodes footage whose top edge shows its second in binary, so that a test need not trust the app. */
export async function withTimeCode(file, {keyframeSeconds}) {
  const strip = `nullsrc=${BITS}x2:r=1,geq=lum='255*mod(floor(T/pow(2,X)),2)':cb=128:cr=128,scale=400:24:flags=neighbor`;
  await createFfmpeg(ensureProgram('ffmpeg')).run([
    ...['-i', FOOTAGE, '-filter_complex'],
    `[0:v]fps=15,scale=400:224,loop=-1:150,setpts=N/15/TB[picture];${strip}[strip];[picture][strip]overlay`,
    ...`-an -t 300 -preset ultrafast -g ${keyframeSeconds * 15}`.split(' '),
    ...'-b:v 200k -maxrate 200k -bufsize 200k -x264-params nal-hrd=cbr'.split(
      ' ',
    ),
    file,
  ]);
  return file;
}

/** Notes five times a second what Gate's label says, and which second its picture shows. */
export async function watchPicture(page) {
  await page.evaluate(bits => {
    const canvas = new OffscreenCanvas(bits * 10, 56).getContext('2d');
    const shown = selector =>
      [...document.querySelectorAll(selector)].find(
        element => !element.closest('[hidden], [aria-hidden=true]'),
      );
    const secondIn = video => {
      canvas.drawImage(video, 0, 0, bits * 10, 56);
      let second = 0;
      for (let bit = 0; bit < bits; bit++) {
        const [red] = canvas.getImageData(bit * 10 + 5, 2, 1, 1).data;
        second += red > 127 ? 2 ** bit : 0;
      }
      return second;
    };
    window.sights = [];
    setInterval(() => {
      const video = document.querySelector('video');
      window.sights.push({
        at: Date.now(),
        label: shown('[aria-label^="Gate,"]')?.ariaLabel,
        second: video?.readyState >= 2 ? secondIn(video) : undefined,
      });
    }, 200);
  }, BITS);
  return (since = 0) =>
    page.evaluate(time => window.sights.filter(({at}) => at >= time), since);
}

export const secondsIn = sights => [
  ...new Set(sights.flatMap(({second}) => second ?? [])),
];
