import { useVault } from '../../hooks/useVault';
import { useWords } from '../../hooks/useWords';
import { Callout } from '../ui';

/** Says so when the browser would not promise to keep the user's notices. */
export function StorageNote() {
  const { vault } = useWords().words.device;
  return useVault().mayBeCleared && <Callout message={vault.mayBeCleared} />;
}
