import fc from 'fast-check';
import type {Direction} from './commands';
import {
  BROKEN,
  LOST,
  Rig,
  type Sent,
  UNAUTHORIZED,
  wordFor,
} from './rig.test.kit';

const SETTINGS = {seed: 20270106, numRuns: 400};

const direction = fc.constantFrom<Direction>('left', 'up', 'zoomIn', 'zoomOut');
const pick = fc.nat(7);
const step = fc.oneof(
  fc.record({do: fc.constantFrom('press', 'step'), direction}),
  fc.record({
    do: fc.constantFrom('release', 'stop', 'background', 'reconnect'),
  }),
  fc.record({do: fc.constant('preset'), index: fc.nat(2)}),
  fc.record({do: fc.constantFrom('arrive', 'reply'), pick}),
  fc.record({do: fc.constantFrom('arrive', 'reply'), pick}),
  fc.record({do: fc.constantFrom('lose', 'break', 'expire'), pick}),
  fc.record({
    do: fc.constant('wait'),
    ms: fc.constantFrom(50, 300, 700, 2600, 6000),
  }),
);
type Step = typeof step extends fc.Arbitrary<infer T> ? T : never;
const story = fc.record({
  steps: fc.array(step, {maxLength: 40, size: 'max'}),
  checksSequence: fc.boolean(),
});

/** A user, a network and a camera, each doing as the steps say. */
class World {
  readonly rig = new Rig();
  /** The last command that the camera ran. */
  camera = 'stop';
  movesAfterRelease = 0;
  readonly mostInFlight = {move: 0, stop: 0, preset: 0};
  private heldUntil = -1;
  private newestSequence = 0;
  private healed = false;
  private readonly travelling: Sent[] = [];
  private readonly ran: Sent[] = [];

  constructor(private readonly checksSequence: boolean) {
    const {rig} = this;
    rig.onSend = sent => {
      const {kind} = sent.command;
      this.mostInFlight[kind] = Math.max(
        this.mostInFlight[kind],
        rig.inFlight(kind).length,
      );
      if (kind === 'move' && sent.at > this.heldUntil) {
        this.movesAfterRelease++;
      }
      this.travelling.push(sent);
      if (this.healed) {
        rig.clock.after(20, () => this.deliverAll());
      }
    };
  }

  async take(next: Step): Promise<void> {
    const {ptz, controllers, clock} = this.rig;
    switch (next.do) {
      case 'press':
      case 'step':
        this.heldUntil = next.do === 'press' ? Infinity : clock.now() + 900;
        return ptz[next.do](next.direction, 5);
      case 'release':
        this.heldUntil = -1;
        return ptz.release();
      case 'background':
        this.heldUntil = -1;
        return controllers.enterBackground();
      case 'stop':
        this.heldUntil = -1;
        return ptz.stop();
      case 'preset':
        this.heldUntil = -1;
        return ptz.goTo(next.index);
      case 'reconnect':
        return controllers.sendOwed();
      case 'wait':
        return clock.advance(next.ms);
      case 'arrive':
        return this.arrive(takeOne(this.travelling, next.pick));
      case 'reply':
        return this.reply(takeOne(this.ran, next.pick));
      case 'lose':
        // The request may still arrive, or may have already.
        return [...this.travelling, ...this.ran][next.pick]?.answer(LOST);
      case 'break':
        return takeOne(this.ran, next.pick)?.answer(BROKEN);
      case 'expire': {
        const sent = takeOne(this.travelling, next.pick);
        sent?.answer(UNAUTHORIZED);
        return sent?.renewed();
      }
    }
  }

  /**
   * The finger lifts and the network mends. Requests still on their way arrive
   * `lateMs` later, newest first. The app cannot hear of those it gave up on,
   * so they arrive only if `strays` is set.
   */
  async heal({strays = false, lateMs = 0} = {}): Promise<void> {
    const {clock, controllers} = this.rig;
    await this.take({do: 'release'});
    this.healed = true;
    const late = this.travelling.splice(0).reverse();
    this.deliverAll();
    controllers.sendOwed();
    await clock.advance(lateMs);
    this.travelling.push(...late.filter(sent => strays || sent.open));
    this.deliverAll();
    await clock.advance(120_000);
  }

  private deliverAll(): void {
    this.travelling.splice(0).forEach(sent => this.arrive(sent));
    this.ran.splice(0).forEach(sent => this.reply(sent));
  }

  private arrive(sent?: Sent): void {
    if (sent) {
      if (!this.checksSequence || sent.sequence >= this.newestSequence) {
        this.newestSequence = sent.sequence;
        this.camera = wordFor(sent.command);
      }
      this.ran.push(sent);
    }
  }

  private reply(sent?: Sent): void {
    sent?.answer({kind: 'done', ordered: this.checksSequence});
  }
}

const takeOne = (list: Sent[], index: number): Sent | undefined =>
  list.splice(index % Math.max(list.length, 1), 1)[0];

function forEveryStory(check: (world: World, steps: Step[]) => Promise<void>) {
  return fc.assert(
    fc.asyncProperty(story, async ({steps, checksSequence}) => {
      const world = new World(checksSequence);
      for (const next of steps) {
        await world.take(next);
      }
      await check(world, steps);
    }),
    SETTINGS,
  );
}

test('no move leaves after release', () =>
  forEveryStory(async world => {
    await world.heal({strays: true});
    expect(world.movesAfterRelease).toBe(0);
  }));

test.each([0, 1000, 20_000])(
  'the camera ends at rest when the last requests arrive after %d ms',
  lateMs =>
    forEveryStory(async world => {
      await world.heal({lateMs});
      expect(world.camera).toMatch(/^(stop|preset)/);
      expect(world.rig.motion.kind).toMatch(/^(unknown|stopped|preset)$/);
      expect(world.rig.warned).toBe(false);
    }),
);

test('a preset called last is where the camera goes', () =>
  forEveryStory(async world => {
    await world.take({do: 'preset', index: 9});
    await world.heal();
    expect(world.camera).toBe('preset 9');
    expect(world.rig.motion).toEqual({kind: 'preset', index: 9});
  }));

test('nothing is left owed, awake, held back or timed', () =>
  forEveryStory(async world => {
    await world.heal({strays: true});
    expect(world.rig).toMatchObject({owed: [], awake: 0, heldBack: 0});
    expect(world.rig.clock.pending).toBe(0);
  }));

test('the number of requests is bounded', () =>
  forEveryStory(async ({rig, mostInFlight}, steps) => {
    const seconds = rig.clock.now() / 1000;
    // A step starts one round at most: two requests, then three quick retries.
    expect(rig.sent.length).toBeLessThanOrEqual(5 * steps.length + 4 * seconds);

    // With a network that stays dead, the controller falls silent by itself.
    const before = rig.sent.length;
    rig.ptz.release();
    await rig.clock.advance(600_000);
    expect(rig.sent.length - before).toBeLessThanOrEqual(7 + 63);
    expect(mostInFlight.move).toBeLessThanOrEqual(3);
    expect(mostInFlight.stop).toBeLessThanOrEqual(2);
    expect(mostInFlight.preset).toBeLessThanOrEqual(2);
  }));
