import {FlashList} from '@shopify/flash-list';
import {type FC, useMemo, useState} from 'react';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Group, Paragraph} from '../../components/forms/Group';
import {Notice} from '../../components/Notice';
import {useShare} from '../../components/saving/useShare';
import {Screen} from '../../components/Screen';
import {STAY_AT_TOP} from '../../components/SearchList';
import {useToast} from '../../components/Toast';
import {useSave} from '../../components/useSave';
import type {SavedMedia as Item} from '../../core/media/savedMedia';
import {toProblem} from '../../core/problem';
import {useNavigator} from '../../helpers/navigation';
import {useProblemText} from '../../helpers/problemText';
import {useText} from '../../helpers/text';
import {useDeferredWhileHidden} from '../../helpers/useDeferredWhileHidden';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {deleteMedia} from '../../store/mediaThunks';
import {selectOwnMedia} from '../../store/selectors';
import {MediaRow} from './MediaRow';
import {messages} from './messages';

/** A row with swipe actions is costly to make, so only about two are drawn ahead. */
const DRAW_AHEAD = 150;

export const SavedMedia: FC = () => {
  const say = useText(messages);
  const explain = useProblemText();
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const toast = useToast();
  const share = useShare();
  const {retry} = useSave();
  const items = useDeferredWhileHidden(useAppSelector(selectOwnMedia));
  const [toDelete, setToDelete] = useState<Item>();

  const actions = useMemo(
    () => ({
      open: ({id}: Item) => navigator.open('MediaViewer', {mediaId: id}),
      share: (item: Item) => share([item]),
      retry,
      delete: setToDelete,
    }),
    [navigator, retry, share],
  );
  const remove = (item: Item): void => {
    setToDelete(undefined);
    dispatch(deleteMedia(item)).catch(error =>
      toast({text: explain(toProblem(error))}),
    );
  };

  return (
    <>
      <Screen title={say('title')}>
        {items.length ? (
          <FlashList
            data={items}
            drawDistance={DRAW_AHEAD}
            keyExtractor={({id}) => id}
            maintainVisibleContentPosition={STAY_AT_TOP}
            renderItem={({item}) => <MediaRow item={item} actions={actions} />}
          />
        ) : (
          <Notice text={say('empty')} />
        )}
      </Screen>
      {toDelete && (
        <Dialog
          title={say('deleteTitle', {type: toDelete.type})}
          onClose={() => setToDelete(undefined)}
          actions={
            <Button
              kind="danger"
              label={say('delete')}
              onPress={() => remove(toDelete)}
            />
          }>
          {toDelete.fileName !== undefined && (
            <Group>
              <Paragraph>
                {say('deleteText', {name: toDelete.fileName})}
              </Paragraph>
            </Group>
          )}
        </Dialog>
      )}
    </>
  );
};
