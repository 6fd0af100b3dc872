import type {SavedMedia} from '../core/media/savedMedia';
import {isKnownZone} from '../core/zonedTime';

type Fields = Record<string, unknown>;
type Check = (value: unknown) => boolean;
type Checks = Partial<Record<keyof SavedMedia, Check>>;

/** A later time would make an invalid Date. */
const LARGEST_NUMBER = 8e15;

const isObject = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null;
const isText = (value: unknown): value is string => typeof value === 'string';
const isNumber: Check = value =>
  typeof value === 'number' && value >= 0 && value <= LARGEST_NUMBER;
const isOneOf =
  (...values: unknown[]): Check =>
  value =>
    values.includes(value);
const isRecording: Check = value =>
  isObject(value) && [value.start, value.end, value.savedTo].every(isNumber);

const REQUIRED = Object.entries({
  id: isText,
  owner: isText,
  type: isOneOf('image', 'video'),
  cameraId: isText,
  capturedAt: isNumber,
  status: isOneOf('pending', 'downloading', 'done', 'failed'),
} satisfies Checks);

const OPTIONAL = Object.entries({
  saveId: isText,
  cameraName: isText,
  dateInDoubt: isOneOf(true),
  endsAt: isNumber,
  footageMs: isNumber,
  recordings: value => Array.isArray(value) && value.every(isRecording),
  timeZone: value => isText(value) && isKnownZone(value),
  bytes: isNumber,
  progress: isNumber,
  fileName: isText,
  fileUri: isText,
  thumbnailUri: isText,
  partialUri: isText,
  problem: value => isObject(value) && isText(value.kind),
} satisfies Checks);

const FIELDS = [...REQUIRED, ...OPTIONAL].map(([name, check], index) => ({
  name,
  check,
  required: index < REQUIRED.length,
}));

function readItem(stored: Fields): SavedMedia[] {
  const item: Fields = {cameraName: '', bytes: 0, progress: null};
  for (const {name, check, required} of FIELDS) {
    const value = stored[name];
    if (value !== undefined && check(value)) {
      item[name] = value;
    } else if (required) {
      return [];
    }
  }
  return [item as unknown as SavedMedia];
}

/**
 * The stored items, less the fields and items that cannot be read. A schema
 * would hold up the launch for seconds over a few thousand of them.
 */
export const readStoredMedia = (stored: unknown): SavedMedia[] =>
  Array.isArray(stored) ? stored.filter(isObject).flatMap(readItem) : [];
