import { useState } from 'react';
import { useNoticeActions } from '../../hooks/useNotice';
import { useWords } from '../../hooks/useWords';
import type { Notice } from '../../utils/records';
import { FormDialog } from '../device/FormDialog';
import { ListRow, TextField } from '../ui';

export function PersonRow({ notice: { id, person } }: { notice: Notice }) {
  const { explanation } = useWords().words;
  const { setPerson } = useNoticeActions(id);
  const [editing, setEditing] = useState(false);
  return (
    <>
      <ListRow icon="person" title={explanation.whose} subtitle={person} onPress={() => setEditing(true)} />
      {editing && (
        <FormDialog<Pick<Notice, 'person'>>
          title={explanation.whose}
          initialValues={{ person }}
          onSave={(typed) => setPerson(typed.person ?? '')}
          onClose={() => setEditing(false)}
        >
          {(submit) => <TextField name="person" purpose="label" label={explanation.person} onSubmit={submit} />}
        </FormDialog>
      )}
    </>
  );
}
