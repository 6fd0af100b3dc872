/** Letter case, accents and spacing make no difference to a search. */
const searchKey = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2018\u2019]/g, "'")
    .toLowerCase();

/** A filter over `items` that finds those whose name holds every typed word. */
export function searchByName<T extends {name: string}>(
  items: T[],
): (typed: string) => T[] {
  const keys = items.map(item => searchKey(item.name));
  return typed => {
    const words = searchKey(typed).split(/\s+/);
    return items.filter((_, index) =>
      words.every(word => keys[index]?.includes(word)),
    );
  };
}
