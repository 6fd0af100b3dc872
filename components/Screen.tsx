import {
  type FC,
  type PropsWithChildren,
  type ReactNode,
  useMemo,
  useState,
} from 'react';
import {KeyboardAvoidingView, Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useOnline} from '../helpers/services';
import {useText} from '../helpers/text';
import {chrome, themed} from '../helpers/theme';
import {useSideways} from '../helpers/useSideways';
import {Banner} from './Banner';
import {Bar} from './bars/Bar';
import {BarsContext, UNCOVERED} from './bars/barsContext';
import {ShowBarsButton} from './bars/ShowBarsButton';
import {type BarsMode, useFadingBars} from './bars/useFadingBars';
import {messages} from './messages';
import {PtzWarning} from './PtzWarning';
import {ToastBar} from './Toast';
import {TopBar, type TopBarProps} from './TopBar';

const useLook = themed(theme => ({
  frame: {flex: 1, backgroundColor: chrome.black},
  page: {flex: 1, backgroundColor: theme.page},
  content: {flex: 1},
  // The margins keep it off the button that brings the bars back.
  notice: {position: 'absolute', left: 56, right: 56, zIndex: 1},
}));

interface Props extends TopBarProps {
  /** The top bar's buttons. */
  actions?: ReactNode;
  /** Controls beneath the content. */
  footer?: ReactNode;
  /** What stays in the corner while the bars are hidden. */
  pinned?: ReactNode;
  /** The screen's own banners. */
  warnings?: ReactNode;
  /** How the top bar and the footer behave in landscape. Upright they are `fixed`. */
  bars?: BarsMode;
  /** A drawer leaves warnings and notices to the screen beside it. */
  drawer?: boolean;
  /** A screen of pictures is black in both themes. */
  dark?: boolean;
  /** The camera whose PTZ warnings the screen gives by itself. */
  steers?: string;
}

/** The black frame, the bars and the warnings round a page. The warnings never fade. */
export const Screen: FC<PropsWithChildren<Props>> = ({
  actions,
  footer,
  pinned,
  warnings,
  bars = 'fixed',
  drawer,
  dark,
  steers,
  children,
  ...heading
}) => {
  const styles = useLook();
  const say = useText(messages);
  const online = useOnline();
  const insets = useSafeAreaInsets();
  const overlay = useSideways() && bars !== 'fixed';
  const {hidden, toggle, touchHandlers} = useFadingBars(
    overlay ? bars : 'fixed',
  );
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);
  const [notice, setNotice] = useState(0);
  const shown = overlay && !hidden ? {top, bottom} : UNCOVERED;
  const coveredTop = overlay ? shown.top + notice : 0;
  const context = useMemo(
    () => ({hidden, toggle, covered: {top: coveredTop, bottom: shown.bottom}}),
    [hidden, toggle, coveredTop, shown.bottom],
  );

  const topBar = <TopBar {...heading}>{actions}</TopBar>;
  const clearOfHomeBar = {paddingBottom: insets.bottom};
  return (
    <KeyboardAvoidingView
      // On Android the navigator makes room for the keyboard.
      behavior={Platform.OS === 'ios' ? 'padding' : undefined}
      style={styles.frame}>
      <BarsContext value={context}>
        <View
          {...touchHandlers}
          style={[
            styles.frame,
            {paddingLeft: insets.left, paddingRight: insets.right},
            !hidden && {paddingTop: insets.top},
          ]}>
          {!overlay && topBar}
          {!drawer && !online && <Banner text={say('offline')} />}
          {!drawer && <PtzWarning steers={steers} />}
          {warnings}
          <View
            style={[
              dark ? styles.frame : styles.page,
              !overlay && clearOfHomeBar,
            ]}>
            {overlay && (
              <Bar edge="top" overlay hidden={hidden} onHeight={setTop}>
                {topBar}
              </Bar>
            )}
            <View
              style={overlay && [styles.notice, {top: shown.top}]}
              onLayout={({nativeEvent}) =>
                setNotice(nativeEvent.layout.height)
              }>
              {!drawer && <ToastBar />}
            </View>
            <View style={styles.content}>{children}</View>
            <Bar
              edge="bottom"
              overlay={overlay}
              hidden={hidden}
              onHeight={setBottom}>
              {footer && (
                <View style={overlay && clearOfHomeBar}>{footer}</View>
              )}
            </Bar>
            {hidden && (
              <ShowBarsButton onPress={toggle}>{pinned}</ShowBarsButton>
            )}
          </View>
        </View>
      </BarsContext>
    </KeyboardAvoidingView>
  );
};
