import {parseISO} from 'date-fns/parseISO';
import type {InferType} from 'yup';
import {MINUTE, SECOND} from '../core/clock';
import {readReply} from './replies';
import {type credentialsSchema, tokensSchema} from './schemas';
import type {HttpReply} from './transport';

export type Credentials = InferType<typeof credentialsSchema>;

const RENEW_EARLY_MS = 60 * SECOND;
const SOONEST_RENEWAL_MS = 4 * SECOND;
/** For a token that is born expired by our clock, which is then the wrong one. */
const ASSUMED_LIFE_MS = 5 * MINUTE;

/** The server's clock when it answered, to the second, if it says. */
export function serverTimeOf(reply: HttpReply): number | undefined {
  return Date.parse(reply.header('Date') ?? '') || undefined;
}

/**
 * Reads a token pair. Its life is measured on the server's clock and then laid
 * on ours, so a phone that is minutes off still renews once and on time.
 */
export function readCredentials(
  reply: HttpReply,
  {serverUrl, authMethod}: Pick<Credentials, 'serverUrl' | 'authMethod'>,
  now: number,
): Credentials {
  const tokens = readReply(tokensSchema, reply);
  const stated =
    parseISO(tokens.accessExpiresAt).getTime() - (serverTimeOf(reply) ?? now);
  const life = stated > 0 ? stated : ASSUMED_LIFE_MS;
  const early = life - RENEW_EARLY_MS;
  const wait =
    early >= SOONEST_RENEWAL_MS
      ? early
      : Math.max(life / 2, SOONEST_RENEWAL_MS);
  return {
    ...tokens,
    serverUrl,
    authMethod,
    accessExpiresAt: now + life,
    renewAt: now + wait,
  };
}
