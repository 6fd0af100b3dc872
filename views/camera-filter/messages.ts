export const messages = {
  scope: 'cameraFilter',
  english: {
    title: 'Cameras',
    close: 'Close filter',
    shown: '{shown, number} of {total, number} shown',
    showAll: 'Show all',
    offline: 'Offline',
  },
};
