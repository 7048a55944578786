import { useVault } from '../../hooks/useVault';
import { useWords } from '../../hooks/useWords';
import { Button, Callout } from '../ui';

/** What Home has to say about the user's data and reminders. */
export function DeviceBanners() {
  const { common, device } = useWords().words;
  const { saveFailed, damaged, saveAgain } = useVault();
  return (
    <>
      {saveFailed && (
        <Callout tone="error" message={device.vault.saveFailed}>
          <Button compact variant="secondary" label={common.tryAgain} onPress={saveAgain} />
        </Callout>
      )}
      {damaged && <Callout tone="caution" message={device.vault.damaged} />}
    </>
  );
}
