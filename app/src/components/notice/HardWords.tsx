import type { Explanation } from '@notice/core';
import { useWords } from '../../hooks/useWords';
import { space } from '../../utils/tokens';
import { List, Section, Stack, Text } from '../ui';

export function HardWords({ terms }: Pick<Explanation, 'terms'>) {
  const { explanation } = useWords().words;
  if (terms.length === 0) return null;
  return (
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
  );
}
