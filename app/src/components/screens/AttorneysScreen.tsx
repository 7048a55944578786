import { fill, formatDay, OFFICIAL_LISTS, type Day } from '@notice/core';
import { useDirectory } from '../../hooks/useDirectory';
import { useWords } from '../../hooks/useWords';
import { AttorneyCard } from '../help/AttorneyCard';
import { DirectoryFilterList } from '../help/DirectoryFilterList';
import { Button, Callout, Disclaimer, List, OfficialLink, Screen, Section, Stack, Text } from '../ui';
import { Spinner } from '../ui/Spinner';

export function AttorneysScreen() {
  const { words, core } = useWords();
  const { directory } = words.help;
  const { filters, filter, entries, savedOn, unreachable, retry } = useDirectory();
  const written = (day: Day) => formatDay(day, core, { weekday: false });
  const credits = new Set(entries?.map(({ source, asOf }) => fill(directory.asOf, { source, date: written(asOf) })));

  return (
    <Screen title={words.common.findHelp} intro={directory.intro}>
      <DirectoryFilterList filters={filters} onChange={filter} />
      {unreachable && (
        <Callout
          tone="caution"
          icon="offline"
          message={savedOn ? fill(directory.cached, { date: written(savedOn) }) : words.common.offline}
        >
          <Button compact variant="secondary" label={words.common.tryAgain} onPress={retry} />
        </Callout>
      )}
      {!!filters.state && !entries && !unreachable && <Spinner />}
      {entries && (
        <Stack>
          <Callout message={entries.length > 0 ? directory.callFirst : directory.none} />
          {entries.map((entry) => (
            <AttorneyCard key={entry.id} entry={entry} />
          ))}
          {[...credits].map((credit) => (
            <Text key={credit} variant="small" color="muted">
              {credit}
            </Text>
          ))}
        </Stack>
      )}
      <Section title={directory.official}>
        <List>
          <OfficialLink title={directory.proBono} url={OFFICIAL_LISTS.proBono} />
          <OfficialLink title={directory.recognized} url={OFFICIAL_LISTS.recognized} />
        </List>
      </Section>
      <Disclaimer />
    </Screen>
  );
}
