export const messages = {
  scope: 'bars',
  english: {show: 'Show controls'},
};
