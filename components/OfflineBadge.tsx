import type {FC} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {useText} from '../helpers/text';
import {chrome} from '../helpers/theme';
import {Icon} from './icons/Icon';

const messages = {
  scope: 'offlineBadge',
  english: {count: '{count, number} offline', short: '{count, number}'},
};

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 6,
    backgroundColor: chrome.gold,
  },
  text: {color: chrome.black, fontSize: 13, fontWeight: '600'},
});

/** How many of a site's cameras are down. `short` leaves the word out. */
export const OfflineBadge: FC<{count: number; short?: boolean}> = ({
  count,
  short,
}) => {
  const say = useText(messages);
  return (
    <View style={styles.badge}>
      {short && <Icon name="disconnect" size={13} color={chrome.black} />}
      <Text style={styles.text} maxFontSizeMultiplier={1.3}>
        {say(short ? 'short' : 'count', {count})}
      </Text>
    </View>
  );
};
