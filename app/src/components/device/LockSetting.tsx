import { useState } from 'react';
import { useLockSetting } from '../../hooks/useLock';
import { useWords } from '../../hooks/useWords';
import { readPin } from '../../utils/typedNumbers';
import { Callout, TextField, Toggle } from '../ui';
import { FormDialog } from './FormDialog';

interface Pins {
  pin: string;
  repeat: string;
}

export function LockSetting() {
  const { lock: words } = useWords().words.device;
  const { lock, turnOnWithDevice, turnOnWithPin, turnOff } = useLockSetting();
  const [choosingPin, setChoosingPin] = useState(false);

  async function change(on: boolean) {
    if (on) setChoosingPin(!(await turnOnWithDevice()));
    else await turnOff();
  }

  function validate({ pin = '', repeat = '' }: Partial<Pins>) {
    if (!readPin(pin)) return { pin: words.pinFormat };
    return readPin(repeat) === readPin(pin) ? {} : { repeat: words.different };
  }

  return (
    <>
      <Toggle
        icon="lock"
        label={words.setting}
        hint={lock && (lock.pin ? words.pin : words.deviceHint)}
        value={!!lock}
        onChange={change}
      />
      {choosingPin && (
        <FormDialog<Pins>
          validate={validate}
          title={words.choosePin}
          onSave={({ pin }) => turnOnWithPin(readPin(pin) ?? pin)}
          onClose={() => setChoosingPin(false)}
        >
          {(submit) => (
            <>
              <Callout tone="caution" message={words.pinCost} />
              <TextField name="pin" purpose="app-pin" label={words.pin} />
              <TextField name="repeat" purpose="app-pin" label={words.repeat} hint="" onSubmit={submit} />
            </>
          )}
        </FormDialog>
      )}
    </>
  );
}
