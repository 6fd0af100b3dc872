import type {FC} from 'react';
import {useText} from '../helpers/text';
import {useAppSelector} from '../store/hooks';
import {selectSite} from '../store/view';
import {Banner} from './Banner';
import {messages} from './messages';

const LONGEST_NAME = 40;

/** Warns that times are not the site's own, if the server named a zone that the device lacks. */
export const UnknownZoneBanner: FC = () => {
  const say = useText(messages);
  const zone = useAppSelector(state => selectSite(state)?.unknownZone);
  return zone ? (
    <Banner text={say('unknownZone', {zone: zone.slice(0, LONGEST_NAME)})} />
  ) : null;
};
