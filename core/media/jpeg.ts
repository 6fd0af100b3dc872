import decodeJpeg from 'jpeg-js/lib/decoder';

/** Some cameras pad a picture after its end mark. */
const MOST_PADDING = 512;
const BLANK_RANGE = 8;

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
  const {data} = decodeJpeg(bytes, {useTArray: true, formatAsRGBA: false});
  return data.every(
    (value, index) => Math.abs(value - (data[index % 3] ?? 0)) < BLANK_RANGE,
  );
}
