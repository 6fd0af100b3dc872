import type {Span} from '../core/model';
import {classify, StreamError} from '../core/stream/failure';
import type {Session} from './session';

/**
 * Gives a handler that passes on the failure of a request for a recording. A
 * proxy answers 404 to everything while its server restarts, so footage counts
 * as missing only if the server still lists its recordings.
 */
export const confirmMissing =
  (session: Session, cameraId: string, window: Span, signal: AbortSignal) =>
  async (error: unknown): Promise<never> => {
    const {kind, problem} = classify(error);
    if (kind === 'footage') {
      const url = session.paths.recordings(cameraId, window);
      await session.requestNow({url, signal}).catch(() => {
        throw new StreamError({kind: 'server', problem});
      });
    }
    throw error;
  };
