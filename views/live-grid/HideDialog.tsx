import type {FC} from 'react';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {useToast} from '../../components/Toast';
import type {Camera} from '../../core/model';
import {useText} from '../../helpers/text';
import {setHidden} from '../../store/cameraThunks';
import {useAppDispatch} from '../../store/hooks';
import {messages} from './messages';

export const HideDialog: FC<{camera: Camera; onClose(): void}> = ({
  camera: {id, name},
  onClose,
}) => {
  const say = useText(messages);
  const dispatch = useAppDispatch();
  const toast = useToast();
  const hide = (): void => {
    onClose();
    dispatch(setHidden([id], true));
    toast({
      text: say('hidden', {name}),
      actions: [
        {label: say('undo'), onPress: () => dispatch(setHidden([id], false))},
      ],
    });
  };
  return (
    <Dialog
      title={name}
      onClose={onClose}
      actions={<Button label={say('hide')} onPress={hide} />}
    />
  );
};
