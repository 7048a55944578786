import { fill } from '@notice/core';
import { useReceipts, type ReceiptDraft } from '../../hooks/useReceipts';
import { useWords } from '../../hooks/useWords';
import { readReceiptNumber } from '../../utils/typedNumbers';
import { TextField } from '../ui';
import { FormDialog } from './FormDialog';

const EXAMPLE = 'IOE0123456789';

export function ReceiptDialog({ receipt, onClose }: { receipt: ReceiptDraft; onClose(): void }) {
  const { device, explanation } = useWords().words;
  const { receipts: words } = device;
  const { has, save } = useReceipts();

  function validate(typed: string) {
    const value = readReceiptNumber(typed);
    if (!value) return fill(words.format, { example: EXAMPLE });
    return has(value, receipt.id) ? words.duplicate : undefined;
  }

  return (
    <FormDialog<Partial<ReceiptDraft>>
      title={receipt.value ? explanation.receipt : words.add}
      initialValues={receipt}
      onSave={({ value = '', label = '' }) =>
        save({ ...receipt, value: readReceiptNumber(value) ?? '', label: label.trim() })
      }
      onClose={onClose}
    >
      {(submit) => (
        <>
          <TextField
            name="value"
            purpose="receipt-number"
            label={explanation.receipt}
            hint={words.hint}
            validate={validate}
            onSubmit={submit}
          />
          <TextField name="label" purpose="label" label={words.label} onSubmit={submit} />
        </>
      )}
    </FormDialog>
  );
}
