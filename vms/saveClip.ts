import {SECOND} from '../core/clock';
import {
  type ClipRecording,
  KEYFRAME_INTERVAL_MS,
  missingMs,
  partFrom,
  TOLERANCE_MS,
  withPartSaved,
} from '../core/media/clipParts';
import {saveIdOf} from '../core/media/savedMedia';
import type {Span} from '../core/model';
import {isProblem, ProblemError} from '../core/problem';
import {fetchRecordings} from './catalog';
import {downloadClip, type DownloadDependencies} from './downloadClip';
import type {SaveFolder} from './saveFolder';
import type {SaveJob} from './saveJob';

/** A clip's size is unknown until it starts, so it is reckoned at 2 Mbit/s. */
const BYTES_PER_SECOND = 250_000;
/** A server that fails on so many recordings in a row is not asked for hundreds more. */
const MOST_FAILURES_IN_A_ROW = 3;

export interface ClipDependencies extends DownloadDependencies {
  folder: SaveFolder;
  newId(): string;
}

async function listRecordings(
  {session}: ClipDependencies,
  {item, signal}: SaveJob,
): Promise<ClipRecording[]> {
  const {cameraId, capturedAt: start, endsAt: end = start} = item;
  const {items} = await fetchRecordings(
    session,
    cameraId,
    {start, end},
    signal,
  );
  if (!items.length) {
    throw new ProblemError('noRecording');
  }
  return items.map(span => ({...span, savedTo: span.start}));
}

/** Saves one file, unless it holds no new video, and gives the recordings as they then stand. */
async function savePart(
  deps: ClipDependencies,
  job: SaveJob,
  before: ClipRecording[],
  part: Span,
): Promise<ClipRecording[]> {
  const {lengthMs, hasVideo} = await downloadClip(deps, job, part);
  // Sound alone is all that a recording holds until its first keyframe.
  if (!hasVideo && lengthMs > KEYFRAME_INTERVAL_MS) {
    throw new ProblemError('badStream');
  }
  const after = withPartSaved(before, part, lengthMs);
  const recordings = missingMs(after) > TOLERANCE_MS ? after : undefined;
  const file =
    hasVideo && missingMs(after) < missingMs(before)
      ? {...(await deps.folder.add(job, part.start)), footageMs: lengthMs}
      : undefined;
  const {item} = job;
  if (item.status === 'done') {
    const further = file && {
      ...item,
      ...file,
      id: deps.newId(),
      saveId: saveIdOf(item),
      recordings: undefined,
    };
    job.update({recordings, partialUri: undefined}, further);
  } else if (file) {
    job.update({...file, recordings});
  }
  return after;
}

/**
 * Whether a failure may concern this recording alone: the server has exported
 * others, or this one is so short that it may hold no frame.
 */
const isOwnFailure = (
  error: unknown,
  {start, end}: ClipRecording,
  {item}: SaveJob,
): boolean =>
  isProblem(error, 'notFound') ||
  (isProblem(error, 'brokenFile', 'badStream', 'serverError') &&
    (item.status === 'done' || end - start <= TOLERANCE_MS));

async function saveParts(
  deps: ClipDependencies,
  job: SaveJob,
  listed: ClipRecording[],
): Promise<void> {
  let recordings = listed;
  let failures: unknown[] = [];
  for (const index of listed.keys()) {
    const recording = recordings[index] as ClipRecording;
    if (recording.savedTo < recording.end) {
      try {
        const part = partFrom(recordings, recording);
        recordings = await savePart(deps, job, recordings, part);
        failures = [];
      } catch (error) {
        failures.push(error);
        if (
          !isOwnFailure(error, recording, job) ||
          failures.length === MOST_FAILURES_IN_A_ROW
        ) {
          throw error;
        }
      }
    }
    if (job.item.status === 'done' && !job.item.recordings) {
      return;
    }
  }
  if (failures.length || job.item.status !== 'done') {
    throw failures[0] ?? new ProblemError('badStream');
  }
}

/**
 * Saves a clip, or what it still lacks. A server may end an export early, as at
 * a gap, so each listed recording that is not yet saved is asked for, once.
 */
export async function saveClip(
  deps: ClipDependencies,
  job: SaveJob,
): Promise<void> {
  const recordings = job.item.recordings ?? (await listRecordings(deps, job));
  await deps.folder.withRoom(
    Math.round((missingMs(recordings) / SECOND) * BYTES_PER_SECOND),
    () => saveParts(deps, job, recordings),
  );
}
