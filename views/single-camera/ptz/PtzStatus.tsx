import {type FC, useEffect, useReducer} from 'react';
import {Text, View} from 'react-native';
import type {LiveFeed} from '../../../components/video/useLiveFeed';
import {every, SECOND} from '../../../core/clock';
import type {SteeringPicture} from '../../../core/ptz/steeringPicture';
import {useOnline, useServices, useValue} from '../../../helpers/services';
import {useText} from '../../../helpers/text';
import {themed} from '../../../helpers/theme';
import {messages} from './messages';
import {MOST_GROWTH} from './Toggle';
import type {Steering} from './useSteering';

const useLook = themed(theme => ({
  status: {flex: 1},
  delay: {color: theme.text, fontSize: 14, fontVariant: ['tabular-nums']},
  hint: {color: theme.quietText, fontSize: 12},
  reason: {color: theme.error, fontSize: 14},
}));

const LINE = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MOST_GROWTH,
  adjustsFontSizeToFit: true,
};
const STEP_MS = SECOND / 2;

interface Props {
  steering: Steering;
  picture: SteeringPicture;
  feed: LiveFeed;
  fineSteps: boolean;
}

/** Tells how far the picture lags the camera, so that people do not overshoot. */
export const PtzStatus: FC<Props> = ({steering, picture, feed, fineSteps}) => {
  const styles = useLook();
  const say = useText(messages);
  const {clock, session} = useServices();
  const online = useOnline();
  const motion = useValue(steering.controller.motion);
  const snapshot = useValue(picture.snapshot);
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => every(clock, STEP_MS, refresh), [clock]);

  const feedAt = feed.showsVideo ? feed.stream.pictureAt : feed.still?.at;
  const shownAt = snapshot?.earliestAt ?? feedAt;
  const delay = session.serverNow() - (shownAt ?? Infinity);
  const steps = Math.max(Math.round(delay / STEP_MS), 1);
  const isDated = snapshot || (feed.showsVideo && feed.stream.dateTrusted);
  const catchingUp =
    !snapshot && motion.kind === 'stopped' && clock.now() - motion.at < delay;
  const hint = fineSteps ? 'stepHint' : 'dragHint';

  return (
    <View style={styles.status}>
      {steering.enabled ? (
        <>
          <Text {...LINE} style={styles.delay}>
            {shownAt === undefined
              ? say('noPicture')
              : say(isDated ? 'behind' : 'atLeastBehind', {
                  seconds: ((steps * STEP_MS) / SECOND).toFixed(1),
                })}
          </Text>
          <Text {...LINE} style={styles.hint}>
            {say(catchingUp ? 'catchingUp' : hint)}
          </Text>
        </>
      ) : (
        <Text {...LINE} style={styles.reason}>
          {say(online ? 'cameraOffline' : 'phoneOffline')}
        </Text>
      )}
    </View>
  );
};
