import {SECOND} from '../clock';

export const MOVE_REPEAT_MS = 500;
export const SPEED_CHANGE_GAP_MS = 120;
export const STEP_MS = 300;
/** Quick taps add up, but the camera must not run on for long after the last. */
export const MOST_STEPS_AHEAD = 3;
/** A hold with no acknowledged move for this long has failed. */
export const HOLD_SILENCE_MS = 2.5 * SECOND;

/** These limits leave a connection free for a stop. */
export const MOST_IN_FLIGHT = {move: 3, stop: 2, preset: 2};
/** A move's reply is news for a long time, as it calls for a stop. */
export const LISTEN_MS = {
  move: 60 * SECOND,
  stop: 15 * SECOND,
  preset: 15 * SECOND,
};

/** The wait that follows each try of a stop or a preset. */
export const QUICK_RETRIES_MS = [300, 300, 600];
export const STEADY_RETRY_MS = SECOND;
/** How long one of the steady retries is left open, for a very slow link. */
export const SLOW_REPLY_MS = 5 * SECOND;
export const STOP_WINDOW_MS = 60 * SECOND;
/** After the window, a server that answers all but stops gets one this often at most. */
export const LATE_RETRY_GAP_MS = 5 * SECOND;
export const PRESET_WINDOW_MS = 5 * SECOND;

/** Counted from the first confirmed stop. */
export const TRAILING_STOPS_MS = [2 * SECOND, 16 * SECOND];
export const DOUBT_MS = 30 * SECOND;

/** iOS gives a background task about 30 s. */
export const BACKGROUND_MS = 25 * SECOND;
export const SIGN_OUT_WAIT_MS = 3 * SECOND;
/** The longest that other requests wait after a hold. */
export const HOLD_BACK_MS = 1.5 * SECOND;

/** An unconfirmed stop is mentioned after the first, and warned of after the second. */
export const OVERDUE_STOP_MS = SECOND;
export const UNCONFIRMED_STOP_MS = 3 * SECOND;
export const PROBLEM_SHOWN_MS = 4 * SECOND;
