import {generateKeyPairSync, randomUUID} from 'node:crypto';
import type {Adapter, AdapterPayload} from 'oidc-provider';
import {errorPage} from './page';

export const CLIENT_ID = 'business-camera-monitoring';

const TEN_MINUTES = 600;

/** Keeps no browser session, so every sign-in asks who it is for. */
function memoryStore(model: string): Adapter {
  const items = new Map<string, AdapterPayload>();
  const none = async () => undefined;
  return {
    async upsert(id, item) {
      if (model !== 'Session') {
        items.set(id, item);
      }
    },
    find: async id => items.get(id),
    async consume(id) {
      items.set(id, {...items.get(id), consumed: Date.now() / 1000});
    },
    async destroy(id) {
      items.delete(id);
    },
    findByUid: none,
    findByUserCode: none,
    revokeByGrantId: none,
  };
}

export async function createProvider(origin: string) {
  const {default: Provider} = await import('oidc-provider');
  const {privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  return new Provider(`${origin}/sso`, {
    adapter: memoryStore,
    clients: [
      {
        client_id: CLIENT_ID,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        id_token_signed_response_alg: 'ES256',
        redirect_uris: [
          'com.businesscameramonitoring:/oauth',
          'com.businesscameramonitoring://oauth/callback',
          `${origin}/sso-return.html`,
          `${origin.replace('127.0.0.1', 'localhost')}/sso-return.html`,
        ],
      },
    ],
    pkce: {required: () => true},
    jwks: {keys: [privateKey.export({format: 'jwk'})]},
    cookies: {keys: [randomUUID()]},
    features: {
      devInteractions: {enabled: false},
      rpInitiatedLogout: {enabled: false},
    },
    interactions: {url: (_context, {uid}) => `/sso/login/${uid}`},
    findAccount: (_context, accountId) => ({
      accountId,
      claims: () => ({sub: accountId}),
    }),
    expiresWithSession: () => false,
    clientBasedCORS: () => false,
    renderError: context => {
      context.type = 'html';
      context.body = errorPage;
    },
    ttl: {
      AccessToken: TEN_MINUTES,
      Grant: TEN_MINUTES,
      IdToken: TEN_MINUTES,
      Interaction: TEN_MINUTES,
      Session: TEN_MINUTES,
    },
  });
}
