import { useCallback, useState, type ReactNode } from 'react';
import { ConfirmContext, type Question } from '../../hooks/useConfirm';
import { useWords } from '../../hooks/useWords';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Stack } from './Layout';
import { Text } from './Text';

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { common } = useWords().words;
  const [asked, setAsked] = useState<Question & { resolve(agreed: boolean): void }>();
  const confirm = useCallback(
    (question: Question) => new Promise<boolean>((resolve) => setAsked({ ...question, resolve })),
    [],
  );

  function answer(agreed: boolean) {
    asked?.resolve(agreed);
    setAsked(undefined);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Dialog title={asked.title} onClose={() => answer(false)}>
          {!!asked.message && <Text>{asked.message}</Text>}
          <Stack gap="sm">
            <Button
              label={asked.confirmLabel}
              variant={asked.destructive ? 'danger' : 'primary'}
              onPress={() => answer(true)}
            />
            <Button label={common.cancel} variant="quiet" onPress={() => answer(false)} />
          </Stack>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
