import type {ImageRequireSource} from 'react-native';
import type {Layout, Options} from 'react-native-navigation';
import {
  DRAWER_ID,
  type Routes,
  stackId,
  type Tab,
  TABS,
  TABS_ID,
} from '../helpers/navigation';
import {sayFrom} from '../helpers/text';
import {chrome} from '../helpers/theme';
import {messages} from './messages';

const ICONS: Record<Tab, ImageRequireSource> = {
  live: require('../assets/tabs/live.png'),
  playback: require('../assets/tabs/playback.png'),
  media: require('../assets/tabs/media.png'),
  settings: require('../assets/tabs/settings.png'),
};

/** Screens draw their own top bar, behind a clear status bar. */
export const defaultOptions: Options = {
  topBar: {visible: false},
  statusBar: {style: 'light', drawBehind: true, backgroundColor: 'transparent'},
  navigationBar: {backgroundColor: chrome.black, drawBehind: false},
  layout: {
    backgroundColor: chrome.black,
    componentBackgroundColor: chrome.black,
  },
  bottomTabs: {
    visible: true,
    backgroundColor: chrome.black,
    titleDisplayMode: 'alwaysShow',
    animate: false,
  },
  bottomTab: {
    iconColor: chrome.quiet,
    textColor: chrome.quiet,
    selectedIconColor: chrome.white,
    selectedTextColor: chrome.white,
  },
};

const screen = (name: keyof Routes, passProps?: object): Layout => ({
  component: {name, passProps},
});

export const liveRoot = (hasSite: boolean): Layout =>
  screen(hasSite ? 'LiveGrid' : 'SitePicker');

export const signInRoot = (suggestedServer?: string): Layout =>
  screen('SignIn', {suggestedServer});

export function tabsRoot(hasSite: boolean): Layout {
  const say = sayFrom(messages);
  const first: Record<Tab, Layout> = {
    live: liveRoot(hasSite),
    playback: screen('Playback'),
    media: screen('SavedMedia'),
    settings: screen('Settings'),
  };
  const children = TABS.map(tab => ({
    stack: {
      id: stackId(tab),
      children: [first[tab]],
      options: {
        bottomTab: {
          text: say(tab),
          testID: `${tab}Tab`,
          icon: ICONS[tab],
        },
      },
    },
  }));
  return {
    sideMenu: {
      id: DRAWER_ID,
      center: {bottomTabs: {id: TABS_ID, children}},
      right: screen('CameraFilter'),
      // Opened by its button only, since swipes page the grid.
      options: {sideMenu: {right: {enabled: false, width: 300}}},
    },
  };
}
