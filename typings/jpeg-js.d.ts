// The decoder alone: the package's entry also loads an encoder that needs Node's Buffer.
declare module 'jpeg-js/lib/decoder' {
  export default function decode(
    bytes: Uint8Array,
    options: {useTArray: true; formatAsRGBA: boolean},
  ): {data: Uint8Array};
}
