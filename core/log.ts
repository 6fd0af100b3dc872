import type {Clock} from './clock';

const MOST_ENTRIES = 500;
const LONGEST_MESSAGE = 200;

interface Entry {
  at: number;
  source: string;
  message: string;
}

/**
 * The latest changes of state and failed calls, kept in memory only. Users
 * share it, so callers write names of states and kinds of failure, and never a
 * header, a body or a query, which can hold a token, a password or a place.
 */
export class Log {
  private readonly entries: Entry[] = [];

  constructor(private readonly clock: Pick<Clock, 'now'>) {}

  add(source: string, message: string): void {
    this.entries.push({
      at: this.clock.now(),
      source: source.slice(0, LONGEST_MESSAGE),
      message: message.slice(0, LONGEST_MESSAGE),
    });
    if (this.entries.length > MOST_ENTRIES) {
      this.entries.shift();
    }
  }

  /** One line an entry, oldest first. */
  text(): string {
    return this.entries
      .map(({at, source, message}) =>
        `${new Date(at).toISOString()} ${source}: ${message}`.replace(
          /\s+/g,
          ' ',
        ),
      )
      .join('\n');
  }
}
