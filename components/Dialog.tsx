import {type FC, type PropsWithChildren, type ReactNode, useRef} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useText} from '../helpers/text';
import {chrome, themed} from '../helpers/theme';
import {useBackButton} from '../helpers/useBackButton';
import {Button} from './Button';
import {useDoubleTapGuard} from './DoubleTapGuard';
import {messages} from './messages';

const useLook = themed(theme => ({
  cover: {...StyleSheet.absoluteFill, backgroundColor: chrome.strip},
  place: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 12,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 440,
    maxHeight: '100%',
    backgroundColor: theme.page,
    borderWidth: 1,
    borderColor: theme.rule,
  },
  title: {
    padding: 16,
    paddingBottom: 8,
    color: theme.text,
    fontSize: 18,
    fontWeight: '600',
  },
  note: {flexGrow: 1, paddingLeft: 8, color: theme.text, fontSize: 16},
  actions: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingHorizontal: 8,
  },
}));

interface Props {
  title: string;
  onClose(): void;
  /** A few words before the buttons. */
  note?: string;
  /** The buttons that follow Cancel. */
  actions?: ReactNode;
}

/** Drawn inside the screen, because a native modal would hide that the screen still shows. */
export const Dialog: FC<PropsWithChildren<Props>> = ({
  title,
  onClose,
  note,
  actions,
  children,
}) => {
  const styles = useLook();
  const say = useText(messages);
  // Lifting the finger after the long press that opened the dialog must not close it.
  const touchedOutside = useRef(false);
  const {top, bottom} = useSafeAreaInsets();
  useBackButton(onClose);
  useDoubleTapGuard();
  return (
    <KeyboardAvoidingView
      role="dialog"
      aria-modal
      aria-label={title}
      behavior={Platform.OS === 'ios' ? 'padding' : undefined}
      style={styles.cover}>
      <Pressable
        style={StyleSheet.absoluteFill}
        onPressIn={() => (touchedOutside.current = true)}
        onPress={() => touchedOutside.current && onClose()}
        accessible={false}
        tabIndex={-1}
      />
      <View style={[styles.place, {marginTop: top, marginBottom: bottom}]}>
        <View style={styles.dialog}>
          <Text role="heading" style={styles.title} numberOfLines={3}>
            {title}
          </Text>
          {children}
          <View style={styles.actions}>
            {note !== undefined && <Text style={styles.note}>{note}</Text>}
            <Button label={say('cancel')} onPress={onClose} />
            {actions}
          </View>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
};
