import {arrangeTiles, CAMERA_ASPECT, type Frame, type Size} from '../tiling';

/** The share of the area that the other cameras keep beside an enlarged one. */
const STRIP_SHARE = 1 / 4;
const STRIP_PLACES = 3;
const WIDE_ASPECT = 1.3;

/** How much of the area lies under controls, where a small picture could not be tapped. */
interface Covered {
  top: number;
  bottom: number;
}

/** The enlarged picture's frame, and a strip for the others: beside it in a wide area, and else beneath. */
function split({width, height}: Size, {top, bottom}: Covered): [Frame, Frame] {
  if (width / height > WIDE_ASPECT) {
    const strip = Math.min(
      width * STRIP_SHARE,
      (height / STRIP_PLACES) * CAMERA_ASPECT,
    );
    return [
      {left: 0, top: 0, width: width - strip, height},
      {left: width - strip, top, width: strip, height: height - top - bottom},
    ];
  }
  const strip = Math.min(
    height * STRIP_SHARE,
    width / STRIP_PLACES / CAMERA_ASPECT,
  );
  return [
    {left: 0, top: 0, width, height: height - strip},
    {left: 0, top: height - strip, width, height: strip},
  ];
}

/** A picture that is alone or `large` takes all the room that it can, so that a zoom fills it. */
export function stageFrames(
  count: number,
  area: Size,
  covered: Covered,
  large?: number,
): Frame[] {
  if (count === 1) {
    return [{left: 0, top: 0, width: area.width, height: area.height}];
  }
  if (large === undefined) {
    return arrangeTiles(count, area);
  }
  const [main, strip] = split(area, covered);
  const others = arrangeTiles(count - 1, strip).map(frame => ({
    ...frame,
    left: strip.left + frame.left,
    top: strip.top + frame.top,
  }));
  return [...others.slice(0, large), main, ...others.slice(large)];
}
