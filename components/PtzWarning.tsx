import {type FC, useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, Text, View} from 'react-native';
import {useServices} from '../helpers/services';
import {useText} from '../helpers/text';
import {AlwaysDark, chrome} from '../helpers/theme';
import {useVisibility} from '../helpers/visibility';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {warningSet} from '../store/ptz';
import {selectStopWarnings} from '../store/ptzWarnings';
import {Button} from './Button';
import {IconButton} from './icons/IconButton';

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
    backgroundColor: chrome.count,
  },
  text: {flex: 1, paddingVertical: 4, color: chrome.white, fontSize: 14},
  names: {fontWeight: '700'},
});

const messages = {
  scope: 'ptzWarning',
  english: {
    mayBeMoving: 'Camera may still be moving:',
    stop: 'Stop it',
    dismiss: 'Dismiss',
  },
};

/** Warns of each camera that may still be moving, except the one that the screen `steers`. */
export const PtzWarning: FC<{steers?: string; only?: string}> = ({
  steers,
  only,
}) => {
  const say = useText(messages);
  const dispatch = useAppDispatch();
  const {ptz} = useServices();
  const visibility = useVisibility();
  const warnings = useAppSelector(selectStopWarnings).filter(({cameraId}) =>
    only === undefined ? cameraId !== steers : cameraId === only,
  );
  const stoppable = warnings.filter(warning => warning.stoppable);
  const names = warnings.map(({name}) => name).join(', ');

  useEffect(() => {
    if (names && visibility.get()) {
      AccessibilityInfo.announceForAccessibility(
        `${say('mayBeMoving')} ${names}`,
      );
    }
  }, [names, say, visibility]);

  const stop = (): void =>
    stoppable.forEach(({cameraId}) => ptz.controller(cameraId).stop());
  const dismiss = (): void =>
    warnings.forEach(({serverUrl, cameraId}) =>
      dispatch(warningSet({serverUrl, cameraId, shown: false})),
    );

  return (
    warnings.length > 0 && (
      <AlwaysDark>
        <View style={styles.strip}>
          <Text
            role="alert"
            style={styles.text}
            numberOfLines={4}
            maxFontSizeMultiplier={1.5}>
            {`${say('mayBeMoving')}\n`}
            <Text style={styles.names}>{names}</Text>
          </Text>
          {stoppable.length > 0 && (
            <Button kind="plain" label={say('stop')} onPress={stop} />
          )}
          <IconButton icon="close" label={say('dismiss')} onPress={dismiss} />
        </View>
      </AlwaysDark>
    )
  );
};
