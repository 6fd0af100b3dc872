export const messages = {
  scope: 'singleCamera',
  english: {
    title: 'Camera',
    gone: 'This camera is no longer available.',
    screenshot: 'Screenshot',
    ptz: 'PTZ',
    playback: 'Open playback',
  },
};
