import type {FC} from 'react';
import {ScrollView} from 'react-native';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {Group, Paragraph} from '../../../components/forms/Group';
import {useToast} from '../../../components/Toast';
import type {Preset} from '../../../core/model';
import {toProblem} from '../../../core/problem';
import {useProblemText} from '../../../helpers/problemText';
import {useServices} from '../../../helpers/services';
import {useText} from '../../../helpers/text';
import {runCameraFunction} from '../../../vms/ptzLink';
import {messages} from './messages';

interface Props {
  cameraId: string;
  preset: Preset;
  onClose(): void;
}

/** Asks before running a preset that is a camera function, since one could reboot it. */
export const FunctionDialog: FC<Props> = ({
  cameraId,
  preset: {name, index},
  onClose,
}) => {
  const say = useText(messages);
  const explain = useProblemText();
  const toast = useToast();
  const {ptz, session} = useServices();

  const run = (): void => {
    onClose();
    ptz
      .controller(cameraId)
      .runFunction(() => runCameraFunction(session, cameraId, index))
      .then(
        () => toast({text: say('ran', {name})}),
        error => toast({text: explain(toProblem(error))}),
      );
  };

  return (
    <Dialog
      title={say('runQuestion', {name})}
      onClose={onClose}
      actions={<Button kind="danger" label={say('run')} onPress={run} />}>
      <ScrollView>
        <Group>
          <Paragraph>{say('runWarning')}</Paragraph>
        </Group>
      </ScrollView>
    </Dialog>
  );
};
