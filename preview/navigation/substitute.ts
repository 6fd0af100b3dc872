import type {ComponentType} from 'react';
import type {Layout, Options} from 'react-native-navigation';
import {Observable} from '../../core/observable';
import {type ScreenNode, screenOf, shownIds, type Tree, treeOf} from './tree';

type Listener = (event: {componentId: string}) => void;
type Screen = ComponentType<{componentId: string}>;

export const tree = new Observable<Tree>({
  stacks: [],
  current: 0,
  drawerOpen: false,
});
export const screens = new Map<string, Screen>();
export const defaults: {options: Options} = {options: {}};

const appeared: Listener[] = [];
const disappeared: Listener[] = [];
let shown: string[] = [];

tree.subscribe(() => {
  const before = shown;
  shown = shownIds(tree.get());
  const tell = (listeners: Listener[], ids: string[], except: string[]): void =>
    ids
      .filter(id => !except.includes(id))
      .forEach(componentId =>
        listeners.forEach(listener => listener({componentId})),
      );
  tell(disappeared, before, shown);
  tell(appeared, shown, before);
});

/** `id` names a stack, or a screen in one. */
async function changeStack(
  id: string,
  change: (screens: ScreenNode[]) => ScreenNode[],
): Promise<void> {
  const {stacks} = tree.get();
  const target = stacks.find(
    stack => stack.id === id || stack.screens.some(screen => screen.id === id),
  );
  if (!target) {
    throw new Error(`No stack holds ${id}`);
  }
  tree.update({
    stacks: stacks.map(stack =>
      stack === target ? {...stack, screens: change(stack.screens)} : stack,
    ),
  });
}

/** Stands in for react-native-navigation, whose own mock does not lay out in a browser. */
export const Navigation = {
  registerComponent: (name: string, provide: () => Screen) =>
    screens.set(name, provide()),
  setDefaultOptions: (options: Options) => (defaults.options = options),
  setRoot: async ({root}: {root: Layout}) => tree.set(treeOf(root)),
  setStackRoot: (id: string, layout: Layout) =>
    changeStack(id, () => [screenOf(layout)]),
  push: (id: string, layout: Layout) =>
    changeStack(id, stack => [...stack, screenOf(layout)]),
  pop: (id: string) =>
    changeStack(id, stack => stack.slice(0, Math.max(1, stack.length - 1))),
  popToRoot: (id: string) => changeStack(id, stack => stack.slice(0, 1)),
  mergeOptions(id: string, {bottomTabs, sideMenu}: Options): void {
    if (bottomTabs?.visible !== undefined) {
      const hidesTabs = !bottomTabs.visible;
      changeStack(
        id,
        stack =>
          stack.map(screen =>
            screen.id === id ? {...screen, hidesTabs} : screen,
          ),
        // The navigator ignores options for a screen that has gone.
      ).catch(() => {});
    }
    const {current, drawerOpen} = tree.get();
    tree.update({
      current: bottomTabs?.currentTabIndex ?? current,
      drawerOpen: sideMenu?.right?.visible ?? drawerOpen,
    });
  },
  events: () => ({
    registerAppLaunchedListener: (listener: () => void) =>
      queueMicrotask(listener),
    registerComponentDidAppearListener: (listener: Listener) =>
      appeared.push(listener),
    registerComponentDidDisappearListener: (listener: Listener) =>
      disappeared.push(listener),
  }),
};
