export const tileMessages = {
  scope: 'playbackTile',
  english: {
    gap: 'no recording',
    broken: 'This footage will not play.',
    loading: 'Loading…',
    selected: 'selected',
  },
};
