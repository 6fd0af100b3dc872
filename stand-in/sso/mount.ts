import type {FastifyInstance} from 'fastify';
import {decodeJwt} from 'jose';
import {text} from 'node:stream/consumers';
import type {SsoConfig, SsoGrant} from '../../core/model';
import {accountFor} from '../accounts';
import type {State} from '../state';
import {errorPage, loginPage} from './page';
import {CLIENT_ID, createProvider} from './provider';

const HTML = 'text/html; charset=utf-8';

/** Puts an OpenID provider at /sso. It is loaded when first asked for. */
export function mountSso(app: FastifyInstance, state: State) {
  let loading: ReturnType<typeof createProvider> | undefined;
  const load = () => (loading ??= createProvider(app.listeningOrigin));

  app.register(async scope => {
    // The provider reads its own bodies.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, done) => done(null));
    scope.setErrorHandler((_error, _request, reply) =>
      reply.code(400).type(HTML).send(errorPage),
    );

    scope.get('/sso/login/:uid', async (_request, reply) =>
      reply.type(HTML).send(loginPage()),
    );

    scope.post('/sso/login/:uid', async ({raw}, reply) => {
      const provider = await load();
      const form = new URLSearchParams(await text(raw));
      if (form.has('cancel')) {
        return reply.redirect(
          await provider.interactionResult(raw, reply.raw, {
            error: 'access_denied',
          }),
          303,
        );
      }
      const account = accountFor(
        state.accounts,
        form.get('username') ?? '',
        form.get('password') ?? '',
      );
      if (!account) {
        return reply.type(HTML).send(loginPage(true));
      }
      const grant = new provider.Grant({
        accountId: account.id,
        clientId: CLIENT_ID,
      });
      grant.addOIDCScope('openid');
      const result = {
        login: {accountId: account.id},
        consent: {grantId: await grant.save()},
      };
      return reply.redirect(
        await provider.interactionResult(raw, reply.raw, result),
        303,
      );
    });

    scope.all('/sso/*', async ({raw, url}, reply) => {
      const provider = await load();
      reply.hijack();
      await provider.callback()(
        Object.assign(raw, {originalUrl: url, url: url.slice('/sso'.length)}),
        reply.raw,
      );
    });
  });

  return {
    config: (): SsoConfig => ({
      issuer: `${app.listeningOrigin}/sso`,
      clientId: CLIENT_ID,
      scopes: ['openid'],
    }),

    /** Spends a code at the provider, and gives the user's id if it is accepted. */
    async spend({code, codeVerifier, redirectUri}: SsoGrant) {
      const response = await fetch(`${app.listeningOrigin}/sso/token`, {
        method: 'POST',
        body: new URLSearchParams({
          grant_type: 'authorization_code',
          client_id: CLIENT_ID,
          code,
          code_verifier: codeVerifier,
          redirect_uri: redirectUri,
        }),
      });
      const {id_token: idToken} = (await response.json()) as {
        id_token?: string;
      };
      return idToken && decodeJwt(idToken).sub;
    },
  };
}

export type Sso = ReturnType<typeof mountSso>;
