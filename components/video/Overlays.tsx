import {type FC, memo, type PropsWithChildren} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {chrome} from '../../helpers/theme';
import {Icon, type IconName} from '../icons/Icon';

const styles = StyleSheet.create({
  name: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: 6,
    paddingVertical: 1,
    color: chrome.white,
    fontWeight: '300',
    backgroundColor: chrome.strip,
  },
  chips: {
    position: 'absolute',
    left: 2,
    right: 2,
    bottom: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 2,
    pointerEvents: 'none',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 4,
    paddingVertical: 1,
  },
  chipText: {fontSize: 10, fontWeight: '600'},
  veil: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
    backgroundColor: chrome.dim,
    pointerEvents: 'none',
  },
  veilText: {color: chrome.white, textAlign: 'center'},
});

/** Words on a picture may grow only a little before they would hide it. */
const MOST_GROWTH = 1.3;

/** From 16 down to 11 as a tile shrinks. */
const fontSizeFor = (width: number): number =>
  Math.round(Math.min(16, Math.max(11, 8 + width / 48)));

export const NameStrip = memo(
  ({name, width}: {name: string; width: number}) => (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={MOST_GROWTH}
      style={[styles.name, {fontSize: fontSizeFor(width)}]}>
      {name}
    </Text>
  ),
);

/** Dims a picture that is not what it seems, and says why. */
export const StatusOverlay: FC<{text?: string; width: number}> = ({
  text,
  width,
}) => (
  <View style={styles.veil}>
    <Text
      numberOfLines={3}
      maxFontSizeMultiplier={MOST_GROWTH}
      style={[styles.veilText, {fontSize: fontSizeFor(width)}]}>
      {text}
    </Text>
  </View>
);

export const Chips: FC<PropsWithChildren> = ({children}) => (
  <View style={styles.chips}>{children}</View>
);

interface ChipProps {
  text: string;
  tone: 'blue' | 'grey' | 'gold' | 'green';
  icon?: IconName;
}

export const Chip: FC<ChipProps> = ({text, tone, icon}) => {
  const color = tone === 'gold' ? chrome.black : chrome.white;
  return (
    <View style={[styles.chip, {backgroundColor: chrome[tone]}]}>
      {icon && <Icon name={icon} size={10} color={color} />}
      <Text
        maxFontSizeMultiplier={MOST_GROWTH}
        style={[styles.chipText, {color}]}>
        {text}
      </Text>
    </View>
  );
};
