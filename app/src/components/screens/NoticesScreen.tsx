import { useState } from 'react';
import { Form, useField } from 'react-final-form';
import { FlatList } from 'react-native';
import { useNotices } from '../../hooks/useNotices';
import { useNoticeSearch, useStatusesInUse } from '../../hooks/useNoticeSearch';
import { useWords } from '../../hooks/useWords';
import type { ShownStatus } from '../../utils/shownStatus';
import { space } from '../../utils/tokens';
import { DeletableNotice } from '../device/DeletableNotice';
import { NoNotices } from '../device/NoNotices';
import { Choice, EmptyState, Screen, Stack, Text, TextField } from '../ui';

const STATUSES: ShownStatus[] = ['explained', 'unsure', 'pending', 'processing', 'failed'];

export function NoticesScreen() {
  const { notices: words } = useWords().words.device;
  if (!useNotices().length) {
    return (
      <Screen title={words.title}>
        <NoNotices icon="letters" />
      </Screen>
    );
  }
  return (
    <Screen scroll={false}>
      <Form onSubmit={() => undefined}>{() => <SearchableNotices />}</Form>
    </Screen>
  );
}

function SearchableNotices() {
  const { device, explanation } = useWords().words;
  const [status, setStatus] = useState<ShownStatus>();
  const notices = useNoticeSearch(useField<string>('query').input.value, status);
  const inUse = useStatusesInUse();
  const options = [
    { value: undefined, label: device.notices.all },
    ...STATUSES.filter((value) => inUse.has(value) || value === status).map((value) => ({
      value,
      label: device.status[value],
    })),
  ];

  return (
    <FlatList
      testID="notices"
      data={notices}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      // The list reaches past the column, which would clip the focus ring.
      style={{ marginHorizontal: -space.sm }}
      contentContainerStyle={{ gap: space.sm, paddingHorizontal: space.sm, paddingBottom: space.xxl }}
      renderItem={({ item }) => <DeletableNotice notice={item} />}
      ListHeaderComponent={
        <Stack gap="lg" style={{ marginBottom: space.md }}>
          <Text variant="title">{device.notices.title}</Text>
          <TextField name="query" purpose="search" label={explanation.kinds.search} />
          <Choice label={device.notices.show} options={options} value={status} onChange={setStatus} />
        </Stack>
      }
      ListEmptyComponent={<EmptyState icon="search" title={explanation.kinds.none} />}
    />
  );
}
