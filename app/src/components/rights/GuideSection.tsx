import type { RightsSection } from '@notice/core';
import { useWords } from '../../hooks/useWords';
import { CallButton } from '../help/CallButton';
import { Callout, Card, OfficialLink, ReadAloud, Row, Stack, Text } from '../ui';
import { Points } from './Points';
import { SayInEnglish } from './SayInEnglish';

/** The warrants stand side by side wherever two columns of this width fit. */
const COLUMN = { flexGrow: 1, flexBasis: 260, flexShrink: 1 };

export function GuideSection({ section, urgent }: { section: RightsSection; urgent?: boolean }) {
  const { core, words } = useWords();
  const { id, title, points, say, resources } = section;
  const warrants = id === 'warrants' ? Object.values(core.rights.warrants) : [];
  const passages = [title, ...warrants.flatMap(Object.values<string>), ...points, ...say.map(({ meaning }) => meaning)];

  return (
    <Stack>
      <Text variant="heading">{title}</Text>
      {warrants.length > 0 && (
        <Row wrap style={{ alignItems: 'stretch' }}>
          {warrants.map(({ title: kind, ...signs }) => (
            <Card key={kind} style={COLUMN}>
              <Text bold level={3} color="action">
                {kind}
              </Text>
              <Points points={Object.values(signs)} />
            </Card>
          ))}
        </Row>
      )}
      <Points points={points} bold={urgent} />
      <ReadAloud passages={passages} />
      {say.length > 0 && (
        <Callout icon="chat" title={words.help.rights.say}>
          {say.map(({ meaning, english }) => (
            <Stack key={english} gap="xs">
              {meaning !== english && <Text>{meaning}</Text>}
              <Text bold language="en">
                {english}
              </Text>
              <SayInEnglish sentences={[english]} />
            </Stack>
          ))}
        </Callout>
      )}
      {resources.map(({ title: name, url, phone }) => (
        <Card key={url} gap="xs">
          <OfficialLink title={name} url={url} />
          <CallButton phone={phone} />
        </Card>
      ))}
    </Stack>
  );
}
