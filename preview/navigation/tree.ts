import type {Layout, Options} from 'react-native-navigation';

/** The navigator's layouts, as far as the app uses them. */
export interface ScreenNode {
  id: string;
  name: string;
  props: object;
  hidesTabs: boolean;
}

export interface StackNode {
  id: string;
  screens: ScreenNode[];
  tab: Options['bottomTab'];
}

export interface Tree {
  stacks: StackNode[];
  current: number;
  drawer?: ScreenNode;
  drawerWidth?: number;
  drawerOpen: boolean;
}

let lastId = 0;

export function screenOf({component}: Layout): ScreenNode {
  return {
    id: component?.id ?? `screen${++lastId}`,
    name: String(component?.name),
    props: component?.passProps ?? {},
    hidesTabs: component?.options?.bottomTabs?.visible === false,
  };
}

const stackOf = (layout: Layout): StackNode => ({
  id: layout.stack?.id ?? 'root',
  screens: (layout.stack?.children ?? [layout]).map(screenOf),
  tab: layout.stack?.options?.bottomTab,
});

export function treeOf(root: Layout): Tree {
  const {sideMenu} = root;
  return {
    stacks: (sideMenu?.center.bottomTabs?.children ?? [root]).map(stackOf),
    current: 0,
    drawer: sideMenu?.right && screenOf(sideMenu.right),
    drawerWidth: sideMenu?.options?.sideMenu?.right?.width,
    drawerOpen: false,
  };
}

export const topScreen = ({stacks, current}: Tree): ScreenNode | undefined =>
  stacks[current]?.screens.at(-1);

export function shownIds(tree: Tree): string[] {
  const shown = [topScreen(tree), tree.drawerOpen ? tree.drawer : undefined];
  return shown.flatMap(screen => screen?.id ?? []);
}
