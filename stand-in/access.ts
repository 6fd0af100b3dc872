import type {FastifyInstance} from 'fastify';
import {CALLS} from './calls';
import {found, Refusal} from './refusal';
import type {State} from './state';

/** Holds every call to its token, its right and the user's sites. */
export function guardCalls(app: FastifyInstance, state: State) {
  app.addHook('preValidation', async request => {
    const needs = request.logged ? CALLS[request.logged.call] : 'nothing';
    if (needs === 'nothing') {
      return;
    }
    const token = /^Bearer (.+)/i.exec(
      request.headers.authorization ?? '',
    )?.[1];
    const userId = token && (await state.tokens.userOf(token));
    const account = state.accounts.find(({id}) => id === userId);
    if (!account || account.disabled) {
      throw new Refusal(
        401,
        'invalid_token',
        'The access token is missing or has expired',
      );
    }
    request.account = account;
    if (needs !== 'token' && !account[needs]) {
      throw new Refusal(
        403,
        'forbidden',
        'Your account does not have this right',
      );
    }
    const params = request.params as {cameraId?: string; siteId?: string};
    if (params.cameraId !== undefined) {
      request.camera = found(state.cameras.get(params.cameraId), 'camera');
    }
    const siteId = request.camera?.siteId ?? params.siteId;
    if (siteId !== undefined && !account.siteIds.includes(siteId)) {
      throw new Refusal(
        403,
        'forbidden',
        'Your account does not have this site',
      );
    }
  });
}

export function mustBeOnline(camera: {online: boolean}) {
  if (!camera.online) {
    throw new Refusal(503, 'camera_offline', 'The camera is offline');
  }
}
