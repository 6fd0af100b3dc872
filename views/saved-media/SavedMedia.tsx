import {FlashList} from '@shopify/flash-list';
import {type FC, useState} from 'react';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Group, Paragraph} from '../../components/forms/Group';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {STAY_AT_TOP} from '../../components/SearchList';
import {useToast} from '../../components/Toast';
import type {SavedMedia as Item} from '../../core/media/savedMedia';
import {toProblem} from '../../core/problem';
import {useNavigator} from '../../helpers/navigation';
import {useProblemText} from '../../helpers/problemText';
import {useText} from '../../helpers/text';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {deleteMedia, shareMedia} from '../../store/mediaThunks';
import {selectOwnMedia} from '../../store/selectors';
import {MediaRow} from './MediaRow';
import {messages} from './messages';

export const SavedMedia: FC = () => {
  const say = useText(messages);
  const explain = useProblemText();
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const toast = useToast();
  const items = useAppSelector(selectOwnMedia);
  const [doomed, setDoomed] = useState<Item>();

  const complain = (error: unknown): void =>
    toast({text: explain(toProblem(error))});
  const remove = (item: Item): void => {
    setDoomed(undefined);
    dispatch(deleteMedia(item)).catch(complain);
  };

  return (
    <>
      <Screen title={say('title')}>
        {items.length ? (
          <FlashList
            data={items}
            keyExtractor={({id}) => id}
            maintainVisibleContentPosition={STAY_AT_TOP}
            renderItem={({item}) => (
              <MediaRow
                item={item}
                onOpen={() => navigator.open('MediaViewer', {mediaId: item.id})}
                onShare={() => dispatch(shareMedia(item)).catch(complain)}
                onDelete={() => setDoomed(item)}
              />
            )}
          />
        ) : (
          <Notice text={say('empty')} />
        )}
      </Screen>
      {doomed && (
        <Dialog
          title={say('deleteTitle', {type: doomed.type})}
          onClose={() => setDoomed(undefined)}
          actions={
            <Button
              kind="danger"
              label={say('delete')}
              onPress={() => remove(doomed)}
            />
          }>
          {doomed.fileName !== undefined && (
            <Group>
              <Paragraph>
                {say('deleteText', {name: doomed.fileName})}
              </Paragraph>
            </Group>
          )}
        </Dialog>
      )}
    </>
  );
};
