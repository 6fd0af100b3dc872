import {type Mismatch, ProblemError, type ProblemKind} from '../core/problem';
import {APP_SCHEME} from '../core/ssoRedirect';
import {isKnownZone} from '../core/zonedTime';

/**
 * What a field may hold. These are plain functions rather than yup schemas,
 * which take a quarter of a second over 2,000 cameras on Hermes.
 */
interface FieldType<T> {
  /** Completes the sentence "It must be …". */
  needed: string;
  read(value: unknown): T | undefined;
  /** A secret's value is never quoted. */
  secret?: boolean;
  /** Gives a more exact problem than `badReply`, where there is one. */
  problemOf?(value: unknown): ProblemKind | undefined;
}

const LONGEST_QUOTE = 60;

/** Says what a value is. It quotes nothing from inside a list or an object. */
export function describeValue(value: unknown, secret = false): string {
  if (value === undefined || value === null) {
    return value === null ? 'null' : 'missing';
  }
  if (typeof value === 'object') {
    return Array.isArray(value) ? 'a list' : 'an object';
  }
  return secret && value !== ''
    ? `an unusable ${typeof value}`
    : JSON.stringify(value).slice(0, LONGEST_QUOTE);
}

/** Reads the fields of one object in a reply. */
export class Fields {
  constructor(
    private readonly source: Record<string, unknown>,
    private readonly call: string,
    private readonly onIgnored?: (mismatch: Mismatch) => void,
  ) {}

  /** Throws if the field cannot be read. */
  required<T>(field: string, type: FieldType<T>): T {
    const value = type.read(this.source[field]);
    if (value === undefined) {
      throw new ProblemError(
        type.problemOf?.(this.source[field]) ?? 'badReply',
        {mismatch: this.mismatch(field, type)},
      );
    }
    return value;
  }

  /** A null or a blank counts as absent. Any other unreadable value is reported too. */
  optional<T>(field: string, type: FieldType<T>): T | undefined {
    const sent = this.source[field];
    if (sent === undefined || sent === null) {
      return undefined;
    }
    const value = type.read(sent);
    if (value === undefined && (typeof sent !== 'string' || sent.trim())) {
      this.onIgnored?.(this.mismatch(field, type));
    }
    return value;
  }

  private mismatch(field: string, type: FieldType<unknown>): Mismatch {
    const got = describeValue(this.source[field], type.secret);
    return {call: this.call, field, got, needed: type.needed};
  }
}

const asString = (value: unknown): string =>
  typeof value === 'string' || typeof value === 'number' ? `${value}` : '';

export const text: FieldType<string> = {
  needed: 'text',
  read: value => asString(value).trim() || undefined,
};

/** A refresh token, or an address, which may be signed. */
export const secretText: FieldType<string> = {...text, secret: true};

/** An id becomes one segment of a path, where dots alone would climb out. */
export const id: FieldType<string> = {
  needed: 'an id',
  read(value) {
    const sent = asString(value);
    return sent && sent !== '.' && sent !== '..' ? sent : undefined;
  },
};

/** A token becomes a header, so it must be printable ASCII. */
export const token: FieldType<string> = {
  needed: 'a token of printable characters',
  secret: true,
  read: value => /^[!-~]+$/.exec(asString(value).trim())?.[0],
};

const FLAGS = new Map<unknown, boolean>([
  ['true', true],
  ['1', true],
  ['false', false],
  ['0', false],
]);

export const flag: FieldType<boolean> = {
  needed: 'true or false',
  read: value =>
    typeof value === 'boolean'
      ? value
      : FLAGS.get(asString(value).toLowerCase()),
};

const numberWhere = (
  needed: string,
  fits: (value: number) => boolean,
): FieldType<number> => ({
  needed,
  read(value) {
    const sent = typeof value === 'number' ? value : Number(text.read(value));
    return fits(sent) ? sent : undefined;
  },
});

export const number = numberWhere('a number', Number.isFinite);
export const integer = numberWhere('a whole number', Number.isInteger);
export const count = numberWhere(
  'a whole number from 0 up',
  value => Number.isInteger(value) && value >= 0,
);

export const words: FieldType<string[]> = {
  needed: 'a list of words',
  read: value =>
    Array.isArray(value) && value.every(word => typeof word === 'string')
      ? value
      : undefined,
};

export const zone: FieldType<string> = {
  needed: 'an IANA time zone, such as Europe/London',
  read(value) {
    const name = text.read(value);
    return name && isKnownZone(name) ? name : undefined;
  },
};

export const appAddress: FieldType<string> = {
  needed: `an address that starts with ${APP_SCHEME}:`,
  read(value) {
    const address = text.read(value);
    return address?.startsWith(`${APP_SCHEME}:`) ? address : undefined;
  },
};

const ISO_TIME =
  /^\s*(\d{4}-\d\d-\d\d)[Tt ](\d\d:\d\d(?::\d\d)?)(?:[.,](\d+))? ?(?:([Zz])|([+-]\d\d):?(\d\d)?)?\s*$/;

/**
 * Milliseconds since the epoch, with any smaller part kept as a fraction. The
 * time is put in the one form that every engine's own `Date.parse` reads.
 */
export const time: FieldType<number> = {
  needed: 'a time with its zone, such as 2027-01-05T09:00:00Z',
  read(value) {
    const parts = ISO_TIME.exec(asString(value));
    if (!parts || !(parts[4] || parts[5])) {
      return undefined;
    }
    const offset = parts[5] ? `${parts[5]}:${parts[6] ?? '00'}` : 'Z';
    const seconds = Date.parse(`${parts[1]}T${parts[2]}${offset}`);
    const fraction = parts[3] ? Number(`0.${parts[3]}`) * 1000 : 0;
    return Number.isNaN(seconds) ? undefined : seconds + fraction;
  },
  problemOf: value =>
    time.read(`${asString(value).trim()}Z`) === undefined
      ? undefined
      : 'noTimeZone',
};
