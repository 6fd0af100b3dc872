import type {Account} from './accounts';
import type {CallName} from './calls';
import type {CameraRecord} from './estate';
import type {LoggedRequest} from './requestLog';

declare module 'fastify' {
  interface FastifyContextConfig {
    call?: CallName;
  }
  interface FastifyRequest {
    /** Set on every named call. */
    logged: LoggedRequest;
    /** Set on calls that need a token. */
    account: Account;
    /** Set on calls whose path has a `cameraId`. */
    camera: CameraRecord;
  }
}
