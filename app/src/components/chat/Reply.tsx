import { LANGUAGES } from '@notice/core';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWords } from '../../hooks/useWords';
import type { ChatMessage } from '../../utils/records';
import { Button, Card, OfficialLink, Stack, Text } from '../ui';

const NEEDS_A_LAWYER = ['see-attorney', 'no-prediction'];

/** A whole reply, or as much of its text as has arrived. It stays in the language that it came in. */
export function Reply({ text, kind, links = [], language }: Pick<ChatMessage, 'text' | 'kind' | 'links' | 'language'>) {
  const navigation = useAppNavigation();
  const { chat, common } = useWords().words;
  const writtenIn = LANGUAGES.find((code) => code === language);
  return (
    <Card testID="reply">
      <Text variant="small" color="muted" bold>
        {chat.reply}
      </Text>
      {text
        .split('\n\n')
        .filter(Boolean)
        .map((paragraph, index) => (
          <Text key={index} language={writtenIn}>
            {paragraph}
          </Text>
        ))}
      {NEEDS_A_LAWYER.includes(kind ?? '') && (
        <Button
          variant="secondary"
          icon="attorney"
          label={common.findHelp}
          onPress={() => navigation.navigate('Attorneys')}
        />
      )}
      {links.length > 0 && (
        <Stack gap="xs">
          {links.map((link) => (
            <OfficialLink key={link.url} {...link} />
          ))}
        </Stack>
      )}
    </Card>
  );
}
