import {type FC, useEffect, useReducer} from 'react';
import {Text} from 'react-native';
import {every, SECOND} from '../../../core/clock';
import type {PtzController} from '../../../core/ptz/controller';
import type {LiveStream} from '../../../core/stream/liveStream';
import {useServices, useValue} from '../../../helpers/services';
import {useText} from '../../../helpers/text';
import {themed} from '../../../helpers/theme';
import {messages} from './messages';

const useLook = themed(theme => ({
  status: {flex: 1, color: theme.quietText, fontSize: 14},
  reason: {color: theme.error},
}));

interface Props {
  controller: PtzController;
  stream: LiveStream;
  /** Why the controls are disabled, if they are. */
  reason?: string;
}

/** One line on how far the picture lags the camera, so that people do not overshoot. */
export const PtzStatus: FC<Props> = ({controller, stream, reason}) => {
  const styles = useLook();
  const say = useText(messages);
  const {clock} = useServices();
  const motion = useValue(controller.motion);
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => every(clock, SECOND / 2, refresh), [clock]);

  const delay =
    stream.view.get().status === 'live' ? stream.delayMs : undefined;
  let text = say('hint');
  if (delay !== undefined) {
    const catchingUp =
      motion.kind === 'stopped' && clock.now() - motion.at < delay;
    text = catchingUp
      ? say('catchingUp')
      : say('behind', {seconds: (Math.round(delay / 500) / 2).toFixed(1)});
  }
  return (
    // Never taller than its row, so that the pad does not move under a thumb.
    <Text
      numberOfLines={2}
      maxFontSizeMultiplier={1.25}
      style={[styles.status, reason !== undefined && styles.reason]}>
      {reason ?? text}
    </Text>
  );
};
