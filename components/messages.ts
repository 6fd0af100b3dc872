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
    noMatch: 'Nothing matches “{typed}”.',
    saved: 'Saved to Downloads',
    saving: 'Saving…',
  },
};
