import {SECOND} from '../core/clock';
import {ProblemError, toProblem} from '../core/problem';
import type {Envelope, LinkListener, Outcome, PtzLink} from '../core/ptz/link';
import {bodies} from './contract';
import type {Paths} from './paths';
import {errorBodyOf, isSuccess, jsonOf, statusProblem} from './replies';
import type {Session} from './session';
import type {HttpReply, HttpRequest} from './transport';

export const CONTROLLER_HEADER = 'X-Ptz-Controller';
export const SEQUENCE_HEADER = 'X-Ptz-Sequence';

/** How long a stop waits for a refresh, which may be lost, before another goes. */
const STOP_PATIENCE_MS = 2 * SECOND;
const HTML_TAG =
  /<(!doctype html|html|head|body|title|meta|script|form|div|h1|p)[\s>]/i;

function targetOf(
  paths: Paths,
  {cameraId, command}: Envelope,
): Pick<HttpRequest, 'url' | 'json'> {
  switch (command.kind) {
    case 'move':
      return {
        url: paths.ptzMove(cameraId),
        json: bodies.ptzMove(command),
      };
    case 'stop':
      return {url: paths.ptzStop(cameraId)};
    case 'preset':
      return {url: paths.ptzPreset(cameraId), json: bodies.ptzPreset(command)};
  }
}

/** Some servers send a bare "OK" as HTML, so the type is no guide. */
const isWebPage = (reply: HttpReply): boolean =>
  HTML_TAG.test(reply.text) && jsonOf(reply) === undefined;

/** A redirect or a proxy's page says nothing of what the camera did. */
const isFromElsewhere = (reply: HttpReply, askedUrl: string): boolean =>
  reply.url !== askedUrl ||
  (isSuccess(reply.status) ? isWebPage(reply) : reply.status < 400);

function outcomeOf(reply: HttpReply, url: string, sequence: number): Outcome {
  if (isFromElsewhere(reply, url)) {
    return {kind: 'failed', problem: {kind: 'badReply', status: reply.status}};
  }
  if (isSuccess(reply.status)) {
    const ordered = reply.header(SEQUENCE_HEADER) === String(sequence);
    return {kind: 'done', ordered};
  }
  if (reply.status === 401) {
    return {kind: 'unauthorized'};
  }
  const body = errorBodyOf(reply);
  const {problem} = statusProblem(reply.status, body?.message);
  // A refusal is final, so it does not count in a proxy's words or page.
  const refused = reply.status < 500 && (body || !reply.text.trim());
  return {kind: refused ? 'refused' : 'failed', problem};
}

/**
 * Runs a preset that is a camera function. It goes past the controller, which
 * would repeat a reboot, and would take it for the end of a move.
 */
export async function runCameraFunction(
  session: Session,
  cameraId: string,
  index: number,
): Promise<void> {
  const url = session.paths.ptzPreset(cameraId);
  const json = bodies.ptzPreset({index});
  if (
    isFromElsewhere(await session.request({method: 'POST', url, json}), url)
  ) {
    throw new ProblemError('badReply');
  }
}

/** Sends PTZ commands over the session. `controllerId` is new for each run of the app. */
export function createPtzLink(session: Session, controllerId: string): PtzLink {
  async function post(
    envelope: Envelope,
    signal: AbortSignal,
  ): Promise<Outcome> {
    try {
      const {url, json} = targetOf(session.paths, envelope);
      const reply = await session.sendNow({
        method: 'POST',
        url,
        json,
        headers: {
          [CONTROLLER_HEADER]: controllerId,
          [SEQUENCE_HEADER]: String(envelope.sequence),
        },
        timeoutMs: envelope.timeoutMs,
        signal,
      });
      return outcomeOf(reply, url, envelope.sequence);
    } catch (error) {
      return {kind: 'failed', problem: toProblem(error)};
    }
  }

  async function exchange(
    envelope: Envelope,
    listener: LinkListener,
    signal: AbortSignal,
  ): Promise<void> {
    const token = session.credentials.get()?.accessToken;
    const outcome = await post(envelope, signal);
    if (signal.aborted) {
      return;
    }
    listener.answered(outcome);
    if (outcome.kind === 'unauthorized') {
      const isStop = envelope.command.kind === 'stop';
      // If this fails, the controller's next try meets a 401 and asks again.
      await session
        .renew(token, isStop ? STOP_PATIENCE_MS : undefined)
        .then(listener.renewed, () => {});
    } else if (outcome.kind === 'refused' && outcome.problem.status === 403) {
      session.hooks.forbidden();
    }
  }

  return {
    send(envelope, listener) {
      const aborter = new AbortController();
      void exchange(envelope, listener, aborter.signal);
      return () => aborter.abort();
    },
    holdBack: () => session.holdBack(),
  };
}
