import {useEffect, useMemo, useRef, useState} from 'react';
import {useToast} from '../../components/Toast';
import {nextOffline} from '../../core/cameraOrder';
import {pageAt} from '../../core/paging';
import {useText} from '../../helpers/text';
import {followCamera, setHidden, showPage} from '../../store/cameraThunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {outageEnded} from '../../store/lastFootage';
import {
  selectGrid,
  selectSiteCameras,
  selectVisibleCameras,
} from '../../store/selectors';
import {messages} from './messages';

interface OfflineCameras {
  /** Hidden cameras count too, as they do in the site picker. */
  count: number;
  /** The one that `showNext` last led to, while its page shows. */
  markedId?: string;
  showNext(): void;
}

export function useOfflineCameras(): OfflineCameras {
  const say = useText(messages);
  const dispatch = useAppDispatch();
  const toast = useToast();
  const all = useAppSelector(selectSiteCameras);
  const visible = useAppSelector(selectVisibleCameras);
  const {page, size, cameras} = useAppSelector(selectGrid);
  const count = useMemo(() => all.filter(({online}) => !online).length, [all]);
  const [marked, setMarked] = useState<{id: string; page: number}>();
  const markedId = marked?.page === page ? marked.id : undefined;

  const down = useRef(new Set<string>());
  useEffect(() => {
    for (const {id, online} of all) {
      if (!online) {
        down.current.add(id);
      } else if (down.current.delete(id)) {
        dispatch(outageEnded(id));
      }
    }
  }, [dispatch, all]);

  const showNext = (): void => {
    const camera = nextOffline(all, markedId ?? cameras.at(-1)?.id);
    if (!camera) {
      return;
    }
    const {id, name} = camera;
    const index = visible.indexOf(camera);
    const itsPage = index < 0 ? page : pageAt(index, size);
    setMarked({id, page: itsPage});
    dispatch(showPage(itsPage));
    if (index < 0) {
      const onPress = (): void => {
        dispatch(setHidden([id], false));
        dispatch(followCamera(id));
      };
      toast({
        text: say('offlineHidden', {name}),
        actions: [{label: say('show'), onPress}],
      });
    }
  };
  return {count, markedId, showNext};
}
