import {ProblemError} from '../core/problem';
import {type Call, entriesOf, replies} from './contract';
import {describeValue, Fields} from './fields';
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

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** A body is described and never quoted, because it may hold a token. */
function wrongBody(call: Call, reply: Answer, needed: string): ProblemError {
  const json = jsonOf(reply);
  const start = reply.text.trimStart().charAt(0);
  const got =
    json === undefined
      ? ({'': 'empty', '<': 'a web page'}[start] ?? 'not JSON')
      : describeValue(json, true);
  return new ProblemError('badReply', {
    mismatch: {call, field: 'the reply', got, needed},
  });
}

/** The fields of a reply that is one object. */
export function fieldsOf(call: Call, reply: Answer): Fields {
  const json = jsonOf(reply);
  if (!isObject(json)) {
    throw wrongBody(call, reply, 'a JSON object');
  }
  return new Fields(json, call);
}

/** The entries of a reply that is a list. */
export function listOf(call: Call, reply: Answer): unknown[] {
  const entries = entriesOf(jsonOf(reply));
  if (!Array.isArray(entries)) {
    throw wrongBody(call, reply, 'a JSON list');
  }
  return entries;
}

/** What an error's body says, if it is a JSON object. */
export function errorBodyOf(
  reply: Answer,
): ReturnType<typeof replies.error> | undefined {
  const json = jsonOf(reply);
  return isObject(json) ? replies.error(new Fields(json, 'error')) : undefined;
}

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
