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

/** An MP4 is whole if its boxes fill it exactly, and hold an index and media. */
export async function isWholeMp4(
  size: number,
  read: (offset: number, length: number) => Promise<Uint8Array>,
): Promise<boolean> {
  const seen = new Set<string>();
  let offset = 0;
  let type = '';
  while (offset + 8 <= size) {
    const head = await read(offset, Math.min(16, size - offset));
    const view = new DataView(head.buffer, head.byteOffset, head.byteLength);
    type = String.fromCharCode(...head.subarray(4, 8));
    let length = view.getUint32(0) || size - offset;
    if (length === 1 && head.length === 16) {
      length = view.getUint32(8) * 2 ** 32 + view.getUint32(12);
    }
    if (length < 8 || (offset === 0 && type !== 'ftyp')) {
      return false;
    }
    if (length > 8) {
      seen.add(type);
    }
    offset += length;
  }
  // A fragment's header with no media after it was cut off.
  return (
    offset === size && type !== 'moof' && seen.has('moov') && seen.has('mdat')
  );
}
