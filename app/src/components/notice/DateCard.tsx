import type { DateFact, Detail, Facts, KeyDate } from '@notice/core';
import { useState } from 'react';
import { useCalendarFile } from '../../hooks/useCalendarFile';
import { useDateEditing } from '../../hooks/useDateEditing';
import { useNoticeActions } from '../../hooks/useNotice';
import { useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import type { Notice } from '../../utils/records';
import { space } from '../../utils/tokens';
import { ReminderNote } from '../device/ReminderNote';
import { RetiredNote } from '../device/RetiredNote';
import { Button, Callout, Card, Divider, Icon, Row, Stack, Text, Toggle } from '../ui';
import { Crop } from './Crop';
import { DateEditor } from './DateEditor';
import { FindHelpButton } from './FindHelpButton';
import { Venue } from './Venue';
import { When } from './When';

interface Props {
  notice: Notice;
  facts: Facts;
  date: KeyDate;
  /** One of the dates that matter most. */
  lead?: boolean;
  /** Where and how to attend. */
  venue?: Detail[];
  testID?: string;
}

/** A date three ways, so that a misreading shows: in words, as printed, and on the user's own page. */
export function DateCard({ notice, facts, date, lead, venue = [], testID }: Props) {
  const { colors } = useTheme();
  const fact = facts.dates.find(({ id }) => id === date.id);
  const retired = notice.retiredDateIds.includes(date.id);
  if (!fact) return null;

  return (
    <Card testID={testID} style={lead && { borderColor: colors.action, borderWidth: 2 }}>
      {retired && <RetiredNote noticeId={notice.id} dateId={date.id} />}
      <Stack gap="xs">
        <Row>
          <Icon name="calendar" color="action" size={22} />
          <Text bold color="action" level={3}>
            {date.label}
          </Text>
        </Row>
        <When date={date} large={lead} />
      </Stack>
      {date.passed && !retired && (
        <Callout tone="caution" icon="clock" title={date.passed.label} message={date.passed.advice}>
          {!!date.passed.advice && <FindHelpButton />}
        </Callout>
      )}
      {date.notes.map((note) => (
        <Text key={note} variant="small">
          {note}
        </Text>
      ))}
      <AsPrinted date={date} />
      <Check notice={notice} facts={facts} date={date} fact={fact} />
      {venue.length > 0 && <Venue venue={venue} />}
      {!date.passed && !retired && !notice.sample && <Reminders notice={notice} fact={fact} />}
    </Card>
  );
}

function AsPrinted({ date }: { date: KeyDate }) {
  const { explanation } = useWords().words;
  if (!date.originalText && !date.crop) return null;
  return (
    <Stack gap="sm">
      <Row wrap style={{ rowGap: 0 }}>
        <Text variant="small" color="muted">
          {explanation.onYourLetter}
        </Text>
        {/* Once the user has corrected it, our reading of the print is not to be trusted. */}
        {!(date.userEdited && date.crop) && (
          <Text variant="small" bold language="en">
            {date.originalText}
          </Text>
        )}
      </Row>
      <Crop crop={date.crop} page={date.page} smallPrint={date.computed} />
    </Stack>
  );
}

function Check({ notice, facts, date, fact }: Props & { fact: DateFact }) {
  const { explanation } = useWords().words;
  const { confirmDate } = useNoticeActions(notice.id);
  const { change, remove } = useDateEditing(notice.id, facts);
  const [editing, setEditing] = useState(false);
  const checked = date.userEdited || notice.confirmedDateIds.includes(date.id);
  // A calculated date is printed nowhere, so there is nothing to compare it with.
  const asking = !checked && !date.computed;

  return (
    <Stack gap="sm">
      {asking && <Text variant="small">{explanation.matches}</Text>}
      <Row wrap style={{ columnGap: space.lg, rowGap: 0 }}>
        {asking && (
          <Button compact icon="check" label={explanation.confirm} onPress={() => void confirmDate(date.id)} />
        )}
        {checked && (
          <Row aria-live="polite" style={{ width: '100%' }}>
            <Icon name="done" color="action" size={22} />
            <Text variant="small">{explanation.confirmed}</Text>
          </Row>
        )}
        <Button compact variant="quiet" icon="edit" label={explanation.editDate} onPress={() => setEditing(true)} />
      </Row>
      {editing && (
        <DateEditor
          editing={{ role: fact.role === 'expiry' ? 'expiry' : date.kind, date: date.date, time: date.time }}
          crop={<Crop crop={date.crop} page={date.page} />}
          onSave={(entry) => change(date.id, entry)}
          onRemove={() => void remove(date.id)}
          onClose={() => setEditing(false)}
        />
      )}
    </Stack>
  );
}

function Reminders({ notice, fact }: { notice: Notice; fact: DateFact }) {
  const { explanation } = useWords().words;
  const { setReminder } = useNoticeActions(notice.id);
  const addToCalendar = useCalendarFile();
  const on = notice.reminders.some(({ dateId }) => dateId === fact.id);
  return (
    <Stack gap="xs">
      <Divider />
      <Toggle
        icon="reminder"
        label={explanation.remind}
        value={on}
        onChange={(wanted) => void setReminder(fact.id, wanted)}
      />
      {on && <ReminderNote />}
      <Button
        compact
        variant="quiet"
        icon="download"
        label={explanation.calendar}
        onPress={() => void addToCalendar(fact)}
      />
    </Stack>
  );
}
