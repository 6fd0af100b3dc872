import type {FC, ReactNode} from 'react';
import {Notice} from '../../components/Notice';
import {Pending} from '../../components/LoadStatus';
import {Screen} from '../../components/Screen';
import {useText} from '../../helpers/text';
import {useSiteCameras} from '../../helpers/useSiteCameras';
import {useDeferredWhileHidden} from '../../helpers/useDeferredWhileHidden';
import {selectUser} from '../../store/account';
import {useAppSelector} from '../../store/hooks';
import {selectSiteCameras} from '../../store/selectors';
import {selectSite} from '../../store/view';
import {messages} from './messages';
import {Search} from './Search';

export const Playback: FC = () => {
  const say = useText(messages);
  const allowed = useAppSelector(state => selectUser(state)?.canPlayback);
  const siteId = useAppSelector(state => selectSite(state)?.id);
  const hasCameras = useAppSelector(
    state => selectSiteCameras(state).length > 0,
  );
  const {loaded, problem, retry} = useSiteCameras();
  const drawn = useDeferredWhileHidden(loaded);

  let obstacle: ReactNode;
  if (!allowed || !siteId) {
    obstacle = <Notice text={say(allowed ? 'noSite' : 'noRight')} />;
  } else if (!loaded || !drawn) {
    obstacle = <Pending problem={problem} onRetry={retry} />;
  } else if (!hasCameras) {
    obstacle = <Notice text={say('noCameras')} />;
  }

  return obstacle ? (
    <Screen title={say('title')}>{obstacle}</Screen>
  ) : (
    <Search key={siteId} />
  );
};
