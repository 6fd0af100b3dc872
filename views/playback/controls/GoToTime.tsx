import {type FC, useState} from 'react';
import {ScrollView} from 'react-native';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {Group, Paragraph} from '../../../components/forms/Group';
import {TextField} from '../../../components/forms/TextField';
import type {Span} from '../../../core/model';
import {findTypedMoment} from '../../../core/playback/typedTime';
import {momentText, timeText} from '../../../helpers/format';
import {useServices} from '../../../helpers/services';
import {useText} from '../../../helpers/text';
import {useAppSelector} from '../../../store/hooks';
import {selectZone} from '../../../store/view';
import {messages as playbackMessages} from '../messages';
import {RepeatChoice} from '../RepeatChoice';
import {messages} from './messages';

interface Props {
  period: Span;
  onGo(time: number): void;
  onCancel(): void;
}

export const GoToTime: FC<Props> = ({period, onGo, onCancel}) => {
  const say = useText(messages);
  const sayOfClocks = useText(playbackMessages);
  const {serverNow} = useServices().session;
  const zone = useAppSelector(selectZone);
  const [entry, setEntry] = useState<{
    typed: string;
    repeat?: number;
    submitted?: boolean;
  }>({typed: ''});
  const result = findTypedMoment(entry.typed, period, zone, serverNow());
  const moments = result.kind === 'found' ? result.moments : [];
  const repeat = entry.repeat ?? (result.kind === 'found' ? result.nearest : 0);
  const moment = moments[repeat];

  let error: string | undefined;
  if (result.kind === 'skipped') {
    error = sayOfClocks('skippedTime', {time: result.time});
  } else if (entry.submitted) {
    error = say('unreadable');
  }

  const go = (): void =>
    moment === undefined ? setEntry({...entry, submitted: true}) : onGo(moment);

  return (
    <Dialog
      title={say('goToTime')}
      onClose={onCancel}
      actions={<Button label={say('go')} onPress={go} />}>
      <ScrollView keyboardShouldPersistTaps="always">
        <Group>
          <TextField
            autoFocus
            label={say('time')}
            value={entry.typed}
            error={error}
            keyboardType="numbers-and-punctuation"
            returnKeyType="go"
            submitBehavior="submit"
            onChangeText={typed => setEntry({typed})}
            onSubmitEditing={go}
          />
          {moment === undefined ? (
            !error && <Paragraph quiet>{say('example')}</Paragraph>
          ) : (
            <Paragraph>{momentText(moment, zone)}</Paragraph>
          )}
          {moment !== undefined && moments.length > 1 && (
            <RepeatChoice
              time={timeText(moment, zone).slice(0, 5)}
              value={repeat}
              onChange={chosen => setEntry({...entry, repeat: chosen})}
            />
          )}
        </Group>
      </ScrollView>
    </Dialog>
  );
};
