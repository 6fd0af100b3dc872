import type {ValidateOptions} from 'yup';

/** Any yup schema that gives a `T`. */
export interface Shape<T> {
  validateSync(value: unknown, options: ValidateOptions): T;
}

/** `value` as the schema describes it, or nothing if it does not fit. */
export function tryParse<T>(shape: Shape<T>, value: unknown): T | undefined {
  try {
    return shape.validateSync(value, {
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch {
    return undefined;
  }
}

/** The entries of a list that fit. Anything but a list has none. */
export const tryParseEach = <T>(shape: Shape<T>, list: unknown): T[] =>
  Array.isArray(list)
    ? list.flatMap(entry => tryParse(shape, entry) ?? [])
    : [];
