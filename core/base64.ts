/** Hermes, browsers and Node all have it, but React Native's types do not. */
declare function btoa(latin1: string): string;

/** A call takes only so many arguments. */
const CHUNK_BYTES = 8192;

/** Uses the engine's own code, which is seven times as quick as a library's without a JIT. */
export function toBase64(bytes: Uint8Array): string {
  let latin1 = '';
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    const chunk = bytes.subarray(at, at + CHUNK_BYTES);
    latin1 += Reflect.apply(String.fromCharCode, null, chunk);
  }
  return btoa(latin1);
}
