import type {Problem} from '../problem';

export interface SavedMedia {
  id: string;
  /** The server and user it belongs to. */
  owner: string;
  type: 'image' | 'video';
  cameraId: string;
  cameraName: string;
  /** The footage's time, not the time of saving. */
  capturedAt: number;
  /** Where a clip ends, and how much was recorded up to there. */
  endsAt?: number;
  footageMs?: number;
  /** The site's zone, which its times are shown in. */
  timeZone?: string;
  status: 'pending' | 'downloading' | 'done' | 'failed';
  bytes: number;
  /** From 0 to 1, or null where the server gives no length. */
  progress: number | null;
  /** These three are set once it is done. */
  fileName?: string;
  fileUri?: string;
  thumbnailUri?: string;
  /** The file in Downloads, for as long as it is still being written. */
  partialUri?: string;
  problem?: Problem;
}

export const MIME_TYPES = {image: 'image/jpeg', video: 'video/mp4'} as const;
export const EXTENSIONS = {image: 'jpg', video: 'mp4'} as const;
