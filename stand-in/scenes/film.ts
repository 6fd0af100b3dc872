import {LOOP_SECONDS, stampCounter} from './counter';
import {draw, lit, type Canvas, type Size} from './raster';
import type {View} from './views';

/** Degrees right of and above the camera's rest position, and magnification. */
export interface Aim {
  pan: number;
  tilt: number;
  zoom: number;
}

export const AT_REST: Aim = {pan: 0, tilt: 0, zoom: 1};

export const sameAim = (a: Aim, b: Aim) =>
  a.pan === b.pan && a.tilt === b.tilt && a.zoom === b.zoom;

/** The ffmpeg arguments that read such frames from standard input. */
export const rawInput = ({width, height}: Size, fps: number) =>
  `-f rawvideo -pix_fmt bgr0 -s ${width}x${height} -r ${fps} -probesize 32 -i pipe:0`.split(
    ' ',
  );

/** Gives a view's raw frames. What stands still is redrawn only for a new aim. */
export function film(view: View, size: Size) {
  const fixed = lit(view.world.fixed(), view.eye);
  const area = size.width * size.height;
  const blank = (): Canvas => ({
    ...size,
    pixels: new Uint32Array(area),
    nearness: new Float32Array(area),
  });
  const [background, frame] = [blank(), blank()];
  let drawn: Aim | undefined;

  return (seconds: number, aim = AT_REST) => {
    const lens = {
      pan: view.pan + aim.pan,
      tilt: view.tilt + aim.tilt,
      zoom: aim.zoom,
    };
    if (!drawn || !sameAim(drawn, aim)) {
      background.pixels.fill(view.world.backdrop);
      background.nearness.fill(0);
      draw(background, fixed, lens);
      drawn = aim;
    }
    frame.pixels = background.pixels.slice();
    frame.nearness.set(background.nearness);
    const phase = ((seconds % LOOP_SECONDS) / LOOP_SECONDS) * 2 * Math.PI;
    draw(frame, lit(view.world.moving(phase), view.eye), lens);
    stampCounter(frame, seconds);
    return Buffer.from(frame.pixels.buffer);
  };
}
