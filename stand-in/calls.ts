/** What a call needs: nothing, a token, or a token and a right. */
export const CALLS = {
  login: 'nothing',
  ssoConfig: 'nothing',
  ssoExchange: 'nothing',
  refresh: 'nothing',
  logout: 'nothing',
  audit: 'token',
  me: 'token',
  sites: 'token',
  cameras: 'token',
  snapshot: 'token',
  live: 'token',
  livePlaylist: 'token',
  liveSegment: 'token',
  recordings: 'canPlayback',
  playback: 'canPlayback',
  playbackPlaylist: 'canPlayback',
  playbackSegment: 'canPlayback',
  clip: 'canDownload',
  ptzMove: 'canPtz',
  ptzStop: 'canPtz',
  ptzPreset: 'canPtz',
  presets: 'canPtz',
} as const;

export type CallName = keyof typeof CALLS;

/** Route options that name a call and, if given, its body's required fields. */
export const call = (
  name: CallName,
  required?: Record<string, object>,
  optional?: Record<string, object>,
) => ({
  config: {call: name},
  schema: required && {
    body: {
      type: 'object',
      required: Object.keys(required),
      properties: {...required, ...optional},
    },
  },
});
