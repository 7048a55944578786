import { useContext, useEffect } from 'react';
import { QuestionSlot } from './ConfirmProvider';
import { Sheet, type SheetProps } from './Sheet';

/** Open for as long as it is rendered. */
export function Dialog({ children, ...rest }: SheetProps) {
  const { question, claim } = useContext(QuestionSlot);
  useEffect(() => claim?.(), [claim]);
  return (
    <Sheet {...rest}>
      {children}
      {question}
    </Sheet>
  );
}
