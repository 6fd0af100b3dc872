import fc from 'fast-check';
import {FULL_WIDTH} from './playlist';
import {StreamRig} from './rig.test.kit';

const SETTINGS = {seed: 12, numRuns: 60};
const STEP_MS = 250;
const oneOf = fc.constantFrom;
const event = (kind, value = fc.constant(undefined)) =>
  fc.tuple(fc.constant(kind), value);

const TROUBLES = [
  event(
    'fault',
    fc.tuple(
      oneOf('multivariant', 'media', 'segment', 'refresh'),
      oneOf(429, 500, 503, 'hang', 'drop', 'junk'),
    ),
  ),
  event('mend'),
  event('link', oneOf(100e3, 400e3, 3e6, Infinity)),
  event('rejectToken'),
  event('renewToken'),
  event('playerFault', oneOf('other', 'decoder')),
  event('restart'),
];
const LIVE_TROUBLES = [
  ...TROUBLES,
  event('freeze', fc.boolean()),
  event('stall', fc.boolean()),
  event('fault', fc.tuple(oneOf('media', 'segment'), oneOf(401, 404))),
];
const scriptOf = events =>
  fc.array(fc.tuple(fc.oneof(...events), fc.integer({min: 0, max: 60})), {
    minLength: 4,
    maxLength: 14,
  });

function apply({server, session, device}, {stream, screen}, [kind, value]) {
  ({
    fault: () =>
      (server.fault = ({call}) => (call === value[0] ? value[1] : undefined)),
    mend: () => (server.fault = undefined),
    link: () => (server.link.bitsPerSecond = value),
    rejectToken: () => server.tokens.clear(),
    renewToken: () => session.renew().catch(() => {}),
    playerFault: () => screen.player?.mount.events.onFault(value),
    restart() {
      stream.stop();
      stream.start();
    },
    freeze: () =>
      (server.frozenAt = value ? (server.frozenAt ?? server.now()) : undefined),
    stall: () => (device.stalled = value),
  })[kind]();
}

/** Plays a script, and then expects a recovery, few requests, and nothing left after the stop. */
async function play(rig, tile, script, {always, recovered}) {
  const {clock, server, device, session} = rig;
  const began = clock.now();
  for (const [happening, steps] of script) {
    apply(rig, tile, happening);
    for (let step = 0; step < steps; step++) {
      await clock.advance(STEP_MS);
      always();
    }
  }
  const own = server.asked.filter(({byPlayer}) => !byPlayer);
  expect(own.length).toBeLessThan(
    5 * (script.length + 1) + (clock.now() - began) / 1000,
  );

  server.fault = server.frozenAt = device.stalled = undefined;
  server.link.bitsPerSecond = Infinity;
  for (let second = 0; second < 300 && !recovered(); second++) {
    await clock.advance(1000);
  }
  expect(recovered()).toBe(true);

  tile.stream.stop();
  const asked = server.asked.length;
  // A refresh belongs to the session, and may still be on its way.
  const refreshing = server.calls('refresh').length > 0;
  session.end();
  await clock.advance(refreshing ? 15_000 : 20);
  expect([
    tile.screen.player,
    server.open,
    clock.pending,
    server.asked.length,
  ]).toEqual([undefined, 0, 0, asked]);
}

test(
  'an old picture is never live, whatever the server, the player and the clocks do',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.record({
          dated: fc.boolean(),
          segmentSeconds: oneOf(0.5, 1, 2, 4, 10),
          skewMs: oneOf(0, -600_000, 600_000),
          dateLagMs: oneOf(0, 0, 9000, 60_000, -600_000),
          statesAverage: fc.boolean(),
        }),
        fc.record({
          nearEdge: fc.boolean(),
          early: fc.boolean(),
          minWidth: oneOf(0, FULL_WIDTH),
        }),
        scriptOf(LIVE_TROUBLES),
        (options, {nearEdge, early, minWidth}, script) => {
          const rig = new StreamRig(options);
          rig.traits.keepsTokenOnOrigin = early;
          const tile = rig.watch('c1', {nearEdge, minWidth: () => minWidth});
          const {dated, dateLagMs, segmentSeconds, skewMs} = options;
          // The server's clock is known to 3 s. Without dates, an age is known to two segments.
          const unknownMs =
            (skewMs ? 3000 : 0) +
            (dated && dateLagMs >= 0 ? -dateLagMs : 2000 * segmentSeconds);
          return play(rig, tile, script, {
            always() {
              if (tile.view().status === 'live') {
                expect(
                  rig.server.now() - tile.screen.player.takenAt,
                ).toBeLessThanOrEqual(15_000 + unknownMs);
              }
            },
            recovered: () => ['live', 'delayed'].includes(tile.view().status),
          });
        },
      ),
      SETTINGS,
    ),
  600_000,
);

test(
  'a recording never gives up or passes footage that the server later serves',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.boolean(),
        oneOf(0, FULL_WIDTH),
        scriptOf(TROUBLES),
        (early, minWidth, script) => {
          const rig = new StreamRig();
          rig.traits.keepsTokenOnOrigin = early;
          const tile = rig.review('c1', minWidth);
          let last = 0;
          return play(rig, tile, script, {
            always() {
              expect(tile.state().status).not.toBe('failed');
              expect(Math.abs(tile.place.seconds - last)).toBeLessThan(0.5);
              last = tile.place.seconds;
            },
            recovered: () => tile.place.seconds > last + 10,
          });
        },
      ),
      SETTINGS,
    ),
  600_000,
);
