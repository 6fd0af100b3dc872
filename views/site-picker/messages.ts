export const messages = {
  scope: 'sitePicker',
  english: {
    title: 'Choose a site',
    search: 'Search sites',
    counts:
      '{cameras, plural, one {# camera} other {# cameras}}, {online, number} online',
    current: 'current site',
    none: 'No sites assigned; contact your administrator.',
    checkAgain: 'Check again',
  },
};
