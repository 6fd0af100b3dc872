import {searchByName} from './search';

test.each(['cafe', ' CAFÉ  king’s', 'road cafe\u0301'])(
  '%j finds the café',
  typed => {
    const search = searchByName([
      {name: "Café King's Road"},
      {name: 'Depot (north)'},
    ]);
    expect(search(typed)).toEqual([{name: "Café King's Road"}]);
  },
);
