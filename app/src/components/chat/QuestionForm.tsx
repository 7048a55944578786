import { questionSchema } from '@notice/core';
import { useState } from 'react';
import { Form } from 'react-final-form';
import { useCramped } from '../../hooks/useCramped';
import { useWords } from '../../hooks/useWords';
import { Button, IconButton, TextField } from '../ui';

export function QuestionForm({ onAsk }: { onAsk(question: string): void }) {
  const { chat } = useWords().words;
  const cramped = useCramped();
  // Each question gets a new form. That empties the field and closes the keyboard, which would hide the reply.
  const [sent, setSent] = useState(0);
  const validate = (typed: string) =>
    typed.trim() && !questionSchema.safeParse(typed).success ? chat.tooLong : undefined;

  function send({ question = '' }: { question?: string }) {
    if (!question.trim()) return;
    onAsk(question);
    setSent(sent + 1);
  }

  return (
    <Form key={sent} onSubmit={send}>
      {({ form }) => (
        <TextField
          name="question"
          purpose="question"
          label={chat.field}
          validate={validate}
          onSubmit={() => void form.submit()}
          trailing={
            cramped ? (
              <IconButton icon="send" label={chat.send} onPress={() => void form.submit()} />
            ) : (
              <Button label={chat.send} onPress={() => void form.submit()} />
            )
          }
        />
      )}
    </Form>
  );
}
