import {SECOND} from '../../core/clock';
import {limits} from '../../core/limits';
import {readMp4Length} from '../../core/media/mp4';
import type {Camera, Span, User} from '../../core/model';
import {lengthOf} from '../../core/playback/spans';
import {FULL_WIDTH} from '../../core/stream/playlist';
import {fetchRecordings} from '../../vms/catalog';
import type {Context} from './context';
import {fetchLastSegment} from './segments';
import {countWords, durationWords} from './words';

const SAMPLE_MS = 10 * SECOND;
/** The app waits this long for a clip to begin. */
const CLIP_TIMEOUT_MS = 60 * SECOND;

/** A few seconds within one recorded file. */
export interface Footage {
  camera: Camera;
  range: Span;
}

/** It comes from the middle, because a file can begin with sound alone, until its first keyframe. */
function sampleOf(file: Span): Span {
  const margin = Math.max(Math.floor((lengthOf(file) - SAMPLE_MS) / 2), 0);
  return {start: file.start + margin, end: file.end - margin};
}

/** Checks the cameras' lists of the last day, and picks footage to try the other calls on. */
export async function checkRecordings(
  {session, report}: Context,
  user: User,
  cameras: Camera[],
): Promise<Footage | undefined> {
  if (!user.canPlayback) {
    report.untried('recordings', 'It needs an account with canPlayback.');
    return undefined;
  }
  const now = session.serverNow();
  const day = {start: now - limits.playbackMs, end: now};
  const samples = await report.attemptEach(
    'recordings',
    cameras,
    async camera => {
      const listing = await fetchRecordings(session, camera.id, day);
      report.mismatches('recordings', listing, camera.name);
      report.works(
        'recordings',
        `${camera.name}: ${countWords(listing.items.length, 'file')} in the last 24 h.`,
      );
      return listing.items
        .map(file => ({camera, range: sampleOf(file)}))
        .reverse()
        .sort((a, b) => lengthOf(b.range) - lengthOf(a.range));
    },
  );
  return samples.flat()[0];
}

function reportLength(
  {report}: Context,
  subject: 'playback' | 'clip',
  {camera, range}: Footage,
  lengthMs: number,
): void {
  const asked = lengthOf(range);
  const words = `${camera.name}: it holds ${durationWords(lengthMs)} of video, for ${durationWords(asked)} that were recorded and asked for.`;
  // A server may widen the range to its keyframes.
  if (lengthMs < asked - SECOND || lengthMs > asked + 2 * SAMPLE_MS) {
    report.wrong(subject, words);
  } else {
    report.works(subject, words);
  }
}

export async function checkPlayback(
  context: Context,
  footage?: Footage,
): Promise<void> {
  const {streams, report, signal} = context;
  if (!footage) {
    return report.untried('playback', 'There is no recording to try it on.');
  }
  await report.attemptEach('playback', [footage.camera], async ({id}) => {
    const source = streams.recording(id, footage.range);
    const {list} = await source.renditions.open({minWidth: FULL_WIDTH, signal});
    await fetchLastSegment(source, list, signal);
    reportLength(context, 'playback', footage, list.seconds * SECOND);
  });
}

export async function checkClip(
  context: Context,
  user: User,
  footage?: Footage,
): Promise<void> {
  const {session, report} = context;
  if (!footage || !user.canDownload) {
    return report.untried(
      'clip',
      'It needs an account with canDownload, and a recording.',
    );
  }
  await report.attemptEach('clip', [footage.camera], async ({id}) => {
    const {bytes = new Uint8Array()} = await session.request({
      url: session.paths.clip(id, footage.range),
      binary: true,
      timeoutMs: CLIP_TIMEOUT_MS,
    });
    const lengthMs = await readMp4Length(bytes.length, async (offset, length) =>
      bytes.subarray(offset, offset + length),
    );
    reportLength(context, 'clip', footage, lengthMs);
  });
}
