export const messages = {
  scope: 'liveGrid',
  english: {
    switchSite: '{site}, switch site',
    filter: 'Filter cameras',
    page: 'page {page} / {pages}',
    previous: 'Previous page',
    next: 'Next page',
    hide: 'Hide camera',
    hidden: '{name} is hidden',
    undo: 'Undo',
    allHidden: 'All cameras are hidden.',
    showAll: 'Show all',
    noCameras: 'This site has no cameras; contact your administrator.',
  },
};
