import {skipToken} from '@reduxjs/toolkit/query';
import type {Camera} from '../../core/model';
import {recentText} from '../../helpers/format';
import {useOnline} from '../../helpers/services';
import {useText} from '../../helpers/text';
import {selectUser} from '../../store/account';
import {useAppSelector} from '../../store/hooks';
import {footageData} from '../../store/lastFootage';
import {selectZone} from '../../store/view';

const messages = {
  scope: 'lastFootage',
  english: {
    since: 'No footage since {time}',
    none: 'No footage in the last 24 h',
  },
};

/** A camera can come back and fail again unseen, while the app is in the background. */
const FRESH_SECONDS = 3600;

interface LastFootage {
  /** Where the footage ends, if there is any. */
  end?: number;
  text?: string;
}

/** For an offline camera. It is empty until the server answers, and without the right to playback. */
export function useLastFootage(camera: Camera): LastFootage {
  const say = useText(messages);
  const zone = useAppSelector(selectZone);
  const allowed = useAppSelector(state => selectUser(state)?.canPlayback);
  const online = useOnline();
  const {currentData: end} = footageData.useLastFootageQuery(
    allowed && online && !camera.online ? camera.id : skipToken,
    {refetchOnMountOrArgChange: FRESH_SECONDS},
  );
  if (end === undefined) {
    return {};
  }
  return end === null
    ? {text: say('none')}
    : {end, text: say('since', {time: recentText(end, zone)})};
}
