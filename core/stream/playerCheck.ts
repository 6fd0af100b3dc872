import {type Trial, trySegments} from './segmentTrial';
import {classify, type Failure, NO_FOOTAGE, UNDECODABLE} from './failure';
import type {MountedPlayer} from './mountedPlayer';
import type {Opened} from './renditions';
import type {StreamUse} from './streamState';

interface Case extends Pick<Trial, 'clock' | 'source' | 'rate' | 'signal'> {
  player: MountedPlayer;
  opened: Opened;
  /** The player is past hope, so some failure must be named. */
  dead: boolean;
  verify: StreamUse['verify'];
}

/** `starved`: the video is served, but more slowly than it plays. */
type Finding = Failure | 'starved' | 'nothing';

const OLD_TOKEN: Failure = {kind: 'token', problem: {kind: 'unauthorized'}};
/** A server can fail a player and then serve the app, so one such failure proves nothing. */
const DEATHS_THAT_PROVE_BAD_FOOTAGE = 3;

/** Finds out why the players of one stream stall. */
export class PlayerCheck {
  /** How many players in a row have died on one segment that the server serves. */
  private deaths?: {uri: string; start: number; count: number};

  async run(checked: Case): Promise<Finding> {
    try {
      return await this.examine(checked);
    } catch (error) {
      this.deaths = undefined;
      return classify(error);
    }
  }

  private async examine(checked: Case): Promise<Finding> {
    const {clock, source, player, opened, dead, signal, verify} = checked;
    const fault = player.stalls.fault?.kind;
    if (fault === 'decoder') {
      return dead ? {...UNDECODABLE, kind: 'decoder'} : 'nothing';
    }
    const reread = () => source.renditions.reread(opened, signal);
    const justRead = !player.hasPicture && !fault && !dead;
    const list = source.live && !justRead ? await reread() : opened.list;
    if (dead) {
      await verify?.(list, reread, signal);
    }
    const {segment, speed, keepsUp, starves} = await trySegments({
      ...checked,
      list,
      position: player.loadedTo,
      patient: dead,
    });
    // The app's own requests have renewed the token if the server refused it.
    if (source.hasOldToken(player.mount.source)) {
      return OLD_TOKEN;
    }
    if (fault === 'format' && !player.hasPicture) {
      return UNDECODABLE;
    }
    if (!dead || player.stalls.health(clock.now()) !== 'dead') {
      return starves ? 'starved' : 'nothing';
    }
    // A player also reports an error when it gives up waiting for a slow server.
    if (fault ? speed * checked.rate < 1 : !keepsUp) {
      return {kind: 'link', problem: {kind: 'slowLink'}};
    }
    const {uri, start, seconds} = segment;
    const again = this.deaths?.uri === uri && this.deaths.start === start;
    const count = again ? (this.deaths?.count ?? 0) + 1 : 1;
    this.deaths = {uri, start, count};
    return count < DEATHS_THAT_PROVE_BAD_FOOTAGE
      ? {kind: 'link', problem: {kind: fault ? 'badStream' : 'noStream'}}
      : {...NO_FOOTAGE, badSeconds: {start, end: start + seconds}};
  }
}
