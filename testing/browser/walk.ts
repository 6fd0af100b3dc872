import type {Browser} from '@playwright/test';
import {nat, noBias, sample} from 'fast-check';
import {ensureProgram} from '../../scripts/programs';
import {type StandIn, startStandIn} from '../../stand-in/server';
import {PHONE} from './chromium';
import {browse, cycleOnce, swipe, toggleCycle} from './liveMoves';
import {Phone} from './phone';
import {lookAround, type Sight} from './sight';

interface WalkPlan {
  browser: Browser;
  previewDir: string;
  seed: number;
  steps: number;
}

/** The stand-in's cameras are numbered site by site. */
const siteOf = (camera: number): string =>
  camera <= 20 ? 's1' : camera <= 25 ? 's2' : 's3';
const SITE_ROWS = {
  s1: /^High Street Store, \d/,
  s2: /^North Warehouse, \d/,
  s3: /^Auckland Branch, \d/,
};
const PTZ_CAMERAS = ['c1', 'c7', 'c21'];
/** An owed stop, and the retry of a failed save, are sent whatever site is showing. */
const FOR_ANY_SITE = /^(ptz\/stop|clip|snapshot(?!.*width))/;
const STOP_WITHIN_MS = 10_000;
const HANDOVER_WITHIN_MS = 2000;
const SIGN_IN_MS = 3000;

/** Seeded random use of the whole app, which lists every broken promise it meets. */
export async function randomWalk({
  browser,
  previewDir,
  seed,
  steps,
}: WalkPlan): Promise<{steps: number; violations: string[]}> {
  const options = {
    previewDir,
    ffmpeg: ensureProgram('ffmpeg'),
    ptzVideo: false,
  };
  let server: StandIn = await startStandIn(options);
  const context = await browser.newContext({...PHONE, acceptDownloads: false});
  const page = await context.newPage();
  const phone = new Phone(page, server.url);
  const {fingers} = phone;
  const dice = sample(noBias(nat({max: 9999})), {seed, numRuns: 2 * steps});
  const violations: string[] = [];
  const trail: string[] = [];
  const fail = (what: string): number =>
    violations.push(`${what}, after: ${trail.slice(-6).join(' > ')}`);
  const asked: {camera: number; url: string}[] = [];
  let offline = false;
  /** The site whose row was last tapped. The stored one follows a moment later. */
  let tappedSite: string | undefined;

  // A tap can land on the SSO button just as the session ends.
  page.on('popup', popup => popup.close().catch(() => {}));
  page.on('pageerror', error => fail(`Threw ${error.stack}`));
  page.on('request', request => {
    const [, camera, call = ''] =
      /\/cameras\/c(\d+)\/(.*)/.exec(request.url()) ?? [];
    // A clip that is retried first lists its recordings.
    const forRetry =
      call.startsWith('recordings') && trail.slice(-3).includes('Retry');
    if (camera && !forRetry && !FOR_ANY_SITE.test(call)) {
      asked.push({camera: Number(camera), url: request.url()});
    }
  });

  const tap = async ({controls}: Sight, roll: number): Promise<void> => {
    const control = controls[roll % controls.length];
    if (control) {
      trail.push(control.label);
      tappedSite = Object.entries(SITE_ROWS).find(([, row]) =>
        row.test(control.label),
      )?.[0];
      await fingers.tap(control);
    }
  };
  const hold = async (sight: Sight, roll: number): Promise<void> => {
    const arrow = sight.controls.find(({label}) => label.startsWith('Pan'));
    const way = sight.controls.find(({label}) =>
      /^(PTZ$|(Main aisle|Loading dock|Dispatch), )/.test(label),
    );
    if (!arrow) {
      return way ? fingers.tap(way) : undefined;
    }
    await fingers.down(arrow);
    await page.waitForTimeout(roll % 100);
    await [fingers.up, fingers.cancel][roll % 2]?.call(fingers);
  };
  const moves: [
    string,
    number,
    (sight: Sight, roll: number) => Promise<unknown>,
  ][] = [
    ['tap', 150, tap],
    ['hold', 16, hold],
    ['swipe', 12, (_, roll) => swipe(phone, roll % 2 ? -1 : 1)],
    ['browse', 8, (sight, roll) => browse(phone, sight, roll)],
    ['cycle', 4, (sight, roll) => toggleCycle(phone, sight, roll)],
    ['wait', 8, () => page.waitForTimeout(200)],
    [
      'rotate',
      4,
      (_, roll) =>
        page.setViewportSize(
          roll % 2 ? PHONE.viewport : {width: 844, height: 390},
        ),
    ],
    ['network', 4, (_, roll) => context.setOffline((offline = roll % 4 === 0))],
    ['expiry', 2, async () => server.control.expireAccessTokens()],
    [
      'background',
      3,
      async () => {
        await phone.setBackground(true);
        if ((await lookAround(page)).players) {
          fail('A player lived on in the background');
        }
        await phone.setBackground(false);
      },
    ],
    [
      'restart',
      1,
      async () => {
        await server.close();
        server = await startStandIn({
          ...options,
          port: Number(new URL(server.url).port),
        });
      },
    ],
  ];
  const deck = moves.flatMap(move => Array<typeof move>(move[1]).fill(move));

  const expectStill = async (): Promise<void> => {
    const deadline = Date.now() + STOP_WITHIN_MS;
    const runaway = (id: string): boolean =>
      server.control.head(id).moving &&
      server.control.ptzCommands(id).at(-1)?.kind !== 'preset';
    while (PTZ_CAMERAS.some(runaway) && Date.now() < deadline) {
      await page.waitForTimeout(20);
    }
    PTZ_CAMERAS.filter(runaway).forEach(id => fail(`${id} was left moving`));
  };

  /** Covered players may outstay their page for a moment, but never beside new ones. */
  const lookAfterHandover = async (): Promise<Sight> => {
    const deadline = Date.now() + HANDOVER_WITHIN_MS;
    let sight = await lookAround(page);
    while (
      sight.covered &&
      sight.covered === sight.players &&
      Date.now() < deadline
    ) {
      sight = await lookAround(page);
    }
    if (sight.covered) {
      fail(`${sight.covered} of ${sight.players} players are out of sight`);
    }
    return sight;
  };

  const signIn = async (): Promise<void> => {
    await context.setOffline((offline = false));
    await phone.signIn('manager');
    const tabs = page.getByRole('tablist');
    await tabs.waitFor({timeout: SIGN_IN_MS}).catch(async () => {
      // A browser swallows the tap that ends the fling of a swipe.
      await phone
        .control('Sign in')
        .tap({timeout: SIGN_IN_MS})
        .catch(() => {});
      await tabs.waitFor();
    });
  };

  try {
    await signIn();
    // Even a short walk begins with a page that turns by itself and a swipe between cameras.
    await phone.named('High Street Store').tap();
    await cycleOnce(phone);
    await phone.named('Car park').tap();
    await phone.control('Next camera').waitFor();
    await swipe(phone, 1);
    await phone.named('Loading dock').waitFor();
    let sight = await lookAround(page);
    let recentSites = [[sight.siteId]];
    for (let step = 0; step < steps && violations.length < 10; step++) {
      const [name, , act] = deck[
        (dice[2 * step] ?? 0) % deck.length
      ] as (typeof moves)[number];
      trail.push(name);
      if (sight.signedOut) {
        await signIn();
      } else {
        await act(sight, dice[2 * step + 1] ?? 0);
      }
      const requests = asked.splice(0);
      sight = await lookAfterHandover();
      // A request is reported a little after it left, so the last site still counts.
      recentSites = [...recentSites.slice(-2), [sight.siteId, tappedSite]];
      tappedSite = undefined;
      const stray = requests.find(
        ({camera}) => !recentSites.flat().includes(siteOf(camera)),
      );
      if (stray) {
        fail(`Asked for ${stray.url} at ${sight.siteId}`);
      }
      if (sight.players > sight.playersAllowed) {
        fail(
          `${sight.players} players where ${sight.playersAllowed} are allowed`,
        );
      }
      if (!offline && !sight.signedOut) {
        await expectStill();
      }
    }
  } finally {
    await context.close();
    await server.close();
  }
  return {steps, violations};
}
