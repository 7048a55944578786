import { useDueReminders } from '../../hooks/useReminders';
import { useVault } from '../../hooks/useVault';
import { useWords } from '../../hooks/useWords';
import { Button, Callout, List } from '../ui';
import { DateRow } from './DateRow';
import { ReminderNote } from './ReminderNote';
import { ReplacementQuestions } from './ReplacementQuestions';

/** What cannot wait on Home: data that is not safe, dates that may have changed, and reminders that are due. */
export function DeviceBanners() {
  const { common, device } = useWords().words;
  const { saveFailed, damaged, saveAgain } = useVault();
  const due = useDueReminders();
  return (
    <>
      {saveFailed && (
        <Callout tone="error" message={device.vault.saveFailed}>
          <Button compact variant="secondary" label={common.tryAgain} onPress={saveAgain} />
        </Callout>
      )}
      {damaged && <Callout tone="caution" message={device.vault.damaged} />}
      <ReplacementQuestions />
      {due.length > 0 && (
        <ReminderNote title={device.reminders.title}>
          <List>
            {due.map(({ keyDateId, notice, date }) => (
              <DateRow key={keyDateId} notice={notice} date={date} />
            ))}
          </List>
        </ReminderNote>
      )}
    </>
  );
}
