export const messages = {
  scope: 'clip',
  english: {
    title: 'Clip of {camera}',
    length: 'Length {length}',
    lengthWithGap: 'Length {length}. The rest was not recorded.',
    start: 'Start here',
    end: 'End here',
    startsAt: 'Start here, now {time}',
    endsAt: 'End here, now {time}',
    lengths: 'Clip length',
    minutes: '{count} min',
    tooLong: 'A clip can be 30 minutes at most.',
    empty: '{cameras} recorded nothing in these minutes.',
    cancel: 'Cancel',
    save: 'Save clip',
    saveAll: 'Save all cameras',
  },
};
