import { useState } from 'react';
import { useCopy } from '../../hooks/useCopy';
import { useWords } from '../../hooks/useWords';
import { Button, Card, Dialog, Text } from '../ui';

/** The code is never shown again, so only the button closes this. */
export function RecoveryCodeDialog({ code, onSaved }: { code: string; onSaved(): void }) {
  const { recovery } = useWords().words.account;
  const copy = useCopy();
  const [copied, setCopied] = useState(false);
  return (
    <Dialog title={recovery.title} onClose={() => {}}>
      <Text>{recovery.why}</Text>
      <Card>
        <Text variant="heading" level={0} center selectable language="en" testID="recovery-code">
          {code}
        </Text>
      </Card>
      <Button
        variant="secondary"
        icon={copied ? 'check' : 'copy'}
        label={copied ? recovery.copied : recovery.copy}
        onPress={async () => setCopied(await copy(code))}
      />
      <Button label={recovery.saved} onPress={onSaved} />
    </Dialog>
  );
}
