import { LANGUAGE_NAMES } from '@notice/core';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBackup } from '../../hooks/useBackup';
import { useErase } from '../../hooks/useErase';
import { useLeadDays } from '../../hooks/useReminders';
import { useWords } from '../../hooks/useWords';
import { AccountSection } from '../account/AccountSection';
import { LockSetting } from '../device/LockSetting';
import { ReminderNote } from '../device/ReminderNote';
import { StorageNote } from '../device/StorageNote';
import { Button, Callout, Chip, Disclaimer, List, ListRow, Row, Screen, Section, Spinner, Text } from '../ui';

const LEAD_DAY_CHOICES = [30, 14, 7, 3, 1];

export function SettingsScreen() {
  const { words, language } = useWords();
  const navigation = useAppNavigation();
  return (
    <Screen title={words.home.settings}>
      <List>
        <ListRow
          icon="language"
          title={words.device.settings.language}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => navigation.navigate('Language')}
        />
        <LockSetting />
        <ListRow icon="never" title={words.onboarding.neverDoes} onPress={() => navigation.navigate('NeverDoes')} />
      </List>
      <RemindersSection />
      <AccountSection />
      <DataSection />
      <Disclaimer />
    </Screen>
  );
}

function RemindersSection() {
  const { settings } = useWords().words.device;
  const { leadDays, toggle } = useLeadDays();
  return (
    <Section title={settings.reminders}>
      <Text>{settings.leadDays}</Text>
      <Row wrap role="group" aria-label={settings.leadDays}>
        {LEAD_DAY_CHOICES.map((lead) => (
          <Chip key={lead} label={String(lead)} selected={leadDays.includes(lead)} onPress={() => toggle(lead)} />
        ))}
      </Row>
      <ReminderNote />
    </Section>
  );
}

function DataSection() {
  const { settings } = useWords().words.device;
  const { busy, problem, exportAll, importCopy } = useBackup();
  const { eraseEverything } = useErase();
  const trailing = busy && <Spinner small />;
  return (
    <Section title={settings.data}>
      <StorageNote />
      <List>
        <ListRow
          icon="download"
          title={settings.export}
          subtitle={settings.exportHint}
          trailing={trailing}
          disabled={busy}
          onPress={exportAll}
        />
        <ListRow icon="upload" title={settings.import} trailing={trailing} disabled={busy} onPress={importCopy} />
      </List>
      {!!problem && <Callout tone="error" message={problem} />}
      <Button variant="danger" icon="delete" label={settings.erase} disabled={busy} onPress={eraseEverything} />
    </Section>
  );
}
