import type {FC, PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useOnline} from '../helpers/services';
import {useText} from '../helpers/text';
import {chrome, themed} from '../helpers/theme';
import {Banner} from './Banner';
import {messages} from './messages';
import {PtzWarning} from './PtzWarning';
import {TopBar, type TopBarProps} from './TopBar';

const useLook = themed(theme => ({
  frame: {flex: 1, backgroundColor: chrome.black},
  page: {flex: 1, backgroundColor: theme.page},
  dark: {backgroundColor: chrome.black},
}));

interface Props extends TopBarProps {
  /** The top bar's buttons. */
  actions?: ReactNode;
  /** A screen of pictures is black in both themes. */
  dark?: boolean;
  /** The camera whose PTZ warnings the screen gives by itself. */
  steers?: string;
}

/** The black frame, the top bar and the Offline banner round a page. */
export const Screen: FC<PropsWithChildren<Props>> = ({
  actions,
  dark,
  steers,
  children,
  ...bar
}) => {
  const styles = useLook();
  const say = useText(messages);
  const online = useOnline();
  const {top, left, right, bottom} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      // On Android the navigator makes room for the keyboard.
      behavior={Platform.OS === 'ios' ? 'padding' : undefined}
      style={styles.frame}>
      <View
        style={[
          styles.frame,
          {paddingTop: top, paddingLeft: left, paddingRight: right},
        ]}>
        <TopBar {...bar}>{actions}</TopBar>
        {!online && <Banner text={say('offline')} />}
        <PtzWarning steers={steers} />
        <View
          style={[styles.page, dark && styles.dark, {paddingBottom: bottom}]}>
          {children}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
};
