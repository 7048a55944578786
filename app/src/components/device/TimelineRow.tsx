import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCramped } from '../../hooks/useCramped';
import { useNoticeWords } from '../../hooks/useNoticeWords';
import { useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import type { TimelineEvent } from '../../utils/records';
import type { TimelineItem } from '../../utils/timeline';
import { space } from '../../utils/tokens';
import { IconBadge, List, ListRow, Row, Stack, Text } from '../ui';
import { DateMarks } from './DateMarks';
import { Person } from './Person';

const BADGE = 36;
const ICONS = { today: 'place', notice: 'letter', date: 'calendar', event: 'person' } as const;

interface Props {
  item: TimelineItem;
  last: boolean;
  onOpenEvent(event: TimelineEvent): void;
}

export const TimelineRow = memo(function TimelineRow({ item, last, onOpenEvent }: Props) {
  const { colors } = useTheme();
  const { timeline } = useWords().words.device;
  const navigation = useAppNavigation();
  const { titleOf, applicationOf, labelOf, dayText, whenText } = useNoticeWords();
  // Beside the line, an arrow would leave large text no room for a whole word.
  const arrow = useCramped() ? false : undefined;
  const isToday = item.type === 'today';

  return (
    <Row gap="md" style={styles.row} testID={`timeline-${item.type}`}>
      <View style={styles.rail}>
        <IconBadge name={ICONS[item.type]} size={BADGE} {...(isToday && { color: 'onAction', fill: 'action' })} />
        {!last && <View style={[styles.line, { backgroundColor: colors.border }]} />}
      </View>
      <Stack gap="sm" style={styles.content}>
        <Text variant="small" bold color={isToday ? 'action' : 'text'}>
          {isToday ? timeline.today : item.type === 'date' ? whenText(item.date) : dayText(item.day)}
        </Text>
        {item.type === 'event' && (
          <List>
            <ListRow
              title={item.event.title}
              subtitle={item.event.note}
              trailing={arrow}
              onPress={() => onOpenEvent(item.event)}
            />
          </List>
        )}
        {'notice' in item && (
          <List>
            <ListRow
              title={item.type === 'date' ? labelOf(item) : titleOf(item.notice)}
              subtitle={item.type === 'date' ? titleOf(item.notice) : applicationOf(item.notice)}
              trailing={arrow}
              onPress={() => navigation.navigate('Explanation', { noticeId: item.notice.id })}
            >
              {item.type === 'date' ? (
                <DateMarks notice={item.notice} date={item.date} />
              ) : (
                <Person notice={item.notice} />
              )}
            </ListRow>
          </List>
        )}
      </Stack>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  rail: { width: BADGE, alignItems: 'center' },
  line: { flex: 1, width: 2 },
  content: { flex: 1, paddingTop: 6, paddingBottom: space.xl },
});
