import AxeBuilder from '@axe-core/playwright';
import {expect, test, until} from './fixtures';

const LOOKS = [
  {width: 360, height: 640, textScale: 2},
  {width: 390, height: 844, textScale: 1},
  {width: 844, height: 390, textScale: 1},
  {width: 1024, height: 768, textScale: 1},
];

/** The layout is the same in both themes, so only the colours are checked twice. */
const AUDITS = {
  dark: axe => axe.withRules('color-contrast'),
  light: axe =>
    axe.withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']),
};

/** A browser has no system text size, so this scales every text, even those that the app caps. */
function scaleText(scale) {
  for (const element of document.querySelectorAll(
    '[dir=auto]:not([data-scaled]), input:not([data-scaled])',
  )) {
    const {fontSize, fontFamily} = getComputedStyle(element);
    element.dataset.scaled = 'yes';
    if (fontFamily !== 'antoutline') {
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    }
  }
}

/** A change of theme is announced in one frame and drawn in the next. */
async function threeFrames() {
  for (let frame = 0; frame < 3; frame++) {
    await new Promise(requestAnimationFrame);
  }
}

function misfits() {
  const controls = document.querySelectorAll(
    'button, input, [role=radio], [role=switch], [role=slider]',
  );
  return [...controls]
    .filter(control => control.checkVisibility({visibilityProperty: true}))
    .flatMap(control => {
      const {width, height, left, right} = control.getBoundingClientRect();
      const fits =
        Math.min(width, height) >= 43.9 &&
        left >= -1 &&
        right <= innerWidth + 1;
      return fits && control.ariaLabel
        ? []
        : `${control.ariaLabel}: ${width}×${height} at ${left}`;
    });
}

for (const {width, height, textScale} of LOOKS) {
  test.describe(`${width}×${height}, light and dark, text at ${textScale * 100}%`, () => {
    test.use({viewport: {width, height}});

    test('every screen passes axe, and every control is labelled, large and in view', async ({
      phone,
      page,
    }, info) => {
      test.slow(true, 'It audits thirteen screens, each in two themes.');
      const inspect = async (name, landmark) => {
        await expect(landmark.first()).toBeVisible();
        await page.evaluate(scaleText, textScale);
        await until(() => page.evaluate(misfits)).toEqual([]);
        for (const [colorScheme, audit] of Object.entries(AUDITS)) {
          await page.emulateMedia({colorScheme});
          await page.evaluate(threeFrames);
          await page.screenshot({
            path: info.outputPath(`${name}-${colorScheme}.png`),
          });
          const {violations} = await audit(
            new AxeBuilder({page}).setLegacyMode(),
          ).analyze();
          expect
            .soft(
              violations.map(
                ({id, nodes}) =>
                  `${name}, ${colorScheme}: ${id}: ${nodes[0].html} ${nodes[0].failureSummary}`,
              ),
            )
            .toEqual([]);
        }
        // Faded bars would have escaped the audit.
        expect(await phone.control('Show controls').count()).toBe(0);
      };

      await phone.setInsets();
      await phone.keepBars();
      await phone.signIn('manager', 'wrong');
      await inspect('sign-in', phone.text('Wrong username or password'));
      await phone.signIn('manager');
      await inspect('sites', phone.named('North Warehouse'));
      await phone.named('High Street Store').tap();
      await phone.tap('9 tiles');
      await phone.untilLive(9);
      await inspect('grid', phone.control('Next page'));
      await phone.tap('Filter cameras');
      await inspect('filter', phone.control('Show all'));
      await phone.tap('Close filter');
      await phone.named('Loading dock').tap();
      await phone.untilLive(1);
      await inspect('camera', phone.control('PTZ'));
      await phone.tap('PTZ');
      await inspect('ptz', phone.control('Stop'));
      await phone.tap('Screenshot');
      await phone.tap('Back');
      await phone.tab('Playback');
      await inspect('search', phone.control('Last night'));
      await phone.named('Cameras').tap();
      await page.getByRole('switch', {name: 'Tills', exact: true}).tap();
      await inspect('chooser', phone.control('Done'));
      await phone.tap('Done');
      await phone.tap('Last night');
      await phone.control('Timeline').scrollIntoViewIfNeeded();
      await inspect('playback', page.locator('video'));
      await phone.tap('Download clip');
      await inspect('clip', phone.control('Save clip'));
      await phone.tap('Save clip');
      await phone.tab('Media');
      await inspect('media', phone.text(/^Clip of/));
      await phone.named('Loading dock').tap();
      await inspect('viewer', phone.control('Back'));
      await phone.tap('Back');
      await phone.tab('Settings');
      await inspect('settings', phone.control('Sign out'));
    });
  });
}
