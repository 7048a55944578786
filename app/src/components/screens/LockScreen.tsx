import { useEffect, useRef } from 'react';
import { Form } from 'react-final-form';
import { View } from 'react-native';
import { useErase } from '../../hooks/useErase';
import { useUnlock } from '../../hooks/useLock';
import { useWords } from '../../hooks/useWords';
import { readPin } from '../../utils/typedNumbers';
import { RightsButton } from '../device/RightsButton';
import { Button, Callout, IconBadge, Screen, Stack, Text, TextField } from '../ui';

export function LockScreen() {
  const { lock } = useWords().words.device;
  const { usesPin, mustWait } = useUnlock();
  return (
    <Screen leading={<View />} footer={<RightsButton />}>
      <Stack style={{ alignItems: 'center' }}>
        <IconBadge name="lock" size={64} />
        <Text variant="title" center>
          {lock.title}
        </Text>
      </Stack>
      {mustWait && <Callout tone="error" icon="clock" message={lock.wait} />}
      {usesPin ? <PinUnlock /> : <DeviceUnlock />}
    </Screen>
  );
}

function DeviceUnlock() {
  const { lock } = useWords().words.device;
  const { inFront, mustWait, withDevice } = useUnlock();
  const prompted = useRef(false);

  // Once only: the prompt itself takes the app out of the front and back.
  useEffect(() => {
    if (!inFront || prompted.current) return;
    prompted.current = true;
    void withDevice();
  }, [inFront, withDevice]);

  // Never busy, so that a prompt which hangs can be asked for again.
  return <Button icon="unlock" label={lock.unlock} disabled={mustWait} onPress={withDevice} />;
}

function PinUnlock() {
  const { lock } = useWords().words.device;
  const { mustWait, withPin } = useUnlock();
  const { eraseDevice } = useErase();

  async function submit({ pin = '' }: { pin?: string }) {
    return (await withPin(readPin(pin) ?? '')) === 'failed' ? { pin: lock.wrong } : undefined;
  }

  return (
    <Form onSubmit={submit}>
      {({ form, submitting }) => (
        <Stack>
          <TextField
            name="pin"
            purpose="app-pin"
            label={lock.pin}
            validate={(pin) => (readPin(pin) ? undefined : lock.pinFormat)}
            onSubmit={form.submit}
            autoFocus
          />
          <Button icon="unlock" label={lock.unlock} disabled={mustWait} busy={submitting} onPress={form.submit} />
          <Button variant="quiet" label={lock.forgot} onPress={() => eraseDevice(lock.forgotHelp)} />
        </Stack>
      )}
    </Form>
  );
}
