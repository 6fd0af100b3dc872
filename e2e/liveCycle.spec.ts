import {expect, test} from './fixtures';

/** In each frame from now on, counts the players and notes each uppermost tile that has no picture. */
function watchFrames() {
  const seen = {mostPlayers: 0, blackTiles: []};
  const look = () => {
    const players = document.querySelectorAll('video').length;
    seen.mostPlayers = Math.max(seen.mostPlayers, players);
    for (const y of [150, 300, 480, 650]) {
      const tile = document.elementFromPoint(195, y).closest('[aria-label]');
      const [still, video] = ['img', 'video'].map(tag =>
        tile.querySelector(tag),
      );
      if (!(still ? still.naturalWidth > 0 : video?.readyState >= 2)) {
        seen.blackTiles.push(tile.ariaLabel);
      }
    }
    requestAnimationFrame(look);
  };
  look();
  return seen;
}

test('Cycle pages goes round with no black tile, and waits under a finger', async ({
  phone,
  page,
  control,
}) => {
  control.generateCameras('s1', 8);
  control.setFault('snapshot', {kind: 'slow', ms: 500});
  await phone.openGrid();
  await phone.untilLive(4);
  const seen = await page.evaluateHandle(watchFrames);
  await phone.tap('Cycle pages');
  await expect(phone.control('Cycle pages')).toHaveAttribute(
    'aria-pressed',
    'true',
  );
  await expect(phone.text('page 2 / 2')).toBeVisible();

  await phone.fingers.down({x: 10, y: 400});
  await page.waitForTimeout(11_000);
  await expect(phone.text('page 2 / 2')).toBeVisible();
  await phone.fingers.up();
  await expect(phone.text('page 1 / 2')).toBeVisible();
  await phone.untilLive(4);
  expect(await seen.jsonValue()).toEqual({mostPlayers: 4, blackTiles: []});
});
