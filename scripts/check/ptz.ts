import {randomUUID} from 'node:crypto';
import {wait} from '../../core/clock';
import type {Camera} from '../../core/model';
import {type Problem, ProblemError} from '../../core/problem';
import {type Command, MIN_SPEED} from '../../core/ptz/commands';
import {PtzController} from '../../core/ptz/controller';
import type {Outcome, PtzLink} from '../../core/ptz/link';
import {STEP_MS} from '../../core/ptz/timing';
import {createPtzLink} from '../../vms/ptzLink';
import type {Context} from './context';

const LOOK_EVERY_MS = 50;

type Outcomes = Partial<Record<Command['kind'], Outcome>>;

/** Notes the latest outcome of each kind of command. */
const watched = (link: PtzLink, outcomes: Outcomes): PtzLink => ({
  ...link,
  send: (envelope, listener) =>
    link.send(envelope, {
      ...listener,
      answered(outcome) {
        outcomes[envelope.command.kind] = outcome;
        listener.answered(outcome);
      },
    }),
});

/** A command that the check gave up on counts as unanswered, and not as untried. */
function errorOf(outcome?: Outcome): ProblemError {
  const problem: Problem =
    outcome && 'problem' in outcome && outcome.problem.kind !== 'cancelled'
      ? outcome.problem
      : {
          kind: 'unreachable',
          status: outcome?.kind === 'unauthorized' ? 401 : undefined,
        };
  return new ProblemError(problem.kind, problem);
}

async function step(
  {clock, session, report, lastSignal}: Context,
  {id, name}: Camera,
): Promise<void> {
  const outcomes: Outcomes = {};
  let sequence = 0;
  const controller = new PtzController({
    cameraId: id,
    clock,
    link: watched(createPtzLink(session, randomUUID()), outcomes),
    nextSequence: () => ++sequence,
  });
  const hasStopped = (): boolean =>
    !controller.owesStop.get() && controller.motion.get().kind === 'stopped';
  const stopWatching = controller.motion.subscribe(() => {
    if (
      controller.motion.get().kind === 'stopUnconfirmed' &&
      controller.owesStop.get()
    ) {
      stopWatching();
      report.wrong(
        'ptzStop',
        `${name}: no confirmation yet, so it may still be moving. Retrying.`,
      );
    }
  });

  controller.step('right', MIN_SPEED);
  while ((controller.owesStop.get() || !outcomes.move) && !lastSignal.aborted) {
    await wait(clock, LOOK_EVERY_MS);
  }

  const {move, stop} = outcomes;
  if (move?.kind === 'done') {
    report.works(
      'ptzMove',
      `${name}: panned right for ${STEP_MS} ms at speed ${MIN_SPEED}.`,
    );
  } else {
    report.failed('ptzMove', errorOf(move), {name});
  }
  if (stop?.kind === 'done' && hasStopped()) {
    const order = stop.ordered
      ? 'Sequence numbers are enforced.'
      : 'Sequence numbers are not enforced, so the app sends a few more stops.';
    report.works('ptzStop', `${name}: the stop was confirmed. ${order}`);
  } else {
    // A camera that refused the move is not moving.
    report.failed('ptzStop', errorOf(stop), {
      name,
      costsUsers: move?.kind !== 'refused',
    });
  }
  controller.dispose();
}

/** Moves the camera that the administrator named, and no other. */
export async function checkPtz(
  context: Context,
  cameras: Camera[],
  wanted?: string,
): Promise<void> {
  const {report, signal} = context;
  report.untried(
    'ptzPreset',
    'A preset is never sent, since one can reboot a camera.',
  );
  if (wanted === undefined || signal.aborted) {
    const reason = signal.aborted
      ? 'The check ended first.'
      : 'It is sent only with --ptz CAMERA.';
    report.untried('ptzMove', reason);
    return report.untried('ptzStop', reason);
  }
  const steerable = cameras.filter(({ptz, online}) => ptz && online);
  const [camera, ...others] = steerable.filter(
    ({id, name}) =>
      id === wanted || name.toLowerCase() === wanted.toLowerCase(),
  );
  if (camera && !others.length) {
    return step(context, camera);
  }
  const known = steerable.slice(0, 10).map(({id, name}) => `${id} (${name})`);
  report.untried(
    'ptzMove',
    `"${wanted}" must name one online PTZ camera that this account may steer: ${known.join(', ') || 'there is none'}.`,
  );
}
