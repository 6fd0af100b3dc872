/** An error that is sent to the client as `{code, message}`. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function found<T>(value: T | undefined | false, what: string): T {
  if (!value) {
    throw new Refusal(404, 'not_found', `There is no such ${what}`);
  }
  return value;
}
