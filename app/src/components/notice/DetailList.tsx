import type { Detail } from '@notice/core';
import { Children, type ReactNode } from 'react';
import { useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { namesItems } from '../../utils/arrangement';
import { space } from '../../utils/tokens';
import { List, Row, Stack, Text } from '../ui';

/** What this letter says that another of its kind would not. */
export function DetailList({ details, children }: { details: Detail[]; children?: ReactNode }) {
  if (details.length + Children.count(children) === 0) return null;
  return (
    <List>
      {details.map((detail) => (
        <DetailEntry key={detail.id} detail={detail} />
      ))}
      {children}
    </List>
  );
}

export function Entry({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Stack gap="xs" style={{ paddingVertical: space.md }}>
      <Text variant="small" bold color="muted" level={3}>
        {label}
      </Text>
      {children}
    </Stack>
  );
}

function DetailEntry({ detail }: { detail: Detail }) {
  const { label, values } = detail;
  const { words, core } = useWords();
  const { colors } = useTheme();
  const own = values.filter(({ quoted }) => !quoted);
  const quotes = values.filter(({ quoted }) => quoted);
  return (
    <Entry label={label}>
      {own.length > 0 && namesItems(detail) && (
        <Text variant="small" color="muted">
          {core.explanation.notes.itemsNamed}
        </Text>
      )}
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
          gap="sm"
          style={{ marginTop: space.xs, paddingStart: space.md, borderStartWidth: 3, borderColor: colors.hairline }}
        >
          <Text variant="small" color="muted">
            {words.explanation.quoted}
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
