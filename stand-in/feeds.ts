import type {Variant} from './hls';

/** A live rendition. Segment n begins n lengths after the epoch. */
export interface Feed {
  segmentSeconds: number;
  header(): Promise<Buffer>;
  /** The segments to list at a time. */
  window(at: number): Promise<{first: number; count: number}>;
  segment(index: number): Promise<Buffer | undefined>;
}

interface Loop extends Variant {
  header: Buffer;
  fragment(second: number, index: number): Buffer;
}

const WINDOW = 6;

export const loopFeed = (loop: Loop): Feed => ({
  segmentSeconds: 1,
  header: async () => loop.header,
  window: async at => ({first: Math.floor(at / 1000) - WINDOW, count: WINDOW}),
  segment: async index =>
    index + 1 <= Date.now() / 1000 ? loop.fragment(index, index) : undefined,
});
