/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** At three bytes a character, a piece is still under 1 MB. */
const PIECE_LENGTH = 300_000;
const MARK = 'pieces\n';

function split(text: string): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + PIECE_LENGTH;
    // Half a surrogate pair would not survive the native store's UTF-8.
    end += (text.codePointAt(end - 1) ?? 0) > 0xffff ? 1 : 0;
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}

/**
 * Android stores a value of any length, but never again reads one over 2 MB.
 * So a long value is stored in pieces, and its own key holds their names.
 */
export function inPieces(disk: KeyValueStore, runId: string): KeyValueStore {
  /** A write that is tried again reuses its names, so a full disk gains no more pieces. */
  let written = 0;

  async function removePieces(key: string, kept: string[]): Promise<void> {
    // Any that are missed go with the next write.
    const names = await disk.getAllKeys().catch(() => []);
    for (const name of names) {
      if (name.endsWith(` of ${key}`) && !kept.includes(name)) {
        await disk.removeItem(name);
      }
    }
  }

  return {
    getAllKeys: () => disk.getAllKeys(),
    async getItem(key) {
      const value = await disk.getItem(key);
      if (!value?.startsWith(MARK)) {
        return value;
      }
      const names = value.slice(MARK.length).split('\n');
      return (await Promise.all(names.map(name => disk.getItem(name)))).join(
        '',
      );
    },
    async setItem(key, value) {
      const pieces = value.length > PIECE_LENGTH ? split(value) : [];
      const names: string[] = [];
      for (const piece of pieces) {
        const name = `piece:${runId}:${written}:${names.length} of ${key}`;
        await disk.setItem(name, piece);
        names.push(name);
      }
      // Until this write the old value stands, whole.
      await disk.setItem(key, names.length ? MARK + names.join('\n') : value);
      written++;
      await removePieces(key, names);
    },
    async removeItem(key) {
      await disk.removeItem(key);
      await removePieces(key, []);
    },
  };
}
