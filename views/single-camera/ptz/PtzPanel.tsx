import {
  type FC,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
} from 'react';
import {View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {IconButton} from '../../../components/icons/IconButton';
import type {Camera} from '../../../core/model';
import {useNavigator} from '../../../helpers/navigation';
import {useText} from '../../../helpers/text';
import {themed, TOUCH} from '../../../helpers/theme';
import {useBackButton} from '../../../helpers/useBackButton';
import {useIsVisible} from '../../../helpers/visibility';
import {selectAccount} from '../../../store/account';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {panelOpened} from '../../../store/ptz';
import {serverData} from '../../../store/serverData';
import {messages} from './messages';
import {ROW_HEIGHT} from './PresetButton';
import {PtzControls} from './PtzControls';
import {Toggle} from './Toggle';
import type {PtzSettings} from './usePtzSettings';
import type {Steering} from './useSteering';

const MARGIN = 12;
const CONTROLS_MARGIN = 8;
/** The controls' sizes. A screen with no room to spare gets the first. */
const COMPACT = {width: 296, height: 152};
const ROOMY = {width: 344, height: 184};
const ROOMY_FROM_HEIGHT = 720;
/** From this width, presets stand beside the controls. */
const TWO_COLUMNS_FROM = 600;
/** Some servers close a connection after 5 s without a request. */
const KEEP_ALIVE_MS = 4000;

const useLook = themed(theme => ({
  panel: {backgroundColor: theme.page},
  // The presets give up their room long before the picture does.
  beneath: {flexShrink: 1e6},
  head: {
    height: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: MARGIN,
  },
  body: {flexGrow: 1, flexShrink: 1},
  row: {flexDirection: 'row'},
  presets: {flexGrow: 1, flexShrink: 1, paddingHorizontal: MARGIN - 2},
  presetsColumn: {flexBasis: 0, marginTop: CONTROLS_MARGIN - 2},
  controls: {paddingHorizontal: MARGIN, paddingVertical: CONTROLS_MARGIN},
}));

interface Props {
  camera: Camera;
  steering: Steering;
  settings: PtzSettings;
  status: ReactNode;
  /** Whether it stands at the side of the picture, instead of beneath it. */
  beside: boolean;
  onClose(): void;
}

/** The controls stay at the bottom, so that nothing that appears above moves them under a thumb. The children are the presets. */
export const PtzPanel: FC<PropsWithChildren<Props>> = ({
  camera: {id: cameraId, name},
  steering,
  settings,
  status,
  beside,
  onClose,
  children,
}) => {
  const styles = useLook();
  const say = useText(messages);
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const serverUrl = useAppSelector(selectAccount)?.serverUrl;
  const screen = useSafeAreaFrame();
  const insets = useSafeAreaInsets();

  useBackButton(onClose);
  useEffect(() => {
    navigator.allowSwipeBack(false);
    return () => navigator.allowSwipeBack(true);
  }, [navigator]);
  useEffect(() => {
    if (serverUrl) {
      dispatch(panelOpened({serverUrl, cameraId, name}));
    }
  }, [dispatch, serverUrl, cameraId, name]);
  // A move that had to open a connection would arrive late, and make its step short.
  serverData.endpoints.user.useQuerySubscription(undefined, {
    skip: !(useIsVisible() && steering.enabled && settings.fineSteps),
    pollingInterval: KEEP_ALIVE_MS,
    refetchOnMountOrArgChange: true,
  });

  const size = screen.height < ROOMY_FROM_HEIGHT ? COMPACT : ROOMY;
  const twoColumns = !beside && screen.width >= TWO_COLUMNS_FROM;
  const width = beside || twoColumns ? size.width : screen.width - 2 * MARGIN;
  // The panel's colour runs on under the home bar and the notch.
  const bleed = {
    marginBottom: -insets.bottom,
    paddingBottom: insets.bottom,
    marginRight: -insets.right,
    paddingRight: insets.right,
  };
  const minHeight = TOUCH + size.height + 2 * CONTROLS_MARGIN + insets.bottom;

  return (
    <View
      style={[
        styles.panel,
        bleed,
        beside
          ? {width: width + 2 * MARGIN + insets.right}
          : [
              styles.beneath,
              {minHeight: minHeight + (twoColumns ? 0 : ROW_HEIGHT)},
            ],
      ]}>
      <View style={styles.head}>
        {status}
        <Toggle
          label={say('snapshots')}
          value={settings.snapshots}
          onChange={settings.setSnapshots}
        />
        <IconButton icon="close" label={say('close')} onPress={onClose} />
      </View>
      <View style={[styles.body, twoColumns && styles.row]}>
        <View
          style={[
            styles.presets,
            twoColumns && [styles.presetsColumn, {height: size.height}],
          ]}>
          {children}
        </View>
        <View style={styles.controls}>
          <PtzControls
            size={{width, height: size.height}}
            steering={steering}
            settings={settings}
          />
        </View>
      </View>
    </View>
  );
};
