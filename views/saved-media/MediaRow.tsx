import type {FC} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {IconButton} from '../../components/icons/IconButton';
import {Picture} from '../../components/video/Picture';
import type {SavedMedia} from '../../core/media/savedMedia';
import {bytesText, lengthText, momentText} from '../../helpers/format';
import {useProblemText} from '../../helpers/problemText';
import {useText} from '../../helpers/text';
import {chrome, themed, useTheme} from '../../helpers/theme';
import {useSavedFile} from '../../helpers/useSavedFile';
import {useAppDispatch} from '../../store/hooks';
import {cancelSave, runSave} from '../../store/mediaThunks';
import {messages} from './messages';
import {SwipeActions} from './SwipeActions';

const useLook = themed(theme => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    backgroundColor: theme.page,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.rule,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingLeft: 16,
  },
  pressed: {backgroundColor: theme.pressed},
  thumbnail: {
    width: 88,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: chrome.black,
  },
  words: {flex: 1, gap: 2},
  name: {color: theme.text, fontSize: 16},
  detail: {color: theme.quietText, fontSize: 13},
  wrong: {color: theme.error},
  track: {height: 3, marginTop: 3, backgroundColor: theme.gap},
  progress: {height: 3, backgroundColor: theme.recorded},
}));

interface Props {
  item: SavedMedia;
  onOpen(): void;
  onShare(): void;
  onDelete(): void;
}

export const MediaRow: FC<Props> = ({item, onOpen, onShare, onDelete}) => {
  const styles = useLook();
  const {text} = useTheme();
  const say = useText(messages);
  const explain = useProblemText();
  const dispatch = useAppDispatch();
  const {type, status, progress, capturedAt, footageMs = 0} = item;
  const file = useSavedFile(item.fileUri);
  const thumbnail = useSavedFile(
    type === 'image' ? item.fileUri : item.thumbnailUri,
  );
  const missing = file === null;
  const whole = status === 'done' && !missing;
  const busy = status === 'pending' || status === 'downloading';

  const size = bytesText(item.bytes);
  const states = {
    pending: () => say('pending'),
    downloading: () =>
      say('downloading', {
        done: progress === null ? size : `${Math.floor(progress * 100)}%`,
      }),
    failed: () =>
      say('failed', {reason: explain(item.problem ?? {kind: 'interrupted'})}),
    done: () =>
      missing
        ? explain({kind: 'fileMissing'})
        : say(type, {size, length: lengthText(footageMs)}),
  };
  const state = states[status]();
  const moment = momentText(capturedAt, item.timeZone);

  return (
    <SwipeActions
      itemId={item.id}
      onDelete={busy ? undefined : onDelete}
      onShare={whole ? onShare : undefined}>
      <View style={styles.row}>
        <Pressable
          role="button"
          aria-label={`${item.cameraName}, ${moment}, ${state}`}
          disabled={!whole}
          onPress={onOpen}
          style={({pressed}) => [styles.main, pressed && styles.pressed]}>
          <View style={styles.thumbnail}>
            {thumbnail && <Picture uri={thumbnail} />}
            {(type === 'video' || !thumbnail) && (
              <View>
                <Icon name={type === 'video' ? 'play-circle' : 'picture'} />
              </View>
            )}
          </View>
          <View style={styles.words}>
            <Text numberOfLines={1} style={styles.name}>
              {item.cameraName}
            </Text>
            <Text style={styles.detail}>{moment}</Text>
            <Text style={[styles.detail, !whole && !busy && styles.wrong]}>
              {state}
            </Text>
            {busy && progress !== null && (
              <View style={styles.track}>
                <View
                  style={[styles.progress, {width: `${progress * 100}%`}]}
                />
              </View>
            )}
          </View>
        </Pressable>
        {whole && (
          <IconButton
            icon="share-alt"
            color={text}
            label={say('share')}
            onPress={onShare}
          />
        )}
        {status === 'failed' && (
          <IconButton
            icon="reload"
            color={text}
            label={say('retry')}
            onPress={() => dispatch(runSave(item))}
          />
        )}
        {busy ? (
          <IconButton
            icon="close"
            color={text}
            label={say('cancel')}
            onPress={() => dispatch(cancelSave(item.id))}
          />
        ) : (
          <IconButton
            icon="delete"
            color={text}
            label={say('delete')}
            onPress={onDelete}
          />
        )}
      </View>
    </SwipeActions>
  );
};
