import type { Facts } from '@notice/core';
import { useState } from 'react';
import { useDateEditing } from '../../hooks/useDateEditing';
import { useWords } from '../../hooks/useWords';
import { Button } from '../ui';
import { Crop } from './Crop';
import { DateEditor } from './DateEditor';

export function AddDate({ noticeId, facts }: { noticeId: string; facts: Facts }) {
  const { explanation } = useWords().words;
  const { add } = useDateEditing(noticeId, facts);
  const [open, setOpen] = useState(false);
  const unread = facts.doubts.find(({ spot }) => spot?.crop)?.spot;
  return (
    <>
      <Button compact variant="secondary" icon="add" label={explanation.addDate} onPress={() => setOpen(true)} />
      {open && (
        <DateEditor
          crop={<Crop crop={unread?.crop} page={unread?.page} />}
          onSave={add}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
