import {
  type ComponentType,
  type FC,
  type PropsWithChildren,
  useDeferredValue,
} from 'react';
import {RawIntlProvider} from 'react-intl';
import {Dimensions, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Navigation} from 'react-native-navigation';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {DoubleTapGuard} from '../components/DoubleTapGuard';
import {ScreenBoundary} from '../components/ScreenBoundary';
import type {Routes} from '../helpers/navigation';
import {ServicesContext} from '../helpers/services';
import {intl} from '../helpers/text';
import {ScreenIdContext} from '../helpers/visibility';
import type {App} from '../store/createApp';
import {CameraFilter} from './camera-filter/CameraFilter';
import {LiveGrid} from './live-grid/LiveGrid';
import {MediaViewer} from './media-viewer/MediaViewer';
import {Playback} from './playback/Playback';
import {SavedMedia} from './saved-media/SavedMedia';
import {Settings} from './settings/Settings';
import {SignIn} from './sign-in/SignIn';
import {SingleCamera} from './single-camera/SingleCamera';
import {SitePicker} from './site-picker/SitePicker';

const styles = StyleSheet.create({root: {flex: 1}});

/** Without these, a screen would stay blank until it had been measured. */
const firstMetrics = initialWindowMetrics ?? {
  insets: {top: 0, right: 0, bottom: 0, left: 0},
  frame: {x: 0, y: 0, ...Dimensions.get('window')},
};

/**
 * The navigator mounts every tab at once. A deferred screen is first rendered in
 * short tasks, so it holds up neither taps nor the screens that show video.
 */
function deferred<Props extends object>(Content: FC<Props>): FC<Props> {
  return function Deferred(props) {
    return useDeferredValue(true, false) && <Content {...props} />;
  };
}

const screens: {[Name in keyof Routes]: ComponentType<Routes[Name]>} = {
  SignIn,
  SitePicker: deferred(SitePicker),
  LiveGrid,
  CameraFilter: deferred(CameraFilter),
  SingleCamera,
  Playback: deferred(Playback),
  SavedMedia: deferred(SavedMedia),
  MediaViewer,
  Settings: deferred(Settings),
};

const PUSHED: unknown[] = [SingleCamera, MediaViewer];

/** Each screen is a React root of its own, so each needs all of these. */
const Surroundings: FC<PropsWithChildren<{app: App; screenId: string}>> = ({
  app,
  screenId,
  children,
}) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider initialMetrics={firstMetrics}>
      <RawIntlProvider value={intl}>
        <Provider store={app.store}>
          <ServicesContext value={app.services}>
            <ScreenIdContext value={screenId}>
              <DoubleTapGuard>{children}</DoubleTapGuard>
            </ScreenIdContext>
          </ServicesContext>
        </Provider>
      </RawIntlProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export function registerScreens(app: App): void {
  for (const [name, screen] of Object.entries(screens)) {
    const Content = screen as ComponentType;
    const Registered: FC<{componentId: string}> = ({componentId, ...props}) => (
      <Surroundings app={app} screenId={componentId}>
        <ScreenBoundary
          name={name}
          pushed={PUSHED.includes(screen) || 'canGoBack' in props}>
          <Content {...props} />
        </ScreenBoundary>
      </Surroundings>
    );
    Navigation.registerComponent(name, () => Registered);
  }
}
