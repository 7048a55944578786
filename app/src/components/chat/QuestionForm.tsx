import { questionSchema } from '@notice/core';
import { Form } from 'react-final-form';
import { useWords } from '../../hooks/useWords';
import { Button, TextField } from '../ui';

export function QuestionForm({ onAsk }: { onAsk(question: string): void }) {
  const { chat } = useWords().words;
  const validate = (typed: string) =>
    typed.trim() && !questionSchema.safeParse(typed).success ? chat.tooLong : undefined;
  return (
    <Form<{ question?: string }>
      onSubmit={({ question = '' }, form) => {
        if (!question.trim()) return;
        onAsk(question);
        form.change('question', '');
      }}
    >
      {({ form }) => (
        <>
          <TextField
            name="question"
            purpose="question"
            label={chat.field}
            validate={validate}
            onSubmit={() => void form.submit()}
          />
          <Button icon="send" label={chat.send} onPress={() => void form.submit()} />
        </>
      )}
    </Form>
  );
}
