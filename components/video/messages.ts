export const messages = {
  scope: 'video',
  english: {
    live: 'Live',
    connecting: 'Connecting',
    reconnecting: 'Reconnecting',
    frozen: 'Frozen since {time}',
    offline: 'Offline',
    still: 'Still {time}',
    ptz: 'PTZ',
  },
};
