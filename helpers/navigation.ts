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
export const TABS_ID = 'tabs';

/** A picture opens at once, and takes the whole screen. */
const PUSHED: Options = {
  bottomTabs: {visible: false},
  animations: {push: {enabled: false}, pop: {enabled: false}},
};

export const showTab = (tab: (typeof TABS)[number]): void =>
  Navigation.mergeOptions(TABS_ID, {
    bottomTabs: {currentTabIndex: TABS.indexOf(tab)},
  });

export function useNavigator() {
  const screenId = useContext(ScreenIdContext);
  const {handover} = useServices();
  return useMemo(() => {
    let pushing = false;
    return {
      async open<Name extends keyof Routes>(
        name: Name,
        passProps: Routes[Name],
      ): Promise<void> {
        if (pushing) {
          return;
        }
        pushing = true;
        handover.begin();
        // The navigator says so only afterwards, too late to free the decoders.
        markShown(screenId, false);
        await Navigation.push(screenId, {
          component: {name, passProps, options: PUSHED},
        }).catch(() => markShown(screenId, true));
        pushing = false;
      },
      back(): void {
        // A second tap finds nothing left to pop.
        Navigation.pop(screenId).catch(() => {});
      },
      showFilter: (visible: boolean): void =>
        Navigation.mergeOptions(screenId, {sideMenu: {right: {visible}}}),
      allowSwipeBack: (popGesture: boolean): void =>
        Navigation.mergeOptions(screenId, {popGesture}),
    };
  }, [screenId, handover]);
}
