export const messages = {
  scope: 'singleCamera',
  english: {
    title: 'Camera',
    gone: 'This camera is no longer available.',
    screenshot: 'Screenshot',
    ptz: 'PTZ',
    playback: 'Open playback',
    previous: 'Previous camera',
    next: 'Next camera',
    position: '{position, number} of {count, number}',
    lastRecording: 'Play last recording',
  },
};
