import { useState } from 'react';
import { FlatList } from 'react-native';
import { newEvent, useTimeline, type EventDraft } from '../../hooks/useTimeline';
import { useWords } from '../../hooks/useWords';
import { space } from '../../utils/tokens';
import { EventDialog } from '../device/EventDialog';
import { NoNotices } from '../device/NoNotices';
import { TimelineRow } from '../device/TimelineRow';
import { Button, Screen, Text } from '../ui';

export function TimelineScreen() {
  const { home, device } = useWords().words;
  const items = useTimeline();
  const [editing, setEditing] = useState<EventDraft>();

  return (
    <Screen
      scroll={false}
      footer={<Button icon="add" label={device.timeline.add} onPress={() => setEditing(newEvent())} />}
    >
      <FlatList
        data={items}
        windowSize={5}
        renderItem={({ item, index }) => (
          <TimelineRow item={item} last={index === items.length - 1} onOpenEvent={setEditing} />
        )}
        ListHeaderComponent={<Text variant="title">{home.timeline}</Text>}
        ListHeaderComponentStyle={{ marginBottom: space.xl }}
        ListEmptyComponent={<NoNotices icon="timeline" />}
      />
      {editing && <EventDialog event={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
