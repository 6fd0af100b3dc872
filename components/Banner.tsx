import type {FC} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import {useText} from '../helpers/text';
import {chrome, TOUCH} from '../helpers/theme';
import {messages} from './messages';

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    backgroundColor: chrome.gold,
  },
  text: {
    flex: 1,
    paddingVertical: 6,
    paddingRight: 16,
    color: chrome.black,
    fontSize: 14,
  },
  retry: {minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: 16},
  retryText: {color: chrome.black, fontSize: 14, fontWeight: '700'},
  pressed: {opacity: 0.5},
});

/** A strip for trouble that leaves the rest of the screen usable. */
export const Banner: FC<{text: string; onRetry?(): void}> = ({
  text,
  onRetry,
}) => {
  const say = useText(messages);
  return (
    <View style={styles.banner}>
      <Text role="alert" style={styles.text}>
        {text}
      </Text>
      {onRetry && (
        <Pressable
          role="button"
          aria-label={say('retry')}
          onPress={() => onRetry()}
          style={({pressed}) => [styles.retry, pressed && styles.pressed]}>
          <Text style={styles.retryText}>{say('retry')}</Text>
        </Pressable>
      )}
    </View>
  );
};
