import {toByteArray} from 'base64-js';
import decodeJpeg from 'jpeg-js/lib/decoder';
import {toBase64} from '../base64';

const MARKER = 0xff;
const IMAGE_START = 0xd8;
const SCAN_START = 0xda;
const IMAGE_END = 0xd9;
const BLANK_RANGE = 8;
/** This is enough for the tables and a colour profile. */
const LONGEST_HEADER = 8192;

export const jpegUri = (jpeg: Uint8Array): string =>
  `data:image/jpeg;base64,${toBase64(jpeg)}`;

export const jpegOfUri = (uri: string): Uint8Array =>
  toByteArray(uri.slice(uri.indexOf(',') + 1));

/** Whether the picture reaches its end mark. Cameras add padding or a signature after it. */
export function isWholeJpeg(bytes: Uint8Array): boolean {
  if (bytes[0] !== MARKER || bytes[1] !== IMAGE_START) {
    return false;
  }
  // The headers are stepped over, because a thumbnail among them has its own end mark.
  let scan = 2;
  while (bytes[scan] === MARKER && bytes[scan + 1] !== SCAN_START) {
    const length = 256 * (bytes[scan + 2] ?? 0) + (bytes[scan + 3] ?? 0);
    scan += bytes[scan + 1] === MARKER ? 1 : 2 + length;
  }
  let end = bytes.lastIndexOf(IMAGE_END);
  while (end > scan && bytes[end - 1] !== MARKER) {
    end = bytes.lastIndexOf(IMAGE_END, end - 1);
  }
  return end > scan;
}

/** A failed screen capture is a picture of one colour, and no error. */
export function isBlankJpeg(bytes: Uint8Array): boolean {
  // One colour repeats a few codes. That spares a real picture the seconds of decoding.
  if (new Set(bytes.subarray(LONGEST_HEADER)).size > 128) {
    return false;
  }
  const {data} = decodeJpeg(bytes, {useTArray: true, formatAsRGBA: false});
  return data.every(
    (value, index) => Math.abs(value - (data[index % 3] ?? 0)) < BLANK_RANGE,
  );
}
