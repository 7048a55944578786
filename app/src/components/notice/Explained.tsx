import type { Facts } from '@notice/core';
import type { ReactNode } from 'react';
import { useExplanation } from '../../hooks/useExplanation';
import { useWords } from '../../hooks/useWords';
import { arrange } from '../../utils/arrangement';
import type { Notice } from '../../utils/records';
import { spokenExplanation } from '../../utils/spoken';
import { space } from '../../utils/tokens';
import { ReplacementQuestions } from '../device/ReplacementQuestions';
import { Callout, Card, List, OfficialLink, ReadAloud, Section, Stack, Text } from '../ui';
import { AddDate } from './AddDate';
import { DateCard } from './DateCard';
import { DetailList } from './DetailList';
import { FindHelpButton } from './FindHelpButton';
import { HardWords } from './HardWords';
import { Heading } from './Heading';
import { NoticeLinks } from './NoticeLinks';
import { ReceiptEntry } from './ReceiptEntry';
import { Steps } from './Steps';
import { Warning } from './Warning';

interface Props {
  notice: Notice;
  facts: Facts;
  englishSwitch: ReactNode;
}

/** The explanation, in the order that a worried reader needs it. A screen reader and the voice follow the same order. */
export function Explained({ notice, facts, englishSwitch }: Props) {
  const {
    core,
    words: { common, device, explanation: words },
  } = useWords();
  const explanation = useExplanation(facts);
  const { warning, dateNote, attorneyReason, receiptNumbers } = explanation;
  const parts = arrange(explanation, notice.retiredDateIds);
  const hasDates = parts.leadDates.length > 0 || !!dateNote;
  const phrases = { ...words, retired: device.replace.retired, itemsNamed: core.explanation.notes.itemsNamed };
  const addDate = <AddDate compact variant="quiet" noticeId={notice.id} facts={facts} />;
  const passages = [
    ...(notice.sample ? [words.sample] : []),
    ...spokenExplanation(explanation, notice.retiredDateIds, phrases),
    common.disclaimer,
  ];

  return (
    <>
      <Heading notice={notice} explanation={explanation} subject={parts.subject}>
        <ReadAloud passages={passages} variant="quiet" />
        {englishSwitch}
      </Heading>

      {warning && <Warning notice={notice} facts={facts} warning={warning} />}
      <ReplacementQuestions noticeId={notice.id} />

      <Section title={words.meaning}>
        <Text>{explanation.summary}</Text>
        <DetailList details={parts.findings} />
      </Section>

      {hasDates && (
        <Section title={words.keyDate}>
          {parts.leadDates.map((date, index) => (
            <DateCard
              key={date.id}
              lead
              testID={index ? 'meeting-date' : 'key-date'}
              notice={notice}
              facts={facts}
              date={date}
              venue={parts.venueOf(date)}
            />
          ))}
          {parts.leadDates.length > 0 ? (
            <Stack gap="xs" style={{ marginBottom: -space.md }}>
              {!!dateNote && (
                <Text variant="small" color="muted">
                  {dateNote}
                </Text>
              )}
              {addDate}
            </Stack>
          ) : (
            <Card>
              <Text>{dateNote}</Text>
              <AddDate compact variant="secondary" noticeId={notice.id} facts={facts} />
            </Card>
          )}
          <DetailList details={parts.besideDates} />
        </Section>
      )}

      {!!attorneyReason && (
        <Callout tone="attorney" message={attorneyReason} testID="attorney-flag">
          <FindHelpButton />
        </Callout>
      )}

      <Section title={words.why}>
        <Text>{explanation.whyItMatters}</Text>
        <DetailList details={parts.reason} />
      </Section>
      <Section title={words.next}>
        <Steps steps={explanation.nextSteps} />
      </Section>

      {parts.otherDates.length > 0 && (
        <Section title={words.otherDates}>
          {parts.otherDates.map((date) => (
            <DateCard key={date.id} testID="other-date" notice={notice} facts={facts} date={date} />
          ))}
        </Section>
      )}

      {parts.rest.length + receiptNumbers.length > 0 && (
        <Section title={words.details}>
          <DetailList details={parts.rest}>
            {receiptNumbers.map((value) => (
              <ReceiptEntry key={value} notice={notice} value={value} />
            ))}
          </DetailList>
        </Section>
      )}
      <NoticeLinks notice={notice} />
      {!hasDates && addDate}
      <HardWords terms={explanation.terms} />

      <Section title={words.links}>
        <List>
          {explanation.sourceLinks.map((link) => (
            <OfficialLink key={link.url} {...link} />
          ))}
        </List>
        <Text variant="small" color="muted">
          {explanation.factsNote}
        </Text>
      </Section>
    </>
  );
}
