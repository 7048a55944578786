import { useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWords } from '../../hooks/useWords';
import type { SignInMode } from '../../utils/account';
import { RecoveryCodeDialog } from '../account/RecoveryCodeDialog';
import { SignInForm } from '../account/SignInForm';
import { Button, Callout, Screen, Stack } from '../ui';

export function SignInScreen() {
  const { account: words } = useWords().words;
  const navigation = useAppNavigation();
  const { account } = useAccount();
  const [mode, setMode] = useState<SignInMode>('signIn');
  const [recoveryCode, setRecoveryCode] = useState<string>();
  const titles = { signIn: words.signIn, signUp: words.signUp, recover: words.recovery.forgot };
  const leave = () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Home'));

  return (
    <Screen title={titles[mode]} intro={mode === 'recover' ? undefined : words.optional}>
      <Callout tone="caution" title={words.notGovernment.title} message={words.notGovernment.message} />
      <SignInForm
        mode={mode}
        username={account?.username}
        onDone={(code) => (code ? setRecoveryCode(code) : leave())}
      />
      {mode === 'signIn' ? (
        <Stack gap="sm">
          <Button variant="secondary" label={titles.signUp} onPress={() => setMode('signUp')} />
          <Button variant="quiet" label={titles.recover} onPress={() => setMode('recover')} />
        </Stack>
      ) : (
        <Button variant="quiet" label={titles.signIn} onPress={() => setMode('signIn')} />
      )}
      {!!recoveryCode && (
        <RecoveryCodeDialog
          code={recoveryCode}
          onSaved={() => {
            setRecoveryCode(undefined);
            leave();
          }}
        />
      )}
    </Screen>
  );
}
