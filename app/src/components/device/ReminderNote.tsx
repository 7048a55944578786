import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useNotificationPermission } from '../../hooks/useReminders';
import { useWords } from '../../hooks/useWords';
import { Button, Callout } from '../ui';

/** Says so when reminders cannot come as notifications. Otherwise it shows nothing. */
export function ReminderNote({ title, children }: { title?: string; children?: ReactNode }) {
  const { common, device } = useWords().words;
  const permission = useNotificationPermission();
  if (!permission || permission === 'granted') return null;
  const inBrowser = permission === 'unsupported';
  return (
    <Callout icon="reminder" title={title} message={inBrowser ? device.reminders.web : device.reminders.denied}>
      {children}
      {!inBrowser && (
        <Button compact variant="secondary" label={common.openSettings} onPress={() => Linking.openSettings()} />
      )}
    </Callout>
  );
}
