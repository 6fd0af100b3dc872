import {fireEvent, screen, within} from '@testing-library/react-native/pure';
import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';
import {VISIBLE_SCREEN_TEST_ID} from 'react-native-navigation/Mock';

type Element = typeof screen.root;
type Words = string | RegExp;

const POLL_MS = 25;
const PATIENCE_MS = 20_000;
const LAYOUT = {x: 0, y: 0, width: 390, height: 700};

const laidOut = new WeakSet<Element>();

/** Nothing lays views out here, so each new one is told that it fills a phone. */
function layOut(): void {
  for (const view of screen.UNSAFE_root.findAll(
    ({type, props}: Element) => typeof type === 'string' && props.onLayout,
  )) {
    if (!laidOut.has(view)) {
      laidOut.add(view);
      view.props.onLayout({nativeEvent: {layout: LAYOUT}, persist() {}});
    }
  }
}

/** Tries until `check` stops throwing. It uses no timer that the app can freeze. */
export async function eventually<T>(check: () => T | Promise<T>): Promise<T> {
  const deadline = process.uptime() + PATIENCE_MS / 1000;
  for (;;) {
    try {
      layOut();
      return await check();
    } catch (error) {
      if (process.uptime() > deadline) {
        throw error;
      }
      await sleep(POLL_MS);
    }
  }
}

/** Hidden screens stay mounted, so queries keep to the one in front. */
export const front = () => within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));

/** A failed `getBy` query prints the whole tree, which is too slow to poll with. */
function last(found: Element[], words: Words): Element {
  const element = found.at(-1);
  if (!element) {
    const texts = front().queryAllByText(/./);
    const shown = texts.map(({props}) => props.children).join(' | ');
    throw new Error(`No "${words}" on a screen that says: ${shown}`);
  }
  return element;
}

export const seeText = (words: Words): Promise<Element> =>
  eventually(() => last(front().queryAllByText(words), words));

/** The topmost enabled control with this label. */
export const seeControl = (label: Words): Promise<Element> =>
  eventually(() =>
    last(
      front()
        .queryAllByLabelText(label)
        .filter(
          ({props}) =>
            !props['aria-disabled'] && !props.accessibilityState?.disabled,
        ),
      label,
    ),
  );

export async function tap(label: Words): Promise<void> {
  fireEvent.press(await seeControl(label));
}

export async function enter(label: string, text: string): Promise<void> {
  fireEvent.changeText(await seeControl(label), text);
}

export async function openTab(tab: string): Promise<void> {
  const button = await eventually(() =>
    last(front().queryAllByTestId(`${tab}Tab`), tab),
  );
  // The Mock sends a new screen's appearance a turn late, even if it has been left by then.
  await nextTurn();
  fireEvent.press(button);
}
