import type {Camera} from '../../core/model';
import {
  ageOf,
  awaitGrowth,
  liveSettings,
  OLDEST_LIVE_MS,
} from '../../core/stream/liveRules';
import type {MediaList} from '../../core/stream/mediaList';
import {FULL_WIDTH, type Rendition} from '../../core/stream/playlist';
import type {Context} from './context';
import {fetchLastSegment} from './segments';
import {durationWords} from './words';

const H264 = /\bavc[13]/;

function renditionWords({
  width,
  bitsPerSecond,
  peakBitsPerSecond,
  codecs,
}: Rendition): string {
  const rate = bitsPerSecond ?? peakBitsPerSecond;
  return [
    width && `${width} wide`,
    rate && `${Math.round(rate / 1000)} kbit/s`,
    codecs ?? 'no codec stated',
  ]
    .filter(Boolean)
    .join(', ');
}

function reportRenditions(
  {report}: Context,
  {name}: Camera,
  renditions: Rendition[],
): void {
  const offer = `${name}: ${renditions.map(renditionWords).join('; ')}.`;
  if (renditions.every(({codecs}) => codecs && !H264.test(codecs))) {
    report.wrong(
      'renditions',
      `${offer} H.264 is needed too, since not every phone decodes anything else.`,
    );
  } else if (renditions.length === 1) {
    report.absent(
      'renditions',
      `${offer} With no small rendition, every tile takes this one.`,
    );
  } else {
    report.works('renditions', offer);
  }
}

function reportDelay(
  {report, session, clock}: Context,
  {name}: Camera,
  list: MediaList,
): void {
  const edgeAge = ageOf(list.endsAt, session.serverNow());
  const offset =
    liveSettings(list, false, clock.now())?.liveOffsetMs ?? list.holdBackMs;
  const delay = offset + (edgeAge ?? 0);
  const late =
    edgeAge === undefined
      ? `at least ${durationWords(delay)} late (EXT-X-PROGRAM-DATE-TIME is ${list.endsAt ? 'in the future' : 'missing'})`
      : `about ${durationWords(delay)} late`;
  const words = `${name}: ${late}, in segments of ${durationWords(list.segmentMs)}.`;
  if (delay > OLDEST_LIVE_MS) {
    report.wrong(
      'live',
      `${words} Past ${durationWords(OLDEST_LIVE_MS)} the app says Delayed.`,
    );
  } else {
    report.works('live', words);
  }
}

export async function checkLive(
  context: Context,
  cameras: Camera[],
): Promise<void> {
  const {clock, streams, report, signal} = context;
  await report.attemptEach('live', cameras, async camera => {
    const source = streams.live(camera);
    const {renditions} = source;
    const tile = await renditions.open({minWidth: 0, signal});
    const full = await renditions.open({minWidth: FULL_WIDTH, signal});
    reportRenditions(context, camera, renditions.upTo(FULL_WIDTH));
    const watch = async (opened: typeof full): Promise<MediaList> =>
      awaitGrowth(
        clock,
        opened.list,
        () => renditions.reread(opened, signal),
        signal,
      );
    for (const list of await Promise.all([tile, full].map(watch))) {
      await fetchLastSegment(source, list, signal);
    }
    reportDelay(context, camera, await renditions.reread(full, signal));
  });
}
