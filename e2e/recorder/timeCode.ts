import {BITS} from './footage';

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
