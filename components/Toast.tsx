import {type FC, type PropsWithChildren, useCallback, useEffect} from 'react';
import {
  AccessibilityInfo,
  Pressable,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import {SECOND} from '../core/clock';
import type {Toast} from '../core/toast';
import {useServices, useValue} from '../helpers/services';
import {chrome, TOUCH} from '../helpers/theme';
import {useIsVisible} from '../helpers/visibility';

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: chrome.toast,
  },
  text: {
    flex: 1,
    paddingVertical: 4,
    paddingHorizontal: 16,
    color: chrome.white,
    fontSize: 14,
  },
  action: {minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: 16},
  actionText: {color: chrome.link, fontSize: 15, fontWeight: '600'},
  pressed: {backgroundColor: chrome.pressed},
});

const SHOWN_MS = 5 * SECOND;
const SHOWN_WITH_ACTIONS_MS = 10 * SECOND;

type Action = NonNullable<Toast['actions']>[number];

/** Gives the function that shows a toast, in place of any other. */
export function useToast(): (toast: Toast & {action?: Action}) => void {
  const {toast} = useServices();
  return useCallback(
    ({action, ...next}) => toast.set({actions: action && [action], ...next}),
    [toast],
  );
}

export const ToastHost: FC<PropsWithChildren> = ({children}) => children;

/** Shows the toast while its screen is in front. It takes room of its own, so that it covers no control. */
export const ToastBar: FC = () => {
  const {toast, clock} = useServices();
  const latest = useValue(toast);
  const shown = useIsVisible() ? latest : null;

  useEffect(() => {
    if (!shown) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(shown.text);
    return clock.after(
      shown.actions?.length ? SHOWN_WITH_ACTIONS_MS : SHOWN_MS,
      () => toast.set(null),
    );
  }, [shown, toast, clock]);

  return (
    shown && (
      <View style={styles.bar}>
        <Text role="alert" style={styles.text}>
          {shown.text}
        </Text>
        {shown.actions?.map(({label, onPress}) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            onPress={() => {
              toast.set(null);
              onPress();
            }}
            style={({pressed}) => [styles.action, pressed && styles.pressed]}>
            <Text style={styles.actionText}>{label}</Text>
          </Pressable>
        ))}
      </View>
    )
  );
};
