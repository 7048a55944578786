import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNewNotice } from '../../hooks/useNewNotice';
import { useCramped } from '../../hooks/useCramped';
import { useNotices, useUpcomingDates } from '../../hooks/useNotices';
import { useWords } from '../../hooks/useWords';
import { SignInAgainBanner } from '../account/SignInAgainBanner';
import { DateRow } from '../device/DateRow';
import { DeviceBanners } from '../device/DeviceBanners';
import { NoticeRow } from '../device/NoticeRow';
import { StorageNote } from '../device/StorageNote';
import { Tile } from '../home/Tile';
import { Button, Card, Disclaimer, LetterArt, List, ListRow, Row, Screen, Section, Stack, Text } from '../ui';

const SHOWN = 3;

export function HomeScreen() {
  const { common, home } = useWords().words;
  const { navigate } = useAppNavigation();
  const { scan, upload, trySample } = useNewNotice();
  const notices = useNotices();
  const upcoming = useUpcomingDates().slice(0, SHOWN);
  const cramped = useCramped();

  const name = (
    <Text variant="small" bold color="muted">
      {common.appName}
    </Text>
  );

  return (
    <Screen leading={cramped ? undefined : name}>
      <DeviceBanners />
      <SignInAgainBanner />
      <Stack gap="lg">
        <Row>
          <Stack gap="xs" style={{ flex: 1 }}>
            <Text variant="title">{home.title}</Text>
            <Text color="muted">{home.intro}</Text>
          </Stack>
          {!cramped && <LetterArt height={80} />}
        </Row>
        <Stack gap="sm">
          <Button icon="camera" label={home.scan} onPress={scan} />
          <Button icon="upload" variant="secondary" label={home.upload} onPress={upload} />
        </Stack>
      </Stack>

      {/* Above the lists, which would push Rights out of sight when it is needed at once. */}
      <Row wrap gap="md" style={{ alignItems: 'stretch' }}>
        <Tile
          icon="rights"
          tone="action"
          title={common.rights}
          hint={home.rightsHint}
          onPress={() => navigate('Rights')}
        />
        <Tile
          icon="attorney"
          tone="attorney"
          title={common.findHelp}
          hint={home.helpHint}
          onPress={() => navigate('Attorneys')}
        />
      </Row>

      {upcoming.length > 0 && (
        <Section title={home.upcoming}>
          <List>
            {upcoming.map(({ notice, date }) => (
              <DateRow key={`${notice.id} ${date.id}`} notice={notice} date={date} />
            ))}
          </List>
        </Section>
      )}

      {notices.length > 0 ? (
        <Section title={home.recent}>
          <List>
            {notices.slice(0, SHOWN).map((notice) => (
              <NoticeRow key={notice.id} notice={notice} />
            ))}
          </List>
        </Section>
      ) : (
        <Card gap="xs">
          <Text variant="heading">{home.empty}</Text>
          <Text color="muted">{home.emptyHint}</Text>
          <Button compact variant="quiet" icon="letter" label={home.trySample} onPress={() => void trySample()} />
        </Card>
      )}

      <List>
        <ListRow icon="letters" title={home.allNotices} onPress={() => navigate('Notices')} />
        <ListRow icon="timeline" title={home.timeline} onPress={() => navigate('Timeline')} />
        <ListRow icon="receipt" title={home.receipts} onPress={() => navigate('Receipts')} />
        <ListRow icon="settings" title={home.settings} onPress={() => navigate('Settings')} />
      </List>
      <StorageNote />
      <Disclaimer />
    </Screen>
  );
}
