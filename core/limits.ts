import {HOUR, MINUTE} from './clock';

export const limits = {
  sites: 2000,
  camerasPerSite: 2000,
  segmentsPerQuery: 20000,
  replyBytes: 10 * 1000 * 1000,
  playbackCameras: 4,
  playbackMs: 24 * HOUR,
  clipMs: 30 * MINUTE,
} as const;
