import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { useDeleteNotice } from '../../hooks/useDeleteNotice';
import { useWords } from '../../hooks/useWords';
import type { Notice } from '../../utils/records';
import { space } from '../../utils/tokens';
import { Card, Icon, IconButton } from '../ui';
import { NoticeRow } from './NoticeRow';

const renderBin = () => (
  <View style={styles.bin}>
    <Icon name="delete" color="danger" />
  </View>
);

/** A swipe or the button asks whether to delete it. */
export const DeletableNotice = memo(function DeletableNotice({ notice }: { notice: Notice }) {
  const { words, direction } = useWords();
  const remove = useDeleteNotice();
  // With a mouse, the end of a swipe is also a click on the row.
  const [swiping, setSwiping] = useState(false);
  return (
    <Swipeable
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      {...(direction === 'rtl' ? { renderLeftActions: renderBin } : { renderRightActions: renderBin })}
      onSwipeableOpen={(_, row) => remove(notice.id).then(row.close)}
    >
      <Card style={styles.card}>
        <View style={styles.row}>
          <NoticeRow notice={notice} trailing={false} disabled={swiping} />
        </View>
        <IconButton icon="delete" color="muted" label={words.explanation.delete} onPress={() => remove(notice.id)} />
      </Card>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: 0, paddingEnd: space.xs },
  row: { flex: 1 },
  bin: { width: 88, alignItems: 'center', justifyContent: 'center' },
});
