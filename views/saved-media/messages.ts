export const messages = {
  scope: 'savedMedia',
  english: {
    title: 'Saved media',
    empty: 'Nothing saved yet. Screenshots and clips appear here.',
    image: 'Screenshot, {size}',
    video: 'Clip of {length}, {size}',
    pending: 'Waiting…',
    downloading: 'Downloading, {done}',
    failed: 'Failed. {reason}',
    retry: 'Retry',
    cancel: 'Cancel download',
    share: 'Share',
    delete: 'Delete',
    deleteTitle: 'Delete this {type, select, image {screenshot} other {clip}}?',
    deleteText: '{name} will be removed from Downloads too.',
  },
};
