import type { Detail, Explanation } from '@notice/core';
import type { ReactNode } from 'react';
import { useReceipts } from '../../hooks/useReceipts';
import { useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { space } from '../../utils/tokens';
import { Button, Icon, List, Row, Section, Stack, Text } from '../ui';

/** What this letter says that another of its kind would not, and its hard words. */
export function Details({ explanation: { details, receiptNumbers, terms } }: { explanation: Explanation }) {
  const { explanation } = useWords().words;
  return (
    <>
      {details.length + receiptNumbers.length > 0 && (
        <Section title={explanation.details}>
          <List>
            {details.map((detail) => (
              <DetailEntry key={detail.id} detail={detail} />
            ))}
            {receiptNumbers.map((value) => (
              <ReceiptEntry key={value} value={value} />
            ))}
          </List>
        </Section>
      )}
      {terms.length > 0 && (
        <Section title={explanation.terms}>
          <List>
            {terms.map(({ term, meaning }) => (
              <Stack key={term} gap="xs" style={{ paddingVertical: space.md }}>
                <Text bold language="en">
                  {term}
                </Text>
                <Text>{meaning}</Text>
              </Stack>
            ))}
          </List>
        </Section>
      )}
    </>
  );
}

function Entry({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Stack gap="xs" style={{ paddingVertical: space.md }}>
      <Text variant="small" bold color="muted" level={3}>
        {label}
      </Text>
      {children}
    </Stack>
  );
}

function DetailEntry({ detail: { label, values } }: { detail: Detail }) {
  const { explanation } = useWords().words;
  const { colors } = useTheme();
  const own = values.filter(({ quoted }) => !quoted);
  const quotes = values.filter(({ quoted }) => quoted);
  return (
    <Entry label={label}>
      {own.map(({ text }) => (
        <Row key={text} style={{ alignItems: 'flex-start' }}>
          {own.length > 1 && (
            <Text aria-hidden style={{ flexShrink: 0 }}>
              •
            </Text>
          )}
          <Text>{text}</Text>
        </Row>
      ))}
      {quotes.length > 0 && (
        <Stack
          gap="xs"
          style={{ marginTop: space.xs, paddingStart: space.md, borderStartWidth: 3, borderColor: colors.hairline }}
        >
          <Text variant="small" color="muted">
            {explanation.quoted}
          </Text>
          {quotes.map(({ text }, index) => (
            <Text key={index} variant={own.length ? 'small' : 'body'} language="en" selectable>
              {text}
            </Text>
          ))}
        </Stack>
      )}
    </Entry>
  );
}

function ReceiptEntry({ value }: { value: string }) {
  const { explanation } = useWords().words;
  const { has, keep } = useReceipts();
  return (
    <Entry label={explanation.receipt}>
      <Text language="en" selectable>
        {value}
      </Text>
      {has(value) ? (
        <Row>
          <Icon name="done" color="action" size={22} />
          <Text variant="small">{explanation.receiptSaved}</Text>
        </Row>
      ) : (
        <Button compact variant="quiet" icon="add" label={explanation.saveReceipt} onPress={() => void keep(value)} />
      )}
    </Entry>
  );
}
