import type {Problem} from '../problem';
import {type ClipRecording, missingMs, recordedMs} from './clipParts';

/** One file in Downloads, or the request for one. */
export interface SavedMedia {
  id: string;
  /** The files of one save share it: each camera's, and each further part. */
  saveId?: string;
  /** The server and user it belongs to. */
  owner: string;
  type: 'image' | 'video';
  cameraId: string;
  cameraName: string;
  /** The footage's time, not the time of saving. */
  capturedAt: number;
  /** The camera's clock may be wrong, so the server's snapshot of that time may be another picture. */
  dateInDoubt?: boolean;
  /** Where the range that was asked for ends. */
  endsAt?: number;
  /** How long a clip's file plays. */
  footageMs?: number;
  /** While a clip lacks footage, its first part holds what was recorded and what is saved. */
  recordings?: ClipRecording[];
  /** The site's zone, which its times are shown in. */
  timeZone?: string;
  /** How far it had come when it was stored. Screens go by `statusOf`. */
  status: 'pending' | 'downloading' | 'done' | 'failed';
  bytes: number;
  progress: number | null;
  /** These three are set once it is done. */
  fileName?: string;
  fileUri?: string;
  thumbnailUri?: string;
  /** The file in Downloads, for as long as it is still being written. */
  partialUri?: string;
  problem?: Problem;
}

export type SaveProgress =
  | {kind: 'pending'}
  /** `fraction` runs from 0 to 1, where the server gives a length. */
  | {kind: 'downloading'; bytes: number; fraction?: number};

export type SaveStatus =
  | SaveProgress
  | {kind: 'done'}
  | {kind: 'incomplete'; savedMs: number; totalMs: number; problem?: Problem}
  | {kind: 'failed'; problem: Problem};

/** An unfinished item that is not being saved was interrupted, as when the app was killed. */
export function statusOf(
  {status, recordings, problem}: SavedMedia,
  progress?: SaveProgress,
): SaveStatus {
  if (progress) {
    return progress;
  }
  if (status !== 'done') {
    return {kind: 'failed', problem: problem ?? {kind: 'interrupted'}};
  }
  if (!recordings) {
    return {kind: 'done'};
  }
  const totalMs = recordedMs(recordings);
  const savedMs = totalMs - missingMs(recordings);
  return {kind: 'incomplete', savedMs, totalMs, problem};
}

/** An item of version 1 was a save by itself. */
export const saveIdOf = ({id, saveId = id}: SavedMedia): string => saveId;

/** The finished items of the save that `item` belongs to. */
export const savedWith = (
  item: SavedMedia,
  items: SavedMedia[],
): SavedMedia[] =>
  items.filter(
    other => other.status === 'done' && saveIdOf(other) === saveIdOf(item),
  );

export const MIME_TYPES = {image: 'image/jpeg', video: 'video/mp4'} as const;
export const EXTENSIONS = {image: 'jpg', video: 'mp4'} as const;
