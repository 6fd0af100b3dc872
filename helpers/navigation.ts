import {useContext, useMemo} from 'react';
import {Navigation, type Options} from 'react-native-navigation';
import {useServices} from './services';
import {markShown, ScreenIdContext} from './visibility';

/** Every screen, and what it is opened with. */
export interface Routes {
  SignIn: {suggestedServer?: string};
  SitePicker: {canGoBack?: boolean};
  LiveGrid: object;
  CameraFilter: object;
  SingleCamera: {cameraId: string};
  Playback: object;
  SavedMedia: object;
  MediaViewer: {mediaId: string};
  Settings: object;
}

export const TABS = ['live', 'playback', 'media', 'settings'] as const;
export type Tab = (typeof TABS)[number];
export const TABS_ID = 'tabs';
export const DRAWER_ID = 'drawer';
export const stackId = (tab: Tab): string => `${tab}Stack`;

/** A picture opens at once, and takes the whole screen. */
const PUSHED: Options = {
  bottomTabs: {visible: false},
  // Otherwise Android pads the bottom for its navigation bar, and the screen pads it again.
  navigationBar: {drawBehind: true},
  animations: {push: {enabled: false}, pop: {enabled: false}},
};
const PUSHED_ID = 'pushed';
let pushes = 0;

const push = <Name extends keyof Routes>(
  onto: string,
  name: Name,
  passProps: Routes[Name],
): Promise<unknown> =>
  Navigation.push(onto, {
    component: {
      id: `${PUSHED_ID}${++pushes}`,
      name,
      passProps,
      options: PUSHED,
    },
  });

export const showTab = (tab: Tab): void =>
  Navigation.mergeOptions(TABS_ID, {
    bottomTabs: {currentTabIndex: TABS.indexOf(tab)},
  });

export const showFilter = (visible: boolean): void =>
  Navigation.mergeOptions(DRAWER_ID, {sideMenu: {right: {visible}}});

export function useNavigator() {
  const screenId = useContext(ScreenIdContext);
  const {handover} = useServices();
  return useMemo(() => {
    let leaving = false;
    const leave = async (navigate: () => Promise<unknown>): Promise<void> => {
      if (leaving) {
        return;
      }
      leaving = true;
      handover.begin();
      // The navigator says so only afterwards, too late to free the decoders.
      markShown(screenId, false);
      await navigate().catch(() => markShown(screenId, true));
      leaving = false;
    };
    return {
      open: <Name extends keyof Routes>(name: Name, passProps: Routes[Name]) =>
        leave(() => push(screenId, name, passProps)),
      /** Opens a camera on the Live tab, with the grid behind it. */
      goLive: (cameraId: string) =>
        leave(async () => {
          showTab('live');
          await Navigation.popToRoot(stackId('live'));
          await push(stackId('live'), 'SingleCamera', {cameraId});
        }),
      back(): void {
        // A second tap finds nothing left to pop.
        Navigation.pop(screenId).catch(() => {});
      },
      /** The status bar, the home or navigation bar, and the tabs where this screen has them. */
      showSystemBars: (visible: boolean): void =>
        Navigation.mergeOptions(screenId, {
          statusBar: {visible},
          navigationBar: {visible},
          layout: {autoHideHomeIndicator: !visible},
          // A merge ignores the defaults, and Android's animation would end by showing the tabs over a pushed screen.
          ...(!screenId.startsWith(PUSHED_ID) && {
            bottomTabs: {visible, animate: false},
          }),
        }),
      allowSwipeBack: (popGesture: boolean): void =>
        Navigation.mergeOptions(screenId, {popGesture}),
    };
  }, [screenId, handover]);
}
