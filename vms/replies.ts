import {tryParse, type Shape} from '../core/tryParse';
import {ProblemError} from '../core/problem';
import {errorSchema} from './schemas';
import type {HttpReply} from './transport';

const LONGEST_MESSAGE = 300;

type Answer = Pick<HttpReply, 'status' | 'text'>;

export function jsonOf(reply: Answer): unknown {
  try {
    return JSON.parse(reply.text);
  } catch {
    return undefined;
  }
}

export function readReply<T>(schema: Shape<T>, reply: HttpReply): T {
  const value = tryParse(schema, jsonOf(reply));
  if (value === undefined) {
    throw new ProblemError('badReply');
  }
  return value;
}

export const errorBodyOf = (reply: Answer) =>
  tryParse(errorSchema, jsonOf(reply));

export function statusProblem(status: number, message?: string): ProblemError {
  const kinds = {
    401: 'unauthorized',
    403: 'forbidden',
    404: 'notFound',
  } as const;
  return new ProblemError(
    kinds[status as keyof typeof kinds] ?? 'serverError',
    {
      status,
      detail: message?.slice(0, LONGEST_MESSAGE),
    },
  );
}

export const isSuccess = (status: number): boolean =>
  status >= 200 && status < 300;

/** Passes a 2xx reply through, and throws what any other status means. */
export function expectSuccess<Reply extends Answer>(reply: Reply): Reply {
  if (!isSuccess(reply.status)) {
    throw statusProblem(reply.status, errorBodyOf(reply)?.message);
  }
  return reply;
}
