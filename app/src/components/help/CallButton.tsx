import { fill } from '@notice/core';
import { useDial } from '../../hooks/useDial';
import { useWords } from '../../hooks/useWords';
import { Button } from '../ui';

export function CallButton({ phone }: { phone: string }) {
  const label = fill(useWords().words.help.call, { phone });
  const dial = useDial();
  return <Button compact variant="secondary" icon="phone" label={label} onPress={() => dial(phone)} />;
}
