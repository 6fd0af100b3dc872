export const messages = {
  scope: 'mediaViewer',
  english: {
    share: 'Share',
    shareAll: 'Share all {count, number}',
  },
};
