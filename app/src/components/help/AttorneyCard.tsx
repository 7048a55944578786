import { fill, LANGUAGE_NAMES, type Attorney } from '@notice/core';
import { useWords } from '../../hooks/useWords';
import { Card, OfficialLink, Stack, Text } from '../ui';
import { CallButton } from './CallButton';

const NAMES: Record<string, string | undefined> = LANGUAGE_NAMES;

export function AttorneyCard({ entry }: { entry: Attorney }) {
  const { directory } = useWords().words.help;
  const languages = entry.languages.map((language) => NAMES[language] ?? language).join(', ');
  const details = [
    entry.freeOrLowCost ? directory.free : directory.costUnknown,
    entry.orgType === 'referral' && directory.referral,
    entry.courts.length > 0 && fill(directory.courts, { courts: entry.courts.join(', ') }),
    languages ? fill(directory.languages, { languages }) : directory.languagesUnknown,
  ].filter((detail) => detail !== false);

  return (
    <Card>
      <Stack gap="xs">
        <Text bold level={2} language="en">
          {entry.name}
        </Text>
        {!!entry.city && <Text language="en">{entry.city}</Text>}
        {details.map((detail) => (
          <Text key={detail} variant="small" color="muted">
            {detail}
          </Text>
        ))}
      </Stack>
      {!!entry.phone && <CallButton phone={entry.phone} />}
      {!!entry.profileUrl && <OfficialLink title={directory.page} url={entry.profileUrl} />}
    </Card>
  );
}
