export const messages = {
  scope: 'tabs',
  english: {
    live: 'Live',
    playback: 'Playback',
    media: 'Media',
    settings: 'Settings',
  },
};
