import { createContext, useCallback, useState, type ReactNode } from 'react';
import { ConfirmContext, type Question } from '../../hooks/useConfirm';
import { useWords } from '../../hooks/useWords';
import { Button } from './Button';
import { Stack } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** iOS shows a second dialog only from inside the first, so an open Dialog claims the question and draws it. */
export const QuestionSlot = createContext<{ question?: ReactNode; claim?(): () => void }>({});

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { common } = useWords().words;
  const [asked, setAsked] = useState<Question & { resolve(agreed: boolean): void }>();
  const [claimed, setClaimed] = useState(false);
  const confirm = useCallback(
    (question: Question) => new Promise<boolean>((resolve) => setAsked({ ...question, resolve })),
    [],
  );
  const claim = useCallback(() => {
    setClaimed(true);
    return () => setClaimed(false);
  }, []);

  function answer(agreed: boolean) {
    asked?.resolve(agreed);
    setAsked(undefined);
  }

  const question = asked && (
    <Sheet title={asked.title} onClose={() => answer(false)}>
      {!!asked.message && <Text>{asked.message}</Text>}
      <Stack gap="sm">
        <Button
          label={asked.confirmLabel}
          variant={asked.destructive ? 'danger' : 'primary'}
          onPress={() => answer(true)}
        />
        <Button label={common.cancel} variant="quiet" onPress={() => answer(false)} />
      </Stack>
    </Sheet>
  );

  return (
    <ConfirmContext value={confirm}>
      <QuestionSlot value={{ question, claim }}>{children}</QuestionSlot>
      {!claimed && question}
    </ConfirmContext>
  );
}
