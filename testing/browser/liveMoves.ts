import {CYCLE_MS} from '../../core/pageCycle';
import type {Phone} from './phone';
import type {Sight} from './sight';

/** Swipes to the next (1) or the previous (-1) page or camera. */
export const swipe = ({fingers}: Phone, by: number): Promise<void> =>
  fingers.drag({x: 200, y: 250}, {x: 200 - by * 130, y: 250});

/** Turns Cycle pages on, and waits until it has turned a page. */
export async function cycleOnce(phone: Phone): Promise<void> {
  const shown = await phone.text(/^page \d/).innerText();
  await phone.tap('Cycle pages');
  await phone.text(shown).waitFor({state: 'hidden'});
}

/** Opens a tile if there is one, and swipes at once, while the grid's players are still going. */
export const browse = async (
  phone: Phone,
  {controls}: Sight,
  roll: number,
): Promise<void> => {
  const tiles = controls.filter(({label}) =>
    /, (Live|Offline|Connecting)$/.test(label),
  );
  const tile = tiles[roll % tiles.length];
  if (tile) {
    await phone.fingers.tap(tile);
  }
  await swipe(phone, roll % 3 ? 1 : -1);
};

export const toggleCycle = async (
  phone: Phone,
  {controls}: Sight,
  roll: number,
): Promise<void> => {
  const button = controls.find(({label}) => label === 'Cycle pages');
  if (button) {
    await phone.fingers.tap(button);
    // Now and then it waits, so that the next step falls about a turn.
    await phone.page.waitForTimeout(
      roll % 4 ? 0 : CYCLE_MS + (roll % 200) - 50,
    );
  }
};
