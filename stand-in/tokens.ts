import {jwtVerify, SignJWT} from 'jose';
import {createSecretKey, randomBytes, randomUUID} from 'node:crypto';

/** How long a rotated refresh token still works, in case its reply was lost. */
const REUSE_MS = 10_000;

export function createTokens(lifetimeSeconds: number) {
  let key = createSecretKey(randomBytes(32));
  const grants = new Map<
    string,
    {userId: string; session: string; usedAt?: number}
  >();

  async function issue(userId: string, session: string = randomUUID()) {
    const expiresAt = Math.ceil(Date.now() / 1000 + lifetimeSeconds);
    const refreshToken = randomBytes(24).toString('base64url');
    grants.set(refreshToken, {userId, session});
    const accessToken = await new SignJWT()
      .setProtectedHeader({alg: 'HS256'})
      .setSubject(userId)
      .setJti(randomUUID())
      .setIssuedAt()
      .setExpirationTime(expiresAt)
      .sign(key);
    return {
      accessToken,
      refreshToken,
      accessExpiresAt: new Date(expiresAt * 1000).toISOString(),
      userId,
    };
  }

  return {
    issue,
    userOf: (accessToken: string) =>
      jwtVerify(accessToken, key).then(
        ({payload}) => payload.sub,
        () => undefined,
      ),
    spend(refreshToken: string) {
      const grant = grants.get(refreshToken);
      if (!grant) {
        return undefined;
      }
      grant.usedAt ??= Date.now();
      return Date.now() - grant.usedAt < REUSE_MS ? grant : undefined;
    },
    endSession(refreshToken: string) {
      const ended = grants.get(refreshToken)?.session;
      grants.forEach(
        ({session}, token) => session === ended && grants.delete(token),
      );
    },
    expireAccess() {
      key = createSecretKey(randomBytes(32));
    },
    revokeRefresh: () => grants.clear(),
    setLifetime(seconds: number) {
      lifetimeSeconds = seconds;
    },
  };
}
