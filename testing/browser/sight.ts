import type {Page} from '@playwright/test';
import type {Point} from './fingers';

/** What a person sees on the screen at one moment. */
export interface Sight {
  controls: (Point & {label: string})[];
  players: number;
  /** Those of them that the next page or screen covers. */
  covered: number;
  playersAllowed: number;
  signedOut: boolean;
  siteId?: string;
}

// A string, so that the TypeScript loader adds no helpers that the page lacks.
const LOOK = `(async () => {
  await new Promise(requestAnimationFrame);
  // Bars that have faded still tell which screen this is, though their controls are out of reach.
  const shown = selector =>
    [...document.querySelectorAll(selector)].filter(element => !element.closest('[hidden]'));
  const has = label => shown('[aria-label="' + label + '"]').length > 0;
  const controls = shown('[role=button], [role=tab], [role=radio], [role=switch], [role=slider]').flatMap(element => {
    const {left, top, width, height} = element.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2];
    const reachable = element.contains(document.elementFromPoint(x, y));
    return reachable && element.ariaDisabled !== 'true' ? [{x, y, label: element.ariaLabel}] : [];
  });
  const layout = shown('[role=radio][aria-checked=true]')[0]?.ariaLabel;
  return {
    controls,
    players: document.querySelectorAll('video').length,
    covered: document.querySelectorAll(':is([hidden], [aria-hidden=true]) video').length,
    playersAllowed: has('Next page') ? parseInt(layout) : has('Timeline') || has('Show recording') ? 4 : has('Back') ? 1 : 0,
    signedOut: has('Password'),
    siteId: JSON.parse(localStorage.getItem('persist:view'))?.site?.id,
  };
})()`;

export const lookAround = (page: Page): Promise<Sight> => page.evaluate(LOOK);
