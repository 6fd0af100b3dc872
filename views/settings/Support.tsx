import type {FC} from 'react';
import {Button} from '../../components/Button';
import {Group, Paragraph} from '../../components/forms/Group';
import {SupportContact} from '../../components/SupportContact';
import {useToast} from '../../components/Toast';
import {about} from '../../device/about';
import {useServices} from '../../helpers/services';
import {useText} from '../../helpers/text';
import {selectAccount} from '../../store/account';
import {useAppSelector} from '../../store/hooks';
import {messages} from './messages';
import {ValueRow} from './ValueRow';

export const Support: FC = () => {
  const say = useText(messages);
  const toast = useToast();
  const {log} = useServices();
  const server = useAppSelector(state => selectAccount(state)?.serverUrl ?? '');
  const version = about.version();

  const shareLog = (): void => {
    const heading = say('logHeading', {
      version,
      server,
      device: about.device(),
    });
    about
      .shareText(say('logSubject'), `${heading}\n\n${log.text()}`)
      .catch(() => toast({text: say('notShared')}));
  };

  return (
    <Group heading={say('support')}>
      <Paragraph>{say('supportNote')}</Paragraph>
      <SupportContact />
      <ValueRow label={say('version')} value={version} />
      <ValueRow label={say('server')} value={server} />
      <Button kind="outlined" label={say('shareLog')} onPress={shareLog} />
      <Paragraph quiet>{say('logNote')}</Paragraph>
    </Group>
  );
};
