import {FPS} from '../../stand-in/footage/library';
import type {LoggedRequest} from '../../stand-in/requestLog';
import type {Phone} from './phone';

interface RequestLog {
  requests(filter: {
    call: 'playbackSegment';
    cameraId: string;
  }): LoggedRequest[] | Promise<LoggedRequest[]>;
}

/**
 * The clock time at a position in a camera's newest player, by the server's
 * own log of the segments that it sent, and so by none of the app's sums.
 */
export function footageAtPosition(
  segments: LoggedRequest[],
  seconds: number,
): number {
  const folder = segments.at(-1)?.url.replace(/[^/]*$/, '') ?? '';
  const [nearest] = segments
    .filter(({url}) => url.startsWith(folder))
    .map(({url, footageAt = NaN}) => ({
      footageAt,
      into: seconds - parseInt(url.slice(folder.length), 10) / FPS,
    }))
    .filter(({footageAt, into}) => footageAt >= 0 && into >= 0)
    .sort((a, b) => a.into - b.into);
  return nearest ? nearest.footageAt + nearest.into * 1000 : NaN;
}

export async function footageOnScreen(
  phone: Phone,
  control: RequestLog,
  cameraId = 'c1',
  player = 0,
): Promise<number> {
  const seconds = (await phone.videos())[player]?.time ?? NaN;
  return footageAtPosition(
    await control.requests({call: 'playbackSegment', cameraId}),
    seconds,
  );
}
