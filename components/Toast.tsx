import {
  createContext,
  type FC,
  type PropsWithChildren,
  useContext,
  useEffect,
  useState,
} from 'react';
import {
  AccessibilityInfo,
  Pressable,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SECOND, systemClock} from '../core/clock';
import {chrome, TOUCH} from '../helpers/theme';

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: 12,
    right: 12,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: chrome.toast,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: chrome.quiet,
    pointerEvents: 'box-none',
  },
  text: {
    flexShrink: 1,
    paddingVertical: 10,
    paddingHorizontal: 16,
    color: chrome.white,
    fontSize: 15,
    pointerEvents: 'none',
  },
  action: {minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: 16},
  actionText: {color: chrome.link, fontSize: 15, fontWeight: '600'},
  pressed: {backgroundColor: chrome.pressed},
});

interface Toast {
  text: string;
  action?: {label: string; onPress(): void};
}

const SHOWN_MS = 5 * SECOND;
/** Clear of a screen's bottom bar. */
const LIFT = 72;

const ToastContext = createContext<(toast: Toast) => void>(() => {});

export const useToast = (): ((toast: Toast) => void) =>
  useContext(ToastContext);

/** Shows a screen's brief messages, one at a time. */
export const ToastHost: FC<PropsWithChildren> = ({children}) => {
  const [toast, setToast] = useState<Toast>();
  const {bottom} = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.text);
    return systemClock.after(SHOWN_MS, () => setToast(undefined));
  }, [toast]);

  const act = (): void => {
    toast?.action?.onPress();
    setToast(undefined);
  };

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.place, {bottom: bottom + LIFT}]}>
          <View style={styles.toast}>
            <Text role="alert" style={styles.text}>
              {toast.text}
            </Text>
            {toast.action && (
              <Pressable
                role="button"
                aria-label={toast.action.label}
                onPress={act}
                style={({pressed}) => [
                  styles.action,
                  pressed && styles.pressed,
                ]}>
                <Text style={styles.actionText}>{toast.action.label}</Text>
              </Pressable>
            )}
          </View>
        </View>
      )}
    </ToastContext>
  );
};
