import {authorize as openBrowser} from 'react-native-app-auth';
import {DEFAULT_REDIRECT_URI} from '../core/ssoRedirect';
import type {Authorize} from './contracts';

/**
 * Cancelling has no code of its own. These are Android's and iOS's words for it,
 * and the message that both give when a provider denies access with no reason.
 */
const GAVE_UP = /User cancelled flow|error -3\b|^access_denied\W*$/;

export const authorize: Authorize = async ({
  issuer,
  clientId,
  scopes,
  redirectUri = DEFAULT_REDIRECT_URI,
}) => {
  try {
    const {authorizationCode, codeVerifier = ''} = await openBrowser({
      issuer,
      clientId,
      scopes,
      redirectUrl: redirectUri,
      usePKCE: true,
      useNonce: false,
      // The server spends the code, not the library.
      skipCodeExchange: true,
      // For the demo: the network security config allows http to loopback alone.
      dangerouslyAllowInsecureHttpRequests: issuer.startsWith('http:'),
      // On a shared tablet, the next person must not inherit this sign-in.
      androidPrefersEphemeralSession: true,
      iosPrefersEphemeralSession: true,
      additionalParameters: {prompt: 'login'},
    });
    return {code: authorizationCode, codeVerifier, redirectUri};
  } catch (error) {
    if (GAVE_UP.test((error as Error).message)) {
      return null;
    }
    throw error;
  }
};
