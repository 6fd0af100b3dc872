import {type FC, memo, useMemo} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {IconButton} from '../../components/icons/IconButton';
import {Picture} from '../../components/video/Picture';
import {type SavedMedia, statusOf} from '../../core/media/savedMedia';
import {momentText} from '../../helpers/format';
import {useServices, useValue} from '../../helpers/services';
import {useText} from '../../helpers/text';
import {chrome, themed, useTheme} from '../../helpers/theme';
import {useSavedFile} from '../../helpers/useSavedFile';
import {messages} from './messages';
import {SwipeActions} from './SwipeActions';
import {useStatusLines} from './useStatusLines';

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
    width: 72,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: chrome.black,
  },
  badge: {borderRadius: 10, backgroundColor: chrome.strip},
  words: {flex: 1, gap: 2},
  name: {color: theme.text, fontSize: 16},
  detail: {color: theme.quietText, fontSize: 13},
  wrong: {color: theme.error},
  track: {height: 3, marginTop: 3, backgroundColor: theme.gap},
  progress: {height: 3, backgroundColor: theme.recorded},
}));

interface Props {
  item: SavedMedia;
  actions: Record<
    'open' | 'share' | 'retry' | 'delete',
    (item: SavedMedia) => void
  >;
}

const Row: FC<Props> = ({item, actions}) => {
  const styles = useLook();
  const {text} = useTheme();
  const say = useText(messages);
  const {saver} = useServices();
  const {id, type} = item;
  const progress = useValue(useMemo(() => saver.progressOf(id), [saver, id]));
  const status = statusOf(item, progress);
  const file = useSavedFile(item.fileUri);
  const clipThumbnail = useSavedFile(item.thumbnailUri);
  const thumbnail = type === 'image' ? file : clipThumbnail;
  const hasFile = item.fileUri !== undefined && file !== null;
  const canRetry = status.kind === 'failed' || status.kind === 'incomplete';
  const lines = useStatusLines(item, status, file === null);
  const moment = momentText(item.capturedAt, item.timeZone);

  const onShare = (): void => actions.share(item);
  const onDelete = (): void => actions.delete(item);

  return (
    <SwipeActions
      itemId={id}
      onDelete={progress ? undefined : onDelete}
      onShare={hasFile ? onShare : undefined}>
      <View style={styles.row}>
        <Pressable
          role="button"
          aria-label={[
            item.cameraName,
            moment,
            ...lines.map(line => line.text),
          ].join(', ')}
          disabled={!hasFile}
          onPress={() => actions.open(item)}
          style={({pressed}) => [styles.main, pressed && styles.pressed]}>
          <View style={styles.thumbnail}>
            {thumbnail && <Picture uri={thumbnail} />}
            {(type === 'video' || !thumbnail) && (
              <View style={styles.badge}>
                <Icon name={type === 'video' ? 'play-circle' : 'picture'} />
              </View>
            )}
          </View>
          <View style={styles.words}>
            <Text numberOfLines={1} style={styles.name}>
              {item.cameraName}
            </Text>
            <Text style={styles.detail}>{moment}</Text>
            {lines.map(line => (
              <Text
                key={line.text}
                style={[styles.detail, line.wrong && styles.wrong]}>
                {line.text}
              </Text>
            ))}
            {status.kind === 'downloading' && status.fraction !== undefined && (
              <View style={styles.track}>
                <View
                  style={[
                    styles.progress,
                    {width: `${status.fraction * 100}%`},
                  ]}
                />
              </View>
            )}
          </View>
        </Pressable>
        {hasFile && !canRetry && (
          <IconButton
            icon="share-alt"
            color={text}
            label={say('share')}
            onPress={onShare}
          />
        )}
        {canRetry && (
          <IconButton
            icon="reload"
            color={text}
            label={say('retry')}
            onPress={() => actions.retry(item)}
          />
        )}
        {progress ? (
          <IconButton
            icon="close"
            color={text}
            label={say('cancel')}
            onPress={() => saver.cancel(id)}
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

export const MediaRow = memo(Row);
