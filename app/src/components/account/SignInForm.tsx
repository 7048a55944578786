import { fill, MIN_PASSWORD_LENGTH, newPasswordSchema, usernameSchema } from '@notice/core';
import { useState } from 'react';
import { Form } from 'react-final-form';
import { useSignIn } from '../../hooks/useSignIn';
import { useWords } from '../../hooks/useWords';
import type { SignInMode, SignInValues } from '../../utils/account';
import { Button, Callout, Stack, TextField } from '../ui';

interface Props {
  mode: SignInMode;
  username?: string;
  /** Sign-up and recovery give a new recovery code. */
  onDone(recoveryCode?: string): void;
}

export function SignInForm({ mode, username, onDone }: Props) {
  const { account: words, common } = useWords().words;
  const signIn = useSignIn();
  const [initialValues] = useState({ username });
  const [failure, setFailure] = useState<{ mode: SignInMode; message: string }>();
  const lengthRule = fill(words.passwordHint, { count: MIN_PASSWORD_LENGTH });
  const required = (value: string) => (value ? undefined : common.required);
  const labels = { signIn: words.signIn, signUp: words.signUp, recover: words.recovery.submit };

  async function submit(values: SignInValues) {
    setFailure(undefined);
    const outcome = await signIn(mode, values);
    if (outcome.ok) onDone(outcome.recoveryCode);
    else setFailure({ mode, message: outcome.message });
  }

  return (
    <Form<SignInValues> onSubmit={submit} initialValues={initialValues}>
      {({ handleSubmit, submitting }) => (
        <Stack gap="lg">
          <TextField
            name="username"
            purpose="app-username"
            label={words.username}
            hint={mode === 'signUp' ? words.usernameHint : undefined}
            validate={(value) => (usernameSchema.safeParse(value).success ? undefined : words.errors.username)}
          />
          {mode === 'recover' && (
            <TextField
              name="recoveryCode"
              purpose="app-recovery-code"
              label={words.recovery.code}
              hint={words.recovery.codeHint}
              validate={required}
            />
          )}
          {mode === 'signIn' ? (
            <TextField
              key="current"
              name="password"
              purpose="app-password"
              label={words.password}
              hint="" // The screen already says that this is no government account.
              validate={required}
              onSubmit={handleSubmit}
            />
          ) : (
            <TextField
              key="new"
              name="password"
              purpose="app-new-password"
              label={words.newPassword}
              hint={lengthRule}
              validate={(value) => (newPasswordSchema.safeParse(value).success ? undefined : lengthRule)}
              onSubmit={handleSubmit}
            />
          )}
          {failure?.mode === mode && <Callout tone="error" message={failure.message} />}
          <Button label={labels[mode]} busy={submitting} onPress={() => handleSubmit()} testID="sign-in-submit" />
        </Stack>
      )}
    </Form>
  );
}
