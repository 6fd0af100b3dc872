import type {FC} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {useBars} from '../../../components/bars/barsContext';
import {PtzWarning} from '../../../components/PtzWarning';
import {useProblemText} from '../../../helpers/problemText';
import {useServices, useValue} from '../../../helpers/services';
import {useText} from '../../../helpers/text';
import {chrome} from '../../../helpers/theme';
import {messages} from './messages';

const styles = StyleSheet.create({
  place: {position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none'},
  notice: {
    paddingVertical: 4,
    paddingHorizontal: 12,
    color: chrome.black,
    backgroundColor: chrome.gold,
    fontSize: 14,
    fontWeight: '600',
    textAlign: 'center',
    pointerEvents: 'none',
  },
});

/** Warns over the picture's top edge, because a banner would move the pad under a thumb. */
export const PtzFeedback: FC<{cameraId: string}> = ({cameraId}) => {
  const say = useText(messages);
  const explain = useProblemText();
  const controller = useServices().ptz.controller(cameraId);
  const motion = useValue(controller.motion);
  const problem = useValue(controller.problem);
  const {covered} = useBars();
  const notice = [
    motion.kind === 'stopOverdue' && say('stopping'),
    problem && explain(problem),
  ]
    .filter(Boolean)
    .join('\n');
  return (
    <View style={[styles.place, {top: covered.top}]}>
      <PtzWarning only={cameraId} />
      {notice !== '' && (
        <Text role="alert" style={styles.notice} maxFontSizeMultiplier={1.5}>
          {notice}
        </Text>
      )}
    </View>
  );
};
