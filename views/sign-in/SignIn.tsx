import {useFormik} from 'formik';
import {type FC, useRef, useState} from 'react';
import {ScrollView, Text, type TextInput, View} from 'react-native';
import {object, string} from 'yup';
import {buildSettings} from '../../buildSettings';
import {Button} from '../../components/Button';
import {FormError} from '../../components/forms/Field';
import {Group, Paragraph} from '../../components/forms/Group';
import {TextField} from '../../components/forms/TextField';
import {Screen} from '../../components/Screen';
import {SupportContact} from '../../components/SupportContact';
import {type Problem, toProblem} from '../../core/problem';
import {readServerAddress} from '../../core/url';
import type {Routes} from '../../helpers/navigation';
import {useProblemText} from '../../helpers/problemText';
import {useText} from '../../helpers/text';
import {themed} from '../../helpers/theme';
import {selectExpired} from '../../store/account';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectLastServerUrl} from '../../store/preferences';
import {signIn} from '../../store/sessionThunks';
import {messages} from './messages';

const useLook = themed(theme => ({
  form: {width: '100%', maxWidth: 480, alignSelf: 'center'},
  title: {
    marginTop: 16,
    marginBottom: 8,
    color: theme.text,
    fontSize: 22,
    fontWeight: '700',
  },
  buttons: {marginVertical: 12, gap: 12},
}));

/** Each error is the key of its message. */
const schema = object({
  server: string().test((typed, {createError}) => {
    const address = readServerAddress(typed ?? '');
    return 'url' in address || createError({message: address.fault});
  }),
  username: string().trim().required('noUsername'),
  password: string().required('noPassword'),
});

type Attempt =
  | {status: 'none' | 'running' | 'givenUp'}
  | {status: 'failed'; problem: Problem};

export const SignIn: FC<Routes['SignIn']> = ({
  suggestedServer = buildSettings.serverAddress,
}) => {
  const styles = useLook();
  const say = useText(messages);
  const explain = useProblemText();
  const dispatch = useAppDispatch();
  const remembered = useAppSelector(selectLastServerUrl);
  const expired = useAppSelector(selectExpired);
  const [attempt, setAttempt] = useState<Attempt>(
    expired
      ? {status: 'failed', problem: {kind: 'sessionExpired'}}
      : {status: 'none'},
  );
  const busy = attempt.status === 'running';
  const problem = attempt.status === 'failed' ? attempt.problem : undefined;
  const usernameInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);

  const enter = async (account?: {
    username: string;
    password: string;
  }): Promise<void> => {
    const address = readServerAddress(form.values.server);
    if ('url' in address) {
      setAttempt({status: 'running'});
      await dispatch(signIn(address.url, account)).then(
        done => setAttempt({status: done ? 'none' : 'givenUp'}),
        error => setAttempt({status: 'failed', problem: toProblem(error)}),
      );
    }
  };

  /** Single sign-on needs only the address, so the other fields show no error. */
  const enterBySso = (): Promise<void> => {
    form.setTouched({server: true});
    return enter();
  };

  /** The last attempt's error goes even if this one gets no further than the form. */
  const attemptWith = (submit: () => Promise<void>) => (): void => {
    if (!busy) {
      setAttempt({status: 'none'});
      submit();
    }
  };

  const form = useFormik({
    initialValues: {
      server: remembered || suggestedServer,
      username: '',
      password: '',
    },
    validationSchema: schema,
    onSubmit: ({username, password}): Promise<void> =>
      enter({username: username.trim(), password}),
  });

  const field = (name: keyof typeof form.values) => {
    const error =
      form.touched[name] &&
      (form.errors[name] as keyof typeof messages.english | undefined);
    return {
      label: say(name),
      value: form.values[name],
      error: error ? say(error) : undefined,
      onChangeText: form.handleChange(name),
    };
  };

  return (
    <Screen title={say('app')}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}>
        <Group>
          <Text role="heading" style={styles.title}>
            {say('title')}
          </Text>
          <TextField
            {...field('server')}
            placeholder={say('serverExample')}
            inputMode="url"
            autoComplete="url"
            onSubmitEditing={() => usernameInput.current?.focus()}
          />
          <TextField
            {...field('username')}
            ref={usernameInput}
            autoComplete="username"
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
          <TextField
            {...field('password')}
            ref={passwordInput}
            secureTextEntry
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={attemptWith(form.submitForm)}
          />
          {problem && <FormError text={explain(problem)} />}
          {problem?.kind === 'unreachable' && (
            <Paragraph quiet>{say('unreachableHint')}</Paragraph>
          )}
          {attempt.status === 'givenUp' && (
            <Paragraph quiet>{say('ssoCancelled')}</Paragraph>
          )}
          <View style={styles.buttons}>
            <Button
              kind="filled"
              label={say('submit')}
              text={say(busy ? 'submitting' : 'submit')}
              disabled={busy}
              onPress={attemptWith(form.submitForm)}
            />
            <Button
              kind="outlined"
              label={say('sso')}
              disabled={busy}
              onPress={attemptWith(enterBySso)}
            />
          </View>
          <Paragraph quiet>{say('note')}</Paragraph>
          <SupportContact />
        </Group>
      </ScrollView>
    </Screen>
  );
};
