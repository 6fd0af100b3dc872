import {wallClock} from '../zonedTime';
import {EXTENSIONS, type SavedMedia} from './savedMedia';

/** Even at four bytes a letter, the whole name stays under 255 bytes. */
const LONGEST_NAME = 48;

type Named = Pick<
  SavedMedia,
  'type' | 'cameraName' | 'capturedAt' | 'timeZone'
>;

/** `cam-<name>-<yyyyMMdd-HHmmss>.jpg`; later copies end in `-2`, `-3` and so on. */
export function fileNameOf(item: Named, copy = 1): string {
  const words = item.cameraName.normalize('NFC').match(/[\p{L}\p{M}\p{N}_]+/gu);
  const name = [...(words?.join('-') ?? 'camera')]
    .slice(0, LONGEST_NAME)
    .join('');
  const {day, time} = wallClock(item.capturedAt, item.timeZone);
  const stamp = `${day.replaceAll('-', '')}-${time.replaceAll(':', '')}`;
  const suffix = copy > 1 ? `-${copy}` : '';
  return `cam-${name}-${stamp}${suffix}.${EXTENSIONS[item.type]}`;
}
