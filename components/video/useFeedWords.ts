import {HOUR, MINUTE, SECOND} from '../../core/clock';
import {recentText} from '../../helpers/format';
import {useProblemText} from '../../helpers/problemText';
import {useText} from '../../helpers/text';
import {useAppSelector} from '../../store/hooks';
import {selectZone} from '../../store/view';
import {messages} from './messages';
import type {LiveFeed} from './useLiveFeed';

export interface FeedWords {
  /** What the picture is, for the label of the control that holds it. */
  summary: string;
  still?: string;
  /** What else a delay could mean, for a screen that has room to say it. */
  caveat?: string;
}

const UNITS = [
  ['day', 24 * HOUR],
  ['hour', HOUR],
  ['minute', MINUTE],
] as const;

/** An age in the largest unit of which it holds two. */
function inUnits(ageMs: number): {count: number; unit: string} {
  const [unit, ms] = UNITS.find(([, size]) => ageMs >= 2 * size) ?? [
    'second',
    SECOND,
  ];
  return {count: Math.round(ageMs / ms), unit};
}

export function useFeedWords({
  status,
  frozenSince = 0,
  delayedMs = 0,
  stream,
  problem,
  still,
  showsVideo,
}: LiveFeed): FeedWords {
  const say = useText(messages);
  const explain = useProblemText();
  const zone = useAppSelector(selectZone);
  const dated =
    still && !showsVideo
      ? say('still', {time: recentText(still.at, zone)})
      : undefined;
  switch (status) {
    case 'delayed':
      return {
        summary: say('delayed', inUnits(delayedMs)),
        caveat: stream.delayMs === undefined ? undefined : say('wrongClock'),
      };
    case 'frozen':
      return {
        summary: say('frozen', {time: recentText(frozenSince, zone)}),
        still: dated,
      };
    case 'unplayable':
      return {summary: explain(problem ?? {kind: 'badStream'}), still: dated};
    case 'stills':
      return {summary: dated ?? say('connecting'), still: dated};
    default:
      return {summary: say(status), still: dated};
  }
}
