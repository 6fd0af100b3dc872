// Every figure of the controller. "Guarantee n" refers to docs/ptz.md.
import {SECOND} from '../clock';

export const MOVE_REPEAT_MS = 500;
export const NUDGE_MS = 300;
/** A hold with no acknowledged move for this long has failed (guarantee 7). */
export const HOLD_SILENCE_MS = 2.5 * SECOND;

/** Guarantees 4 and 7. */
export const MOST_IN_FLIGHT = {move: 3, stop: 2, preset: 2};
/** A move's reply is news for a long time, as it calls for a stop (guarantee 5). */
export const LISTEN_MS = {
  move: 60 * SECOND,
  stop: 15 * SECOND,
  preset: 15 * SECOND,
};

/** The wait that follows each try of a stop or a preset (guarantee 4). */
export const QUICK_RETRIES_MS = [300, 300, 600];
export const STEADY_RETRY_MS = SECOND;
/** How long one of the steady retries is left open, for a very slow link. */
export const SLOW_REPLY_MS = 5 * SECOND;
export const STOP_WINDOW_MS = 60 * SECOND;
/** Guarantee 9. */
export const PRESET_WINDOW_MS = 5 * SECOND;

/** Counted from the first confirmed stop (guarantee 6). */
export const TRAILING_STOPS_MS = [2 * SECOND, 16 * SECOND];
export const DOUBT_MS = 30 * SECOND;

/** Guarantee 10. */
export const BACKGROUND_MS = 25 * SECOND;
export const SIGN_OUT_WAIT_MS = 3 * SECOND;
/** The longest that other requests wait after a hold. */
export const HOLD_BACK_MS = 1.5 * SECOND;

/** Guarantee 11. */
export const SLOW_STOP_MS = SECOND;
export const DOUBTFUL_STOP_MS = 3 * SECOND;
export const PROBLEM_SHOWN_MS = 4 * SECOND;
