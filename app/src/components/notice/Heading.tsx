import type { Detail, Explanation } from '@notice/core';
import type { ReactNode } from 'react';
import type { Notice } from '../../utils/records';
import { splitTitle } from '../../utils/titles';
import { space } from '../../utils/tokens';
import { Person } from '../device/Person';
import { IconLine, Row, Stack, Text } from '../ui';

interface Props {
  notice: Notice;
  explanation: Explanation;
  /** The application that the letter is about. */
  subject: Detail[];
  children: ReactNode;
}

/** What the letter is, what it is about, whose it is and who sent it. */
export function Heading({ notice, explanation: { title, sender }, subject, children }: Props) {
  const { plain, official } = splitTitle(title);
  return (
    <Stack gap="sm" testID="letter-heading" style={{ marginBottom: -space.sm }}>
      <Stack gap="xs">
        <Text variant="title">{plain}</Text>
        {!!official && (
          <Text bold color="muted" language="en">
            {official}
          </Text>
        )}
      </Stack>
      <Person notice={notice} />
      {subject
        .flatMap(({ values }) => values)
        .map(({ text }) => (
          <IconLine key={text} icon="letter" bold>
            {text}
          </IconLine>
        ))}
      {!!sender && (
        <Text variant="small" color="muted">
          {sender}
        </Text>
      )}
      <Row wrap style={{ columnGap: space.xl, rowGap: 0 }}>
        {children}
      </Row>
    </Stack>
  );
}
