import {createHash, randomBytes} from 'node:crypto';
import {URL, URLSearchParams} from 'node:url';
import type * as Library from 'react-native-app-auth';
import {whileCovered} from '../appState';
import {device, isAndroid} from '../device';
import {load} from '../network';

const cancelled = (): Error =>
  Object.assign(
    new Error(
      isAndroid
        ? 'User cancelled flow'
        : 'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
    ),
    {code: isAndroid ? 'authentication_error' : 'authentication_failed'},
  );

/** Follows redirects with cookies, until a page shows or the app's scheme is reached. */
async function browse(
  url: URL,
  cookies: Map<string, string>,
  form?: URLSearchParams,
): Promise<URL> {
  if (url.protocol !== 'http:') {
    return url;
  }
  const {headers} = await load({
    url: url.href,
    method: form ? 'POST' : 'GET',
    body: form?.toString(),
    headers: {
      cookie: [...cookies.values()].join('; '),
      'content-type': 'application/x-www-form-urlencoded',
    },
  });
  for (const cookie of headers['set-cookie'] ?? []) {
    cookies.set(cookie.replace(/[=].*/, ''), cookie.replace(/;.*/, ''));
  }
  return headers.location
    ? browse(new URL(headers.location, url), cookies)
    : url;
}

/** Signs in at the real provider, as the user would in the browser. */
export const authorize: typeof Library.authorize = async config => {
  if (isAndroid && !config.dangerouslyAllowInsecureHttpRequests) {
    throw new Error('only https connections are permitted');
  }
  const discovery = await load({
    url: `${config.issuer}/.well-known/openid-configuration`,
  });
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    ...config.additionalParameters,
    client_id: config.clientId,
    scope: config.scopes.join(' '),
    redirect_uri: config.redirectUrl,
    response_type: 'code',
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256')
      .update(codeVerifier)
      .digest('base64url'),
  });
  const start = `${JSON.parse(discovery.text).authorization_endpoint}?${query}`;

  return whileCovered(async () => {
    const ephemeral = isAndroid
      ? config.androidPrefersEphemeralSession
      : config.iosPrefersEphemeralSession;
    const cookies = ephemeral
      ? new Map<string, string>()
      : device.browserCookies;
    const page = await browse(new URL(start), cookies);
    if (!device.ssoUser) {
      throw cancelled();
    }
    if (device.ssoRefusal !== null) {
      // Both platforms give the provider's description, or else the bare code.
      const code = 'access_denied';
      throw Object.assign(new Error(device.ssoRefusal || code), {code});
    }
    const form = {username: device.ssoUser, password: 'demo'};
    const back = await browse(page, cookies, new URLSearchParams(form));
    // By default the library spends the code itself, and gives neither back.
    const grant = config.skipCodeExchange
      ? {authorizationCode: back.searchParams.get('code'), codeVerifier}
      : {};
    return grant as Library.AuthorizeResult;
  });
};
