export const messages = {
  scope: 'liveGrid',
  english: {
    switchSite: '{site}, switch site',
    filter: 'Filter cameras',
    page: 'page {page} / {pages}',
    previous: 'Previous page',
    next: 'Next page',
    cycle: 'Cycle pages',
    stillsOnly: 'Stills, to save mobile data',
    nextOffline:
      '{count, plural, one {# camera offline, show it} other {# cameras offline, show the next}}',
    offlineHidden: '{name} is offline, and hidden',
    show: 'Show',
    hide: 'Hide camera',
    hidden: '{name} is hidden',
    undo: 'Undo',
    allHidden: 'All cameras are hidden.',
    showAll: 'Show all',
    noCameras: 'This site has no cameras; contact your administrator.',
  },
};
