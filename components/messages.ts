export const messages = {
  scope: 'common',
  english: {
    back: 'Back',
    cancel: 'Cancel',
    retry: 'Retry',
    loading: 'Loading…',
    offline: 'Offline',
    layout: 'Layout',
    tiles: '{count, plural, one {# tile} other {# tiles}}',
    skipped:
      '{count, plural, one {# entry} other {# entries}} from the server could not be read and {count, plural, one {is} other {are}} left out.',
    unknownZone:
      'This device does not know the site’s time zone, “{zone}”. Times are this device’s own.',
    error: 'Error',
    screenFailed:
      'Something went wrong on this screen. If it happens again, share the log from Settings.',
    tryAgain: 'Try again',
    support: 'Contact: {contact}',
    noMatch: 'Nothing matches “{typed}”.',
    saved: 'Saved to Downloads',
    saving: 'Saving…',
  },
};
