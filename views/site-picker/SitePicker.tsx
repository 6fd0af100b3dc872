import {type FC, useState} from 'react';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {ListProblems, Pending} from '../../components/LoadStatus';
import {OfflineBadge} from '../../components/OfflineBadge';
import {Screen} from '../../components/Screen';
import {SearchList} from '../../components/SearchList';
import type {Site} from '../../core/model';
import {type Routes, useNavigator} from '../../helpers/navigation';
import {useText} from '../../helpers/text';
import {useRetry} from '../../helpers/useRetry';
import {chooseSite} from '../../store/cameraThunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {problemOf, serverData} from '../../store/serverData';
import {selectSite} from '../../store/view';
import {messages} from './messages';

/** A list older than this many seconds is asked for again, for its online counts. */
const FRESH_SECONDS = 10;

export const SitePicker: FC<Routes['SitePicker']> = ({canGoBack}) => {
  const say = useText(messages);
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const currentId = useAppSelector(state => selectSite(state)?.id);
  const {data, error, refetch} = serverData.useSitesQuery(undefined, {
    refetchOnMountOrArgChange: FRESH_SECONDS,
  });
  const [pulled, setPulled] = useState(false);
  useRetry(error, refetch);

  const choose = async (site: Site): Promise<void> => {
    await dispatch(chooseSite(site));
    if (canGoBack) {
      navigator.back();
    }
  };
  const pull = async (): Promise<void> => {
    setPulled(true);
    await refetch();
    setPulled(false);
  };

  const renderRow = (site: Site) => {
    const {cameraCount: cameras, onlineCount: online} = site;
    const counted = cameras !== undefined && online !== undefined;
    const offline = counted ? cameras - online : 0;
    const current = site.id === currentId;
    const details = [
      counted && say('counts', {cameras, online}),
      current && say('current'),
    ].filter(Boolean);
    return (
      <ListRow
        icon={current ? 'check' : 'shop'}
        title={site.name}
        detail={details.join(', ') || undefined}
        selected={current}
        onPress={() => choose(site)}>
        {offline > 0 && <OfflineBadge count={offline} />}
      </ListRow>
    );
  };

  return (
    <Screen
      title={say('title')}
      onBack={canGoBack ? navigator.back : undefined}>
      {!data && <Pending problem={problemOf(error)} onRetry={refetch} />}
      {data && (
        <ListProblems
          problem={problemOf(error)}
          skipped={data.skipped}
          onRetry={refetch}
        />
      )}
      {data?.items.length === 0 && (
        <Notice text={say('none')}>
          <Button label={say('checkAgain')} onPress={refetch} />
        </Notice>
      )}
      {data && data.items.length > 0 && (
        <SearchList
          label={say('search')}
          items={data.items}
          renderRow={renderRow}
          refreshing={pulled}
          onRefresh={pull}
        />
      )}
    </Screen>
  );
};
