import type { Facts } from '@notice/core';
import { useState, type ComponentProps } from 'react';
import { useDateEditing } from '../../hooks/useDateEditing';
import { useWords } from '../../hooks/useWords';
import { Button } from '../ui';
import { Crop } from './Crop';
import { DateEditor } from './DateEditor';

interface Props extends Pick<ComponentProps<typeof Button>, 'variant' | 'compact'> {
  noticeId: string;
  facts: Facts;
}

export function AddDate({ noticeId, facts, ...look }: Props) {
  const { explanation } = useWords().words;
  const { add } = useDateEditing(noticeId, facts);
  const [open, setOpen] = useState(false);
  const unread = facts.doubts.find(({ spot }) => spot?.crop)?.spot;
  return (
    <>
      <Button {...look} icon="add" label={explanation.addDate} onPress={() => setOpen(true)} />
      {open && (
        <DateEditor
          crop={<Crop smallPrint crop={unread?.crop} page={unread?.page} />}
          onSave={add}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
