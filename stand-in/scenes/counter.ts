import type {Picture} from './raster';

/** A loop starts whenever the clock's seconds are a multiple of this. */
export const LOOP_SECONDS = 12;

/** Five rows of three dots for each character. */
const GLYPHS: Record<string, string> = {
  0: '111101101101111',
  1: '010110010010111',
  2: '111001111100111',
  3: '111001111001111',
  4: '101101111001001',
  5: '111100111001111',
  6: '111100111101111',
  7: '111001001001001',
  8: '111101111101111',
  9: '111101111001111',
  '.': '000000000000010',
};

/** Burns the place in the loop, such as "07.4", into the bottom right corner. */
export function stampCounter(
  {width, height, pixels}: Picture,
  seconds: number,
) {
  const text = ((Math.floor(seconds * 10) % (LOOP_SECONDS * 10)) / 10)
    .toFixed(1)
    .padStart(4, '0');
  const dot = Math.round(height / 135);
  const block = (
    x: number,
    y: number,
    across: number,
    down: number,
    colour: number,
  ) => {
    for (let row = 0; row < down * dot; row++) {
      const at =
        (height + (y - 9) * dot + row) * width + width + (x - 19) * dot;
      pixels.fill(colour, at, at + across * dot);
    }
  };
  block(0, 0, 17, 7, 0x16181a);
  [...text].forEach((character, place) =>
    [...GLYPHS[character]!].forEach((on, i) => {
      if (on === '1') {
        block(1 + place * 4 + (i % 3), 1 + Math.floor(i / 3), 1, 1, 0xffffff);
      }
    }),
  );
}
