import {jwtDecode, type JwtPayload} from 'jwt-decode';
import {MINUTE, SECOND} from '../core/clock';
import {replies} from './contract';
import {fieldsOf} from './replies';
import {serverTimeOf} from './serverClock';
import type {HttpReply} from './transport';

export interface Credentials {
  serverUrl: string;
  /** It is empty until the server has said whose the tokens are. */
  userId: string;
  authMethod: 'password' | 'sso';
  accessToken: string;
  refreshToken: string;
  /** By the phone's clock, as is `renewAt`. */
  accessExpiresAt: number;
  renewAt: number;
}

/** What is known before the tokens come. A renewal knows the old ones too. */
type Known = Pick<Credentials, 'serverUrl' | 'authMethod'> & {
  refreshToken?: string;
};

const RENEW_EARLY_MS = 60 * SECOND;
const SOONEST_RENEWAL_MS = 4 * SECOND;
/** For a token of unknown life, or one that a wrong clock makes seem expired. */
const ASSUMED_LIFE_MS = 5 * MINUTE;

export const SIGN_IN_CALLS = {password: 'login', sso: 'ssoExchange'} as const;

function claimsOf(token: string): JwtPayload {
  try {
    return {...jwtDecode(token)};
  } catch {
    return {};
  }
}

/** How long the access token lives, by the reply or else by the token itself. */
function lifeOf(
  {accessToken, expiresAt, lifeSeconds}: ReturnType<typeof replies.tokens>,
  serverTime: number,
): number {
  const end = expiresAt ?? Number(claimsOf(accessToken).exp) * SECOND;
  const life =
    lifeSeconds && !expiresAt ? lifeSeconds * SECOND : end - serverTime;
  return life > 0 ? life : ASSUMED_LIFE_MS;
}

/**
 * Reads new tokens. Their life is measured on the server's clock and then laid
 * on ours, so a phone that is minutes off still renews once and on time.
 */
export function readCredentials(
  reply: HttpReply,
  known: Known,
  now: number,
): Credentials {
  const {serverUrl, authMethod, refreshToken} = known;
  const call = refreshToken ? 'refresh' : SIGN_IN_CALLS[authMethod];
  const tokens = replies.tokens(fieldsOf(call, reply), refreshToken);
  const life = lifeOf(tokens, serverTimeOf(reply) ?? now);
  const early = life - RENEW_EARLY_MS;
  const wait =
    early >= SOONEST_RENEWAL_MS
      ? early
      : Math.max(life / 2, SOONEST_RENEWAL_MS);
  return {
    serverUrl,
    authMethod,
    userId: tokens.userId ?? '',
    accessToken: tokens.accessToken,
    refreshToken: tokens.refreshToken,
    accessExpiresAt: now + life,
    renewAt: now + wait,
  };
}
