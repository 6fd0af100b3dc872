import {type FC, useEffect, useState} from 'react';
import type {IconName} from '../../../components/icons/Icon';
import {IconButton} from '../../../components/icons/IconButton';
import {every} from '../../../core/clock';
import {useServices} from '../../../helpers/services';
import {useLatest} from '../../../helpers/useLatest';
import {useIsVisible} from '../../../helpers/visibility';

const REPEAT_MS = 120;

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** Acts once for a tap, and over and over while it is held. */
export const RepeatButton: FC<Props> = button => {
  const {clock} = useServices();
  const visible = useIsVisible();
  const [held, setHeld] = useState(false);
  const act = useLatest(button.onPress);
  if (held && !visible) {
    setHeld(false);
  }

  useEffect(
    () => (held ? every(clock, REPEAT_MS, () => act.current()) : undefined),
    [held, clock, act],
  );

  const hold = (): void => {
    button.onPress();
    setHeld(true);
  };

  return (
    <IconButton
      {...button}
      onLongPress={hold}
      onPressOut={() => setHeld(false)}
    />
  );
};
