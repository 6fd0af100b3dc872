import type {FC, PropsWithChildren} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import {useText} from '../helpers/text';
import {chrome, TOUCH} from '../helpers/theme';
import {Icon} from './icons/Icon';
import {IconButton} from './icons/IconButton';
import {messages} from './messages';

const styles = StyleSheet.create({
  bar: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
  },
  titleArea: {
    flex: 1,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
  },
  pressed: {backgroundColor: chrome.pressed},
  words: {flexShrink: 1},
  title: {color: chrome.white, fontSize: 18, fontWeight: '500'},
  subtitle: {color: chrome.quiet, fontSize: 12},
});

export interface TopBarProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** Makes the title a button. */
  titleAction?: {label: string; onPress(): void};
}

export const TopBar: FC<PropsWithChildren<TopBarProps>> = ({
  title,
  subtitle,
  onBack,
  titleAction,
  children,
}) => {
  const say = useText(messages);
  const heading = (
    <View style={styles.words}>
      <Text
        role={titleAction ? undefined : 'heading'}
        style={styles.title}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text
          style={styles.subtitle}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}>
          {subtitle}
        </Text>
      )}
    </View>
  );
  return (
    <View style={styles.bar}>
      {onBack && (
        <IconButton icon="arrow-left" label={say('back')} onPress={onBack} />
      )}
      {titleAction ? (
        <Pressable
          role="button"
          aria-label={titleAction.label}
          onPress={titleAction.onPress}
          style={({pressed}) => [styles.titleArea, pressed && styles.pressed]}>
          {heading}
          <Icon name="down" size={12} />
        </Pressable>
      ) : (
        <View style={styles.titleArea}>{heading}</View>
      )}
      {children}
    </View>
  );
};
