import type {Cancel, Clock} from '../clock';
import type {Log} from '../log';
import {Timer} from '../timer';
import {PtzController} from './controller';
import type {PtzLink} from './link';
import {BACKGROUND_MS, SIGN_OUT_WAIT_MS} from './timing';

/** The cameras that are owed a stop, kept where they outlive the app. */
export interface OwedStops {
  list(): string[];
  add(cameraId: string): void;
  remove(cameraId: string): void;
}

export interface ControllersOptions {
  clock: Clock;
  link: PtzLink;
  owed: OwedStops;
  log?: Log;
  /** Shows or removes the warning that a camera may still be moving. */
  setWarning(cameraId: string, shown: boolean): void;
  /** Keeps `clock` running in the background until the result is called. */
  stayAwake(): Cancel;
}

/** Keeps one controller for each camera, so that stopping outlives the screen. */
export class PtzControllers {
  private readonly controllers = new Map<string, PtzController>();
  private readonly waiting = new Set<() => void>();
  /** The count never restarts, because the server remembers it for as long as the app runs. */
  private sequence = 0;
  private readonly awakeEnd: Timer;
  private endAwake?: Cancel;

  constructor(private readonly options: ControllersOptions) {
    this.awakeEnd = new Timer(options.clock);
  }

  controller(cameraId: string): PtzController {
    return this.controllers.get(cameraId) ?? this.create(cameraId);
  }

  releaseAll(): void {
    this.controllers.forEach(controller => controller.release());
  }

  /** The app stays awake for a while, because a frozen one cannot retry a stop. */
  enterBackground(): void {
    this.releaseAll();
    this.controllers.forEach(controller => controller.cancelPresetResume());
    if (this.owesAny()) {
      this.endAwake ??= this.options.stayAwake();
      this.awakeEnd.set(BACKGROUND_MS, () => this.stopStayingAwake());
    }
  }

  /** Sends the owed stops at a relaunch, a return to the foreground or a reconnection. */
  sendOwed(): void {
    for (const cameraId of [...this.options.owed.list()]) {
      this.controller(cameraId).sendOwed();
    }
  }

  onServerAnswer(): void {
    this.controllers.forEach(controller => controller.onServerAnswer());
  }

  /** Before sign-out, gives every owed stop a short chance while there are tokens. */
  settle(): Promise<void> {
    for (const cameraId of [...this.options.owed.list()]) {
      this.controller(cameraId).stop();
    }
    this.releaseAll();
    if (!this.owesAny()) {
      return Promise.resolve();
    }
    return new Promise(resolve => {
      const done = (): void => {
        cancel();
        this.waiting.delete(done);
        resolve();
      };
      const cancel = this.options.clock.after(SIGN_OUT_WAIT_MS, done);
      this.waiting.add(done);
    });
  }

  /** Ends with the session. Owed stops and warnings stay stored for the next one. */
  reset(): void {
    this.releaseAll();
    const dropped = [...this.controllers.values()];
    this.controllers.clear();
    dropped.forEach(controller => controller.dispose());
    this.stopWaiting();
  }

  private create(cameraId: string): PtzController {
    const {clock, link, owed, log, setWarning} = this.options;
    const controller = new PtzController({
      cameraId,
      clock,
      link,
      nextSequence: () => ++this.sequence,
      setWarning: shown => setWarning(cameraId, shown),
      owesStop: owed.list().includes(cameraId),
    });
    controller.owesStop.subscribe(() => {
      if (controller.owesStop.get()) {
        owed.add(cameraId);
      } else {
        owed.remove(cameraId);
        if (!this.owesAny()) {
          this.stopWaiting();
        }
      }
    });
    controller.motion.subscribe(() =>
      log?.add(`ptz ${cameraId}`, controller.motion.get().kind),
    );
    this.controllers.set(cameraId, controller);
    return controller;
  }

  private owesAny(): boolean {
    return [...this.controllers.values()].some(({owesStop}) => owesStop.get());
  }

  private stopWaiting(): void {
    this.waiting.forEach(done => done());
    this.stopStayingAwake();
  }

  private stopStayingAwake(): void {
    this.awakeEnd.clear();
    this.endAwake?.();
    this.endAwake = undefined;
  }
}
