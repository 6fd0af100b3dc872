import {expect, test} from './fixtures';

/** The labels of the controls that lie under the notice, other than its own. */
const coveredControls = phone =>
  phone.text('Saved to Downloads').evaluate(text => {
    const notice = text.closest('[role=alert]').parentElement;
    const above = notice.getBoundingClientRect();
    const roles = ['button', 'switch', 'radio', 'slider', 'tab'];
    return [
      ...document.querySelectorAll(
        `input,${roles.map(role => `[role=${role}]`)}`,
      ),
    ]
      .filter(
        control =>
          !notice.contains(control) &&
          control.checkVisibility({visibilityProperty: true}),
      )
      .filter(control => {
        const {left, right, top, bottom, height} =
          control.getBoundingClientRect();
        // A picture that fills the screen can be tapped anywhere.
        const isPicture = height > 3 * above.height;
        return (
          !isPicture &&
          left < above.right &&
          right > above.left &&
          top < above.bottom - 1 &&
          bottom > above.top + 1
        );
      })
      .map(control => control.getAttribute('aria-label'));
  });

for (const [width, height] of [
  [360, 640],
  [844, 390],
]) {
  test(`no notice covers a control at ${width}×${height}`, async ({
    phone,
    page,
  }) => {
    const expectClear = async name => {
      await expect.poll(() => coveredControls(phone)).toEqual([]);
      await page.screenshot({path: test.info().outputPath(`${name}.png`)});
    };
    await phone.keepBars();
    await phone.openGrid('manager');
    await page.setViewportSize({width, height});
    await phone.setInsets();
    await phone.named('Main aisle').tap();
    await phone.tap('PTZ');
    await phone.untilLive(1);
    await phone.tap('Screenshot');
    await expectClear('ptz');
    await expect(phone.control('Tilt down')).toBeInViewport({ratio: 1});

    await phone.tap('PTZ');
    await expectClear('camera');
    await phone.tap('Back');
    await expectClear('grid');
    for (const tab of ['Media', 'Settings', 'Playback']) {
      await phone.tab(tab);
      await expectClear(tab);
    }
    await phone.tap('Last hour');
    await phone.tap('Pause');
    await phone.tap('Screenshot');
    await expectClear('recording');
  });
}
