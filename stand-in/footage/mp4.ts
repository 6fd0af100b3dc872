/** The little of fragmented MP4 that serving it as HLS takes. */

/** Where the body of the first box of a type starts. */
const bodyOf = (bytes: Buffer, type: string) => bytes.indexOf(type) + 4;

/** Cuts a stream into its header, and then one piece for each fragment. */
export async function* pieces(stream: AsyncIterable<Buffer>) {
  let held = Buffer.alloc(0);
  let at = 0;
  for await (const chunk of stream) {
    held = Buffer.concat([held, chunk]);
    while (at + 8 <= held.length && at + held.readUInt32BE(at) <= held.length) {
      const type = held.toString('latin1', at + 4, at + 8);
      at += held.readUInt32BE(at);
      if (type === 'moov' || type === 'mdat') {
        yield held.subarray(0, at);
        held = held.subarray(at);
        at = 0;
      }
    }
  }
}

export function codecOf(header: Buffer) {
  const at = bodyOf(header, 'avcC');
  return `avc1.${header.toString('hex', at + 1, at + 4)}`;
}

/** A copy of a fragment that plays as number `index` of equally long ones. */
export function retime(
  header: Buffer,
  fragment: Buffer,
  index: number,
  seconds = 1,
) {
  const timescale = header.readUInt32BE(bodyOf(header, 'mdhd') + 12);
  const copy = Buffer.from(fragment);
  copy.writeUInt32BE((index + 1) % 2 ** 32, bodyOf(copy, 'mfhd') + 4);
  copy.writeBigUInt64BE(
    BigInt(Math.round(index * seconds * timescale)),
    bodyOf(copy, 'tfdt') + 4,
  );
  return copy;
}
