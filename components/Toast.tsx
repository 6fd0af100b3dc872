import {type FC, useCallback, useEffect} from 'react';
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
    pointerEvents: 'box-none',
  },
  words: {
    flex: 1,
    paddingVertical: 4,
    paddingHorizontal: 16,
    pointerEvents: 'none',
  },
  text: {color: chrome.white, fontSize: 15},
  detail: {color: chrome.white, fontSize: 13},
  action: {minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: 16},
  actionText: {color: chrome.link, fontSize: 15, fontWeight: '600'},
  pressed: {backgroundColor: chrome.pressed},
});

/** Larger text would leave the screen beneath no room. */
const LARGEST_TEXT = 1.5;
const SHOWN_MS = 5 * SECOND;
const SHOWN_WITH_ACTIONS_MS = 10 * SECOND;

/** Gives the function that shows a toast, in place of any other. */
export function useToast(): (toast: Toast) => void {
  const {toast} = useServices();
  return useCallback(next => toast.set(next), [toast]);
}

/** Shows the toast while its screen is in front. It takes room of its own, so that it covers no control. */
export const ToastBar: FC = () => {
  const {toast, clock} = useServices();
  const latest = useValue(toast);
  const shown = useIsVisible() ? latest : null;

  useEffect(() => {
    if (!shown) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(
      [shown.text, shown.detail].join('. '),
    );
    return clock.after(
      shown.actions?.length ? SHOWN_WITH_ACTIONS_MS : SHOWN_MS,
      () => toast.set(null),
    );
  }, [shown, toast, clock]);

  return (
    shown && (
      <View style={styles.bar}>
        <View role="alert" style={styles.words}>
          <Text
            numberOfLines={2}
            maxFontSizeMultiplier={LARGEST_TEXT}
            style={styles.text}>
            {shown.text}
          </Text>
          {shown.detail !== undefined && (
            <Text maxFontSizeMultiplier={LARGEST_TEXT} style={styles.detail}>
              {shown.detail}
            </Text>
          )}
        </View>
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
            <Text
              maxFontSizeMultiplier={LARGEST_TEXT}
              style={styles.actionText}>
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    )
  );
};
