import type {FC} from 'react';
import {StyleSheet, Text} from 'react-native';
import {FlashIcon} from '../../../components/video/FlashIcon';
import {useProblemText} from '../../../helpers/problemText';
import {useServices, useValue} from '../../../helpers/services';
import {useText} from '../../../helpers/text';
import {chrome} from '../../../helpers/theme';
import {messages} from './messages';
import {KEY_ICONS} from './padLayout';

const styles = StyleSheet.create({
  warning: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingVertical: 6,
    paddingHorizontal: 12,
    color: chrome.black,
    backgroundColor: chrome.gold,
    fontSize: 15,
    fontWeight: '600',
    textAlign: 'center',
  },
  doubt: {color: chrome.white, backgroundColor: chrome.count},
});

/** Answers a press over the picture at once, and warns there even after the panel closes. */
export const PtzFeedback: FC<{cameraId: string}> = ({cameraId}) => {
  const say = useText(messages);
  const explain = useProblemText();
  const {direction, stopping, problem} = useValue(
    useServices().ptz.controller(cameraId).view,
  );
  const warning = [
    stopping !== 'no' && say(stopping),
    problem && explain(problem),
  ]
    .filter(Boolean)
    .join('\n');
  return (
    <>
      {direction && (
        <FlashIcon key={direction} held icon={KEY_ICONS[direction]} />
      )}
      {warning !== '' && (
        <Text
          role="alert"
          style={[styles.warning, stopping === 'doubtful' && styles.doubt]}>
          {warning}
        </Text>
      )}
    </>
  );
};
