import decodeJpeg from 'jpeg-js/lib/decoder';

/** Some cameras pad a picture after its end mark. */
const MOST_PADDING = 512;
const BLANK_RANGE = 8;
/** Tables and a colour profile. */
const LONGEST_HEADER = 8192;

export function isWholeJpeg(bytes: Uint8Array): boolean {
  const tail = bytes.subarray(-MOST_PADDING);
  return (
    bytes[0] === 0xff &&
    bytes[1] === 0xd8 &&
    tail.some((byte, index) => byte === 0xff && tail[index + 1] === 0xd9)
  );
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
