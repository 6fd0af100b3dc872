export const messages = {
  scope: 'video',
  english: {
    live: 'Live',
    connecting: 'Connecting',
    reconnecting: 'Reconnecting',
    frozen: 'Frozen since {time}',
    delayed:
      'Delayed {count} {unit, select, second {s} minute {min} hour {h} other {days}}',
    wrongClock: "Or the camera's clock may be wrong.",
    offline: 'Offline',
    still: 'Still {time}',
    ptz: 'PTZ',
  },
};
