import {useFormik} from 'formik';
import {type FC, useRef, useState} from 'react';
import {ScrollView, Text, type TextInput, View} from 'react-native';
import {object, string} from 'yup';
import {Button} from '../../components/Button';
import {FormError} from '../../components/forms/Field';
import {Group, Paragraph} from '../../components/forms/Group';
import {TextField} from '../../components/forms/TextField';
import {Screen} from '../../components/Screen';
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

export const SignIn: FC<Routes['SignIn']> = ({suggestedServer = ''}) => {
  const styles = useLook();
  const say = useText(messages);
  const explain = useProblemText();
  const dispatch = useAppDispatch();
  const remembered = useAppSelector(selectLastServerUrl);
  const expired = useAppSelector(selectExpired);
  const [problem, setProblem] = useState<Problem | undefined>(
    expired ? {kind: 'sessionExpired'} : undefined,
  );
  const [busy, setBusy] = useState(false);
  const [gaveUp, setGaveUp] = useState(false);
  const usernameInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);

  const enter = async (account?: {
    username: string;
    password: string;
  }): Promise<void> => {
    const address = readServerAddress(form.values.server);
    if (!('url' in address)) {
      await form.setTouched({server: true});
    } else if (!busy) {
      setProblem(undefined);
      setGaveUp(false);
      setBusy(true);
      await dispatch(signIn(address.url, account)).then(
        done => setGaveUp(!done),
        error => setProblem(toProblem(error)),
      );
      setBusy(false);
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
            onSubmitEditing={form.submitForm}
          />
          {problem && <FormError text={explain(problem)} />}
          {problem?.kind === 'unreachable' && (
            <Paragraph quiet>{say('unreachableHint')}</Paragraph>
          )}
          {gaveUp && <Paragraph quiet>{say('ssoCancelled')}</Paragraph>}
          <View style={styles.buttons}>
            <Button
              kind="filled"
              label={say('submit')}
              text={say(busy ? 'submitting' : 'submit')}
              disabled={busy}
              onPress={form.submitForm}
            />
            <Button
              kind="outlined"
              label={say('sso')}
              disabled={busy}
              onPress={enter}
            />
          </View>
          <Paragraph quiet>{say('note')}</Paragraph>
        </Group>
      </ScrollView>
    </Screen>
  );
};
