import {
  createContext,
  type FC,
  memo,
  type PropsWithChildren,
  useContext,
} from 'react';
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
    backgroundColor: chrome.strip,
  },
  chips: {
    position: 'absolute',
    left: 2,
    right: 2,
    bottom: 2,
    flexDirection: 'row',
    gap: 2,
    pointerEvents: 'none',
  },
  wrapping: {flexWrap: 'wrap'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 4,
    paddingVertical: 1,
  },
  chipText: {fontWeight: '600'},
  dot: {width: 6, height: 6, borderRadius: 3, backgroundColor: chrome.green},
  liveText: {color: chrome.white},
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 4,
    // The name strip is above, and the chips are beneath.
    paddingVertical: 16,
    backgroundColor: chrome.dim,
    pointerEvents: 'none',
  },
  reason: {color: chrome.white, textAlign: 'center'},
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

/** Narrower than this, a tile has room for two lines and one worded chip. */
export const isSmallTile = (width: number): boolean => width < 170;

interface OverlayProps {
  text?: string;
  icon?: IconName;
  width: number;
}

/** Dims a picture that is not current, and says why. */
export const StatusOverlay: FC<OverlayProps> = ({text, icon, width}) => {
  const small = isSmallTile(width);
  return (
    <View style={styles.overlay}>
      {icon && !(small && text) && <Icon name={icon} color={chrome.quiet} />}
      {text !== undefined && (
        <Text
          numberOfLines={small ? 2 : 3}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={small ? 1 : MOST_GROWTH}
          style={[styles.reason, {fontSize: fontSizeFor(width)}]}>
          {text}
        </Text>
      )}
    </View>
  );
};

const ChipSizeContext = createContext(10);

/** On a tile, which gives its `width`, they keep to one row, so that they cannot cover the reason above them. */
export const Chips: FC<PropsWithChildren<{width?: number}>> = ({
  width = Infinity,
  children,
}) => (
  <ChipSizeContext value={Math.max(10, fontSizeFor(width) - 4)}>
    <View style={[styles.chips, width === Infinity && styles.wrapping]}>
      {children}
    </View>
  </ChipSizeContext>
);

interface ChipProps {
  text?: string;
  tone: 'blue' | 'grey' | 'gold';
  icon?: IconName;
}

export const Chip: FC<ChipProps> = ({text, tone, icon}) => {
  const fontSize = useContext(ChipSizeContext);
  const color = tone === 'gold' ? chrome.black : chrome.white;
  return (
    <View style={[styles.chip, {backgroundColor: chrome[tone]}]}>
      {icon && <Icon name={icon} size={fontSize} color={color} />}
      {text !== undefined && (
        <Text
          maxFontSizeMultiplier={MOST_GROWTH}
          style={[styles.chipText, {color, fontSize}]}>
          {text}
        </Text>
      )}
    </View>
  );
};

/** The quietest mark, so that any other stands out among sixteen. */
export const LiveMark: FC<{text: string}> = ({text}) => (
  <View style={[styles.chip, {backgroundColor: chrome.strip}]}>
    <View style={styles.dot} />
    <Text
      maxFontSizeMultiplier={MOST_GROWTH}
      style={[styles.liveText, {fontSize: useContext(ChipSizeContext)}]}>
      {text}
    </Text>
  </View>
);
