import type {Ffmpeg} from '../ffmpeg';
import type {FootageAt} from '../footage/change';
import type {Footage} from '../footage/library';
import type {PtzPictures} from '../ptz/picture';
import type {Sso} from '../sso/mount';
import type {State} from '../state';

export interface Context {
  state: State;
  footage: Footage;
  footageAt: FootageAt;
  ffmpeg: Ffmpeg;
  sso: Sso;
  /** Absent where PTZ cameras show a loop like the rest. */
  ptzPictures?: PtzPictures;
}
