export const messages = {
  scope: 'saving',
  english: {
    saving: 'Saving…',
    saved: 'Saved to Downloads',
    files: '{count, number} files',
    notSaved:
      '{type, select, image {Screenshot} other {Clip}} not saved: {cameras}',
    partlySaved: 'Not all was saved: {cameras}',
    incomplete: 'Incomplete: {saved} of {total}',
    retry: 'Retry',
    saveCurrent: 'Save current picture',
    share: 'Share',
  },
};
