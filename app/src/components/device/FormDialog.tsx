import type { ReactNode } from 'react';
import { Form } from 'react-final-form';
import { useConfirm } from '../../hooks/useConfirm';
import { useWords } from '../../hooks/useWords';
import { Button, Dialog, Stack } from '../ui';

interface Props<Values> {
  title: string;
  initialValues?: Partial<Values>;
  /** For rules that span fields. Returns a message by field name. */
  validate?(values: Values): Record<string, string | undefined>;
  /** Resolves to whether it was saved. If not, the dialog stays open with what was typed. */
  onSave(values: Values): Promise<boolean>;
  onClose(): void;
  children(submit: () => void): ReactNode;
  /** More buttons, under Save and Cancel. */
  footer?: ReactNode;
}

/** A short form in a dialog, which asks before it throws away what was typed. */
export function FormDialog<Values>({
  title,
  initialValues,
  validate,
  onSave,
  onClose,
  children,
  footer,
}: Props<Values>) {
  const { common } = useWords().words;
  const confirm = useConfirm();

  async function leave(dirty?: boolean) {
    if (!dirty || (await confirm({ title: common.discard.title, confirmLabel: common.discard.confirm }))) onClose();
  }

  async function submit(values: Values) {
    if (await onSave(values)) onClose();
  }

  return (
    <Form<Values> onSubmit={submit} initialValues={initialValues} validate={validate}>
      {({ form, dirty, submitting }) => (
        <Dialog title={title} onClose={() => leave(dirty)}>
          {children(form.submit)}
          <Stack gap="sm">
            <Button label={common.save} busy={submitting} onPress={form.submit} />
            <Button variant="quiet" label={common.cancel} onPress={() => leave(dirty)} />
            {footer}
          </Stack>
        </Dialog>
      )}
    </Form>
  );
}
