import {MINUTE, SECOND} from '../clock';
import type {Span} from '../model';
import {wholeSecond} from './range';

/**
 * A reel is the piece of one continuous recording that a player is given. Its
 * time 0 is the reel's start, so no gap can ever put the clock wrong. It is
 * short, because a playlist of a whole night is megabytes on mobile data.
 */
const REEL_MS = 30 * MINUTE;
/** Room to step back without asking the server again. */
const LEAD_MS = MINUTE;

export function reelAt(recording: Span, time: number): Span {
  const start = Math.max(recording.start, wholeSecond(time - LEAD_MS));
  return {start, end: Math.min(recording.end, start + REEL_MS)};
}

export const toPlayerTime = (reel: Span, time: number): number =>
  (time - reel.start) / SECOND;

export const toClockTime = (reel: Span, seconds: number): number =>
  reel.start + Math.round(seconds * SECOND);
