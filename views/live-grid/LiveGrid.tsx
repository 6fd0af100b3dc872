import {type FC, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {IconButton} from '../../components/icons/IconButton';
import {Notice} from '../../components/Notice';
import {ListProblems, Pending} from '../../components/LoadStatus';
import {Screen} from '../../components/Screen';
import {useToast} from '../../components/Toast';
import type {Camera} from '../../core/model';
import {showFilter, useNavigator} from '../../helpers/navigation';
import {useOnline} from '../../helpers/services';
import {useText} from '../../helpers/text';
import {TOUCH} from '../../helpers/theme';
import {useSiteCameras} from '../../helpers/useSiteCameras';
import {useSize} from '../../helpers/useSize';
import {setHidden, showAllCameras, turnPage} from '../../store/cameraThunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectGrid, selectHiddenCount} from '../../store/selectors';
import {gridSizeChosen, pageChosen, selectSite} from '../../store/view';
import {messages} from './messages';
import {Pager} from './Pager';
import {TileArea} from './TileArea';

const styles = StyleSheet.create({
  area: {flex: 1},
  // Held open while the cameras load, so that the tiles are laid out once.
  pager: {minHeight: TOUCH},
});

export const LiveGrid: FC = () => {
  const say = useText(messages);
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const toast = useToast();
  const online = useOnline();
  const site = useAppSelector(state => selectSite(state)?.name ?? '');
  const {loaded, skipped, problem, retry} = useSiteCameras();
  const {size, page, pages, cameras} = useAppSelector(selectGrid);
  const hiddenCount = useAppSelector(selectHiddenCount);
  const [area, onLayout] = useSize();
  const [screen, onScreenLayout] = useSize();
  const [held, setHeld] = useState<Camera>();
  const wide =
    screen !== undefined && screen.width > Math.max(screen.height, 600);

  // A page past the last becomes the last for good, not only for the moment.
  useEffect(() => {
    if (loaded) {
      dispatch(pageChosen(page));
    }
  }, [dispatch, loaded, page]);

  const turn = (by: number): void => {
    dispatch(turnPage(by));
  };
  const hide = ({id, name}: Camera): void => {
    setHeld(undefined);
    dispatch(setHidden([id], true));
    toast({
      text: say('hidden', {name}),
      actions: [
        {label: say('undo'), onPress: () => dispatch(setHidden([id], false))},
      ],
    });
  };

  const pager = cameras.length > 0 && (
    <Pager
      size={size}
      page={page}
      pages={pages}
      onTurn={turn}
      onSize={chosen => dispatch(gridSizeChosen(chosen))}
    />
  );

  return (
    <View style={styles.area} onLayout={onScreenLayout}>
      <Screen
        dark
        title={site}
        titleAction={{
          label: say('switchSite', {site}),
          onPress: () => navigator.open('SitePicker', {canGoBack: true}),
        }}
        actions={
          <>
            {wide && pager}
            <IconButton
              icon="filter"
              label={say('filter')}
              count={hiddenCount}
              onPress={() => showFilter(true)}
            />
          </>
        }>
        {loaded && (
          <ListProblems
            problem={online ? problem : undefined}
            skipped={skipped}
            onRetry={retry}
          />
        )}
        <View style={styles.area} onLayout={onLayout}>
          {!loaded && <Pending problem={problem} onRetry={retry} />}
          {loaded && cameras.length === 0 && (
            <Notice text={say(hiddenCount ? 'allHidden' : 'noCameras')}>
              {hiddenCount > 0 && (
                <Button
                  label={say('showAll')}
                  onPress={() => dispatch(showAllCameras())}
                />
              )}
            </Notice>
          )}
          {area && cameras.length > 0 && (
            <TileArea
              page={page}
              cameras={cameras}
              size={size}
              area={area}
              onTurn={turn}
              onHold={setHeld}
              onOpen={({id}) => navigator.open('SingleCamera', {cameraId: id})}
            />
          )}
        </View>
        {!wide && (pager || !loaded) && (
          <View style={styles.pager}>{pager}</View>
        )}
      </Screen>
      {held && (
        <Dialog
          title={held.name}
          onClose={() => setHeld(undefined)}
          actions={<Button label={say('hide')} onPress={() => hide(held)} />}
        />
      )}
    </View>
  );
};
