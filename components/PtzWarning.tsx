import type {FC} from 'react';
import {useServices, useValue} from '../helpers/services';
import {useText} from '../helpers/text';
import {Banner} from './Banner';
import {messages} from './messages';

/** Warns of each camera that may still be moving, but for the one that the screen `steers`. */
export const PtzWarning: FC<{steers?: string}> = ({steers}) => {
  const say = useText(messages);
  const {ptz} = useServices();
  const runaways = useValue(ptz.inDoubt).filter(id => id !== steers);
  return (
    runaways.length > 0 && (
      <Banner
        text={say('runaway')}
        onRetry={() => runaways.forEach(id => ptz.controller(id).stop())}
      />
    )
  );
};
