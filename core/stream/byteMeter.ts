import {SECOND} from '../clock';
import type {PlayerProgress} from '../player';

/** No one step counts for more, so a spell in the background adds nothing. */
const LONGEST_STEP_SECONDS = 1;

/**
 * Works out how many seconds of media one player has loaded: what it played,
 * plus what it holds ahead. The phone's players report no byte counts.
 */
export class ByteMeter {
  private last?: PlayerProgress & {at: number};
  private played = 0;
  private counted = 0;

  constructor(
    private readonly live: boolean,
    private readonly onLoaded: (seconds: number) => void,
  ) {}

  sample(progress: PlayerProgress, now: number): void {
    const {last} = this;
    const {position, bufferedTo} = progress;
    if (last) {
      const withinBuffer =
        position >= last.position &&
        position <=
          Math.max(last.bufferedTo, last.position) + LONGEST_STEP_SECONDS;
      if (withinBuffer) {
        this.played += position - last.position;
      } else if (this.live) {
        // Android's live position drops whenever its window slides.
        this.played += Math.min((now - last.at) / SECOND, LONGEST_STEP_SECONDS);
      } else {
        // A seek threw the buffer away.
        this.played = this.counted;
      }
    }
    this.last = {...progress, at: now};
    const loaded = this.played + Math.max(0, bufferedTo - position);
    if (loaded > this.counted) {
      this.onLoaded(loaded - this.counted);
      this.counted = loaded;
    }
  }
}
