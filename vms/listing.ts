import {type Clock, wait} from '../core/clock';
import type {Listing} from '../core/model';
import {type Mismatch, ProblemError} from '../core/problem';
import type {Call} from './contract';
import {describeValue, Fields} from './fields';
import {isObject} from './replies';

/** A longer list is read in several tasks, so that taps are answered between them. */
const ENTRIES_A_TASK = 3000;

/**
 * Reads each entry by itself, so that a malformed one costs no other. A list of
 * which nothing can be read throws, because it must not pass for an empty one.
 */
export async function readListing<T>(
  call: Call,
  entries: unknown[],
  read: (entry: Fields) => T,
  clock: Clock,
): Promise<Required<Listing<T>>> {
  const items: T[] = [];
  const mismatches = new Map<string, Mismatch>();
  const note = (mismatch: Mismatch): void => {
    if (!mismatches.has(mismatch.field)) {
      mismatches.set(mismatch.field, mismatch);
    }
  };
  let firstError: ProblemError | undefined;

  for (let index = 0; index < entries.length; index++) {
    if (index > 0 && index % ENTRIES_A_TASK === 0) {
      await wait(clock, 0);
    }
    const entry = entries[index];
    try {
      if (!isObject(entry)) {
        throw unfit(call, 'an entry', entry, 'an object');
      }
      items.push(read(new Fields(entry, call, note)));
    } catch (error) {
      if (!(error instanceof ProblemError && error.problem.mismatch)) {
        throw error;
      }
      note(error.problem.mismatch);
      firstError ??= error;
    }
  }
  if (firstError && !items.length) {
    throw firstError;
  }
  return {
    items,
    skipped: entries.length - items.length,
    mismatches: [...mismatches.values()],
  };
}

/** The error that leaves an entry out of its list. */
export const unfit = (
  call: Call,
  field: string,
  value: unknown,
  needed: string,
): ProblemError =>
  new ProblemError('badReply', {
    mismatch: {call, field, got: describeValue(value), needed},
  });
