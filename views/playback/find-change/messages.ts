export const messages = {
  scope: 'findChange',
  english: {
    title: 'Find a change',
    subtitle: '{from} to {to}, {camera}',
    hint: 'Tap the first still that looks different',
    still: 'Still at {time}',
    enlarge: 'Enlarge {time}',
    missing: 'No still',
    earlier: 'Earlier still',
    later: 'Later still',
    differs: 'First that looks different',
    play: 'Play from {time}',
    playShort: 'Play',
    noSnapshots:
      'The server has no stills of these recordings. Use the timeline or fast forward instead.',
    noFootage: '{camera} recorded nothing in this period.',
  },
};
