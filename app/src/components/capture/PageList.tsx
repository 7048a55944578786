import { fill } from '@notice/core';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraft, type DraftPage } from '../../hooks/useDraft';
import { useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { dataUri } from '../../utils/dataUri';
import { PDF } from '../../utils/pageFiles';
import { radius, space } from '../../utils/tokens';
import { Icon, IconButton, List, Picture, Row, Stack, Text } from '../ui';

export function PageList() {
  return (
    <List>
      {useDraft().pages.map((page, index) => (
        <PageRow key={page.key} page={page} index={index} />
      ))}
    </List>
  );
}

function PageRow({ page, index }: { page: DraftPage; index: number }) {
  const { capture } = useWords().words;
  const { colors } = useTheme();
  const { pages, movePage, removePage } = useDraft();
  const uri = useMemo(() => (page.mime === PDF ? undefined : dataUri(page)), [page]);
  const numbered = (sentence: string) => fill(sentence, { number: index + 1 });
  const name = numbered(uri ? capture.page : capture.pdf);

  return (
    <Row gap="lg" style={{ paddingVertical: space.md }}>
      <View style={[styles.thumbnail, { borderColor: colors.hairline, backgroundColor: colors.actionFill }]}>
        {uri ? <Picture uri={uri} label={name} /> : <Icon name="letter" color="action" size={32} />}
      </View>
      <Stack gap="xs" style={{ flex: 1 }}>
        <Text bold>{name}</Text>
        <Row style={styles.actions}>
          {pages.length > 1 && (
            <>
              <IconButton
                icon="up"
                label={numbered(capture.moveUp)}
                disabled={index === 0}
                onPress={() => movePage(index, index - 1)}
              />
              <IconButton
                icon="down"
                label={numbered(capture.moveDown)}
                disabled={index === pages.length - 1}
                onPress={() => movePage(index, index + 1)}
              />
            </>
          )}
          <IconButton icon="delete" color="danger" label={numbered(capture.remove)} onPress={() => removePage(index)} />
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 80,
    height: 102,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.sm,
  },
  actions: { marginHorizontal: -space.md },
});
