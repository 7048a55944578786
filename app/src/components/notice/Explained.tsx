import type { Facts } from '@notice/core';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useExplanation } from '../../hooks/useExplanation';
import { useWords } from '../../hooks/useWords';
import type { Notice } from '../../utils/records';
import { spokenExplanation } from '../../utils/spoken';
import { space } from '../../utils/tokens';
import { ReplacementQuestions } from '../device/ReplacementQuestions';
import { Button, Callout, Card, List, OfficialLink, ReadAloud, Row, Section, Stack, Text } from '../ui';
import { AddDate } from './AddDate';
import { DateCard } from './DateCard';
import { Details } from './Details';
import { FindHelpButton } from './FindHelpButton';
import { NoticeLinks } from './NoticeLinks';
import { Steps } from './Steps';
import { Warning } from './Warning';

interface Props {
  notice: Notice;
  facts: Facts;
  englishSwitch: ReactNode;
}

/** The explanation, in the order that a worried reader needs it. A screen reader and the voice follow the same order. */
export function Explained({ notice, facts, englishSwitch }: Props) {
  const { common, explanation: words } = useWords().words;
  const navigation = useAppNavigation();
  const explanation = useExplanation(facts);
  const { warning, dateNote, attorneyReason } = explanation;
  const [mainDate, ...otherDates] = explanation.keyDates;
  const addDate = <AddDate noticeId={notice.id} facts={facts} />;
  const passages = [
    ...(notice.sample ? [words.sample] : []),
    ...spokenExplanation(explanation, words),
    common.disclaimer,
  ];

  return (
    <>
      <Stack gap="sm">
        <Text variant="title">{explanation.title}</Text>
        {!!explanation.sender && <Text color="muted">{explanation.sender}</Text>}
        <Row wrap style={{ columnGap: space.xl, rowGap: 0 }}>
          <ReadAloud passages={passages} variant="quiet" />
          {englishSwitch}
        </Row>
      </Stack>

      {warning && <Warning notice={notice} warning={warning} />}
      <ReplacementQuestions noticeId={notice.id} />

      {(mainDate || dateNote) && (
        <Section title={words.keyDate}>
          {mainDate && <DateCard key={mainDate.id} main notice={notice} facts={facts} date={mainDate} />}
          {!!dateNote && (
            <Card>
              <Text>{dateNote}</Text>
              {addDate}
            </Card>
          )}
        </Section>
      )}

      {!!attorneyReason && (
        <Callout tone="attorney" message={attorneyReason} testID="attorney-flag">
          <FindHelpButton />
        </Callout>
      )}

      <Section title={words.meaning}>
        <Text>{explanation.summary}</Text>
      </Section>
      <Section title={words.why}>
        <Text>{explanation.whyItMatters}</Text>
      </Section>
      <Section title={words.next}>
        <Steps steps={explanation.nextSteps} />
      </Section>

      {otherDates.length > 0 && (
        <Section title={words.otherDates}>
          {otherDates.map((date) => (
            <DateCard key={date.id} notice={notice} facts={facts} date={date} />
          ))}
        </Section>
      )}
      {!dateNote && addDate}

      <Details explanation={explanation} />

      <Stack>
        <Button icon="chat" label={words.ask} onPress={() => navigation.navigate('Chat', { noticeId: notice.id })} />
        <NoticeLinks notice={notice} />
      </Stack>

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
