import {authorize as openBrowser} from 'react-native-app-auth';
import type {Authorize} from './contracts';

const redirectUri = 'com.businesscameramonitoring:/oauth';

/** Cancelling has no code of its own: these are Android's and iOS's words, and the provider's. */
const GAVE_UP = /User cancelled flow|error -3\b|access_denied/;

export const authorize: Authorize = async ({issuer, clientId, scopes}) => {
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
      iosPrefersEphemeralSession: true,
      additionalParameters: {prompt: 'login'},
    });
    return {code: authorizationCode, codeVerifier, redirectUri};
  } catch (error) {
    const {code, message} = error as Error & {code?: string};
    if (GAVE_UP.test(`${code} ${message}`)) {
      return null;
    }
    throw error;
  }
};
