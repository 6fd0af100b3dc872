import * as appAuth from 'react-native-app-auth';
import {authorize} from './authorize';

test('single sign-on uses PKCE, and leaves the code for the server to exchange', async () => {
  const browser = jest
    .spyOn(appAuth, 'authorize')
    .mockResolvedValue({authorizationCode: 'code', codeVerifier: 'verifier'});
  const grant = await authorize({
    issuer: 'https://sso.example',
    clientId: 'cameras',
    scopes: ['openid'],
  });

  expect(browser.mock.calls).toMatchObject([
    [{usePKCE: true, skipCodeExchange: true}],
  ]);
  expect(grant).toMatchObject({code: 'code', codeVerifier: 'verifier'});
});
