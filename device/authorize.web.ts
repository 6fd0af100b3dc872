import * as oauth from 'oauth4webapi';
import type {Authorize} from './contracts';

/** The address that the pop-up came back to, or null if it was closed. */
const returnOf = (popup: Window): Promise<URL | null> =>
  new Promise(resolve => {
    const finish = (address: URL | null): void => {
      clearInterval(poll);
      removeEventListener('message', hear);
      resolve(address);
    };
    const hear = ({source, origin, data}: MessageEvent<string>): void => {
      if (source === popup && origin === location.origin) {
        finish(new URL(data));
      }
    };
    const poll = setInterval(() => popup.closed && finish(null), 250);
    addEventListener('message', hear);
  });

export const authorize: Authorize = async ({issuer, clientId, scopes}) => {
  const popup = open('', 'sso', 'width=420,height=640');
  if (!popup) {
    throw new Error('Allow pop-ups for this page, and try again.');
  }
  try {
    const issuerUrl = new URL(issuer);
    const provider = await oauth.processDiscoveryResponse(
      issuerUrl,
      await oauth.discoveryRequest(issuerUrl, {
        [oauth.allowInsecureRequests]: true,
        signal: AbortSignal.timeout(15_000),
      }),
    );
    const redirectUri = `${location.origin}/sso-return.html`;
    const codeVerifier = oauth.generateRandomCodeVerifier();
    const state = oauth.generateRandomState();
    const page = new URL(provider.authorization_endpoint ?? '');
    oauth.checkProtocol(page, false);
    page.search = new URLSearchParams({
      client_id: clientId,
      redirect_uri: redirectUri,
      response_type: 'code',
      scope: scopes.join(' '),
      prompt: 'login',
      state,
      code_challenge: await oauth.calculatePKCECodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
    }).toString();
    popup.location.href = page.href;
    const address = await returnOf(popup);
    const reason = address?.searchParams.get('error_description');
    if (reason) {
      throw new Error(reason);
    }
    if (!address || address.searchParams.get('error') === 'access_denied') {
      return null;
    }
    const answer = oauth.validateAuthResponse(
      provider,
      {client_id: clientId},
      address,
      state,
    );
    return {code: answer.get('code') ?? '', codeVerifier, redirectUri};
  } finally {
    popup.close();
  }
};
